import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Extrapolation,
  interpolate,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RECIPE_IMAGES } from '@/constants/recipeImages';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/tokens';
import { createThemedStyles, useThemeColors } from '@/hooks/useTheme';

import { AppText } from '../../common/AppText';
import { BackButton } from '../../layout/BackButton';
import { pageStyles } from '../../layout/pageStyles';

interface HeroScrollViewProps {
  recipeId: string;
  /** Appears in the top bar once the picture has scrolled away. */
  title?: string;
  /** Controls at the end of the top bar. */
  actions?: ReactNode;
  children?: ReactNode;
}

const IMAGE_ASPECT_RATIO = 5 / 4;
/** In a landscape window, the whole picture would leave no room for the title. */
const MAX_IMAGE_SHARE_OF_WINDOW = 0.55;
const BAR_FADE_DISTANCE = 60;

/** Content that scrolls below a recipe's picture, under a top bar that stays legible over both. */
export function HeroScrollView({
  recipeId,
  title,
  actions,
  children,
}: HeroScrollViewProps): ReactElement {
  const colors = useThemeColors();
  const styles = useStyles();
  const statusBarHeight = useSafeAreaInsets().top;
  const { width, height } = useWindowDimensions();
  const imageHeight = Math.min(width / IMAGE_ASPECT_RATIO, height * MAX_IMAGE_SHARE_OF_WINDOW);
  const barHeight = statusBarHeight + MIN_TOUCH_SIZE + 2 * SPACING.sm;
  const opaqueBarOffset = imageHeight - barHeight - SPACING.lg;

  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  const barStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      scrollOffset.get(),
      [opaqueBarOffset - BAR_FADE_DISTANCE, opaqueBarOffset],
      [0, 1],
      Extrapolation.CLAMP,
    ),
  }));

  return (
    <View style={styles.container}>
      <View style={[styles.bar, { height: barHeight, paddingTop: statusBarHeight }]}>
        {/* The page colour behind the status bar keeps the theme's status bar style legible. */}
        <LinearGradient
          colors={[colors.background, `${colors.background}00`]}
          locations={[0.3, 1]}
          style={styles.scrim}
        />
        <Animated.View style={[styles.barFill, barStyle]} />
        <View style={[pageStyles.column, styles.controls]}>
          <BackButton variant="onImage" />
          <Animated.View aria-hidden style={[styles.title, barStyle]}>
            <AppText variant="label" numberOfLines={2} maxFontSizeMultiplier={1}>
              {title}
            </AppText>
          </Animated.View>
          {actions}
        </View>
      </View>
      <Animated.ScrollView onScroll={handleScroll} scrollEventThrottle={16}>
        <Image
          source={RECIPE_IMAGES[recipeId]?.detail}
          accessibilityLabel=""
          accessible={false}
          style={[styles.image, { height: imageHeight }]}
        />
        <View style={styles.panel}>
          <View style={[pageStyles.column, styles.content]}>{children}</View>
        </View>
      </Animated.ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, backgroundColor: colors.background },
  bar: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, justifyContent: 'center' },
  scrim: { ...StyleSheet.absoluteFill, opacity: 0.62 },
  barFill: {
    ...StyleSheet.absoluteFill,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.background,
  },
  controls: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flex: 1, marginLeft: SPACING.xs },
  image: { backgroundColor: colors.control },
  panel: {
    marginTop: -SPACING.xl,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
  },
  content: { gap: SPACING.lg, paddingTop: SPACING.xl, paddingBottom: SPACING.xxl },
}));
