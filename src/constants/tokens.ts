import type { TextStyle } from 'react-native';

export type ThemeName = 'dark' | 'light';

const DARK_COLORS = {
  background: '#120F1F',
  backgroundGradientStart: '#4B1D72',
  card: '#221D35',
  control: '#322B4B',
  /** Translucent, so that it works on the gradient and on a card. */
  controlOverlay: 'rgba(255, 255, 255, 0.12)',
  /** A field or chip that sits directly on the page. */
  pageControl: '#322B4B',
  tabBar: '#1A1629',
  tabIndicator: '#35235A',
  divider: 'rgba(255, 255, 255, 0.08)',
  backdrop: 'rgba(6, 4, 14, 0.7)',
  text: '#FFFFFF',
  textSecondary: '#CBC5DE',
  textTertiary: '#A8A2BE',
  accent: '#BC96FF',
  primary: '#7440E0',
  primaryGradientEnd: '#8A4DE8',
  onPrimary: '#FFFFFF',
  /** Text or an icon on a fill of `success`, `water` or `error`. */
  onTint: '#120F1F',
  success: '#6FDC8C',
  /** The fill behind a white check mark. */
  checked: '#25A557',
  water: '#62B8FF',
  workout: '#F6BC45',
  favourite: '#FF7BAC',
  error: '#FF8F8F',
  speechBubble: '#F7F4FF',
  onSpeechBubble: '#1A1430',
  onSpeechBubbleSecondary: '#4E4866',
  onSpeechBubbleAccent: '#6D3AD6',
  snackbar: '#F7F4FF',
  onSnackbar: '#1A1430',
  onSnackbarAccent: '#6D3AD6',
  /** Behind a control that sits on a picture. */
  imageOverlay: 'rgba(18, 15, 31, 0.66)',
};

export type ColorToken = keyof typeof DARK_COLORS;
export type ThemeColors = Record<ColorToken, string>;

const LIGHT_COLORS: ThemeColors = {
  ...DARK_COLORS,
  background: '#F6F4FA',
  backgroundGradientStart: '#E4D6FF',
  card: '#FFFFFF',
  control: '#EEE9F8',
  controlOverlay: 'rgba(109, 58, 214, 0.11)',
  pageControl: '#FFFFFF',
  tabBar: '#FFFFFF',
  tabIndicator: '#E4D6FF',
  divider: 'rgba(18, 15, 31, 0.07)',
  backdrop: 'rgba(18, 15, 31, 0.5)',
  text: '#1A1430',
  textSecondary: '#4E4866',
  textTertiary: '#5F5978',
  accent: '#6D3AD6',
  onTint: '#FFFFFF',
  success: '#116B34',
  checked: '#116B34',
  water: '#0F5CB3',
  workout: '#845400',
  favourite: '#B01C54',
  error: '#B3261E',
  speechBubble: '#FFFFFF',
  snackbar: '#221D35',
  onSnackbar: '#FFFFFF',
  onSnackbarAccent: '#BC96FF',
  imageOverlay: 'rgba(255, 255, 255, 0.9)',
};

export const THEME_COLORS: Record<ThemeName, ThemeColors> = {
  dark: DARK_COLORS,
  light: LIGHT_COLORS,
};

/** A custom font needs one family name per weight. */
export const FONT_FAMILIES = {
  regular: 'GoogleSans-Regular',
  semiBold: 'GoogleSans-SemiBold',
  bold: 'GoogleSans-Bold',
} as const;

const { regular, semiBold, bold } = FONT_FAMILIES;

export const TYPOGRAPHY = {
  display: { fontFamily: bold, fontSize: 40, lineHeight: 48, letterSpacing: -0.6 },
  largeTitle: { fontFamily: bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.4 },
  title: { fontFamily: bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  heading: { fontFamily: bold, fontSize: 19, lineHeight: 25, letterSpacing: -0.2 },
  subheading: { fontFamily: semiBold, fontSize: 17, lineHeight: 23 },
  label: { fontFamily: semiBold, fontSize: 15, lineHeight: 21 },
  smallLabel: { fontFamily: semiBold, fontSize: 13, lineHeight: 18 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
  article: { fontFamily: regular, fontSize: 16, lineHeight: 25 },
  footnote: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.3,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const RADII = { thumbnail: 14, input: 16, card: 22, sheet: 28, round: 999 } as const;
export const DURATIONS_MS = { short: 150, medium: 220, long: 300 } as const;

export const PAGE_PADDING = SPACING.xl;
export const MAX_CONTENT_WIDTH = 560;
export const MIN_TOUCH_SIZE = 44;
export const MAX_FONT_SCALE = 2;
export const BACKGROUND_GRADIENT_HEIGHT = 380;
export const PRIMARY_GLOW = '0 8px 20px rgba(116, 64, 224, 0.32)';
export const FLOATING_SHADOW = '0 6px 18px rgba(6, 4, 14, 0.3)';
/** How far beyond the viewport a list renders. FlashList's default differs by platform. */
export const LIST_DRAW_DISTANCE = 250;
