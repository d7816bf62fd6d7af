import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { DURATIONS_MS, MIN_TOUCH_SIZE } from '@/constants/tokens';
import { useServices } from '@/hooks/useServices';

import { CHECK_MARK_SIZE, CheckMark } from './CheckMark';
import { Touchable } from './Touchable';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

const TOUCH_MARGIN = (MIN_TOUCH_SIZE - CHECK_MARK_SIZE) / 2;

export function Checkbox({ label, isChecked, onChange }: CheckboxProps): ReactElement {
  const { haptics } = useServices();
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function toggleValue(): void {
    const timing = { duration: DURATIONS_MS.medium / 2 };
    scale.set(withSequence(withTiming(0.8, timing), withTiming(1, timing)));
    haptics.playEffect('selection');
    onChange(!isChecked);
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={toggleValue}
      style={styles.target}
    >
      <Animated.View style={animatedStyle}>
        <CheckMark isChecked={isChecked} />
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the circle, and not its touch area, with the content edge.
  target: { padding: TOUCH_MARGIN, marginRight: -TOUCH_MARGIN },
});
