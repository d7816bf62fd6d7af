import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { DURATIONS_MS, RADII } from '@/constants/tokens';
import { createThemedStyles } from '@/hooks/useTheme';

interface SwitchIndicatorProps {
  isOn: boolean;
}

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 20;

/** The picture of a switch. The row around it is the control, so that the target is large. */
export function SwitchIndicator({ isOn }: SwitchIndicatorProps): ReactElement {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: DURATIONS_MS.short }) },
    ],
  }));
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbPosition]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    padding: 3,
    paddingRight: 3 + THUMB_TRAVEL,
    borderRadius: RADII.round,
    borderWidth: 1.5,
    borderColor: colors.textTertiary,
    backgroundColor: colors.control,
  },
  trackOn: { borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.round,
    backgroundColor: colors.textTertiary,
  },
  thumbOn: { backgroundColor: colors.onPrimary },
}));
