import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { DURATIONS_MS, type ColorToken } from '@/constants/tokens';
import { useThemeColors } from '@/hooks/useTheme';

interface ProgressRingProps {
  /** The fill stops at 1. */
  fraction: number;
  size: number;
  strokeWidth: number;
  color: ColorToken;
  /** The spoken summary. */
  label: string;
  children: ReactNode;
}

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export function ProgressRing({
  fraction,
  size,
  strokeWidth,
  color,
  label,
  children,
}: ProgressRingProps): ReactElement {
  const colors = useThemeColors();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const targetFill = Math.min(fraction, 1);
  const fill = useSharedValue(targetFill);

  useEffect(() => {
    fill.set(withTiming(targetFill, { duration: DURATIONS_MS.long }));
  }, [fill, targetFill]);

  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - fill.get()),
    // A round cap would otherwise draw a dot at zero.
    strokeOpacity: fill.get() > 0 ? 1 : 0,
  }));

  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={styles.graphic}>
        <Circle {...circle} stroke={colors.controlOverlay} />
        <AnimatedCircle
          {...circle}
          stroke={colors[color]}
          strokeLinecap="round"
          strokeDasharray={[circumference, circumference]}
          transform={`rotate(-90 ${size / 2} ${size / 2})`}
          animatedProps={animatedProps}
        />
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  graphic: { position: 'absolute' },
});
