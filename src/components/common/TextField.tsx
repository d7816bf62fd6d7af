import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  Platform,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { MAX_FONT_SCALE, RADII, SPACING, TYPOGRAPHY } from '@/constants/tokens';
import { createThemedStyles, useThemeColors, useThemeName } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  /** The accessible name, which is also shown above the field unless `isLabelHidden`. */
  label: string;
  isLabelHidden?: boolean;
  error?: string;
  /** Marks the field as invalid when its error is shown elsewhere. */
  isInvalid?: boolean;
  icon?: IconName;
  /** A unit or a control at the end of the field. */
  trailing?: ReactNode;
  variant?: 'text' | 'number' | 'largeNumber';
  /** Set when the field sits directly on the page, and not on a card or sheet. */
  isOnPage?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** iOS derives a translucent highlight from `selectionColor`; Android paints it as given. */
function getSelectionColors(accentColor: string): TextInputProps {
  if (Platform.OS !== 'android') return { selectionColor: accentColor };
  return {
    selectionColor: `${accentColor}55`,
    cursorColor: accentColor,
    selectionHandleColor: accentColor,
  };
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  isInvalid = false,
  icon,
  trailing,
  variant = 'text',
  isOnPage = false,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useThemeColors();
  const themeName = useThemeName();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.container, style]}>
      {!isLabelHidden && (
        <AppText variant="smallLabel" color="textSecondary" aria-hidden>
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.box,
          isOnPage && styles.onPage,
          isFocused && styles.focused,
          (isInvalid || error !== undefined) && styles.invalid,
        ]}
      >
        {icon && <Icon name={icon} color="textTertiary" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textTertiary}
          {...getSelectionColors(colors.accent)}
          keyboardAppearance={themeName}
          maxFontSizeMultiplier={variant === 'largeNumber' ? 1 : MAX_FONT_SCALE}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, styles[variant], inputProps.multiline && styles.multiline]}
        />
        {trailing}
      </View>
      <FieldError message={error} />
    </View>
  );
}

// No lineHeight on the input: iOS would move single-line text off centre.
const useStyles = createThemedStyles((colors) => ({
  container: { gap: SPACING.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    borderRadius: RADII.input,
    borderWidth: 1.5,
    borderColor: 'transparent',
    backgroundColor: colors.control,
  },
  onPage: { backgroundColor: colors.pageControl },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 0,
    paddingVertical: SPACING.sm,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  text: { fontFamily: TYPOGRAPHY.article.fontFamily, fontSize: TYPOGRAPHY.article.fontSize },
  number: {
    fontFamily: TYPOGRAPHY.subheading.fontFamily,
    fontSize: TYPOGRAPHY.subheading.fontSize,
    textAlign: 'right',
  },
  largeNumber: {
    minHeight: 68,
    fontFamily: TYPOGRAPHY.display.fontFamily,
    fontSize: TYPOGRAPHY.display.fontSize,
    textAlign: 'center',
  },
  multiline: {
    minHeight: 76,
    maxHeight: 140,
    paddingVertical: SPACING.md,
    textAlignVertical: 'top',
  },
}));
