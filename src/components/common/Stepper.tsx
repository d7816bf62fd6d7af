import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/tokens';
import type { NumberRange } from '@/domain/numbers';
import { useChangeAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface StepperProps {
  value: number;
  range: NumberRange;
  /** The text between the buttons, such as "2 servings". */
  valueLabel: string;
  decreaseLabel: string;
  increaseLabel: string;
  onChange: (value: number) => void;
}

export function Stepper({
  value,
  range,
  valueLabel,
  decreaseLabel,
  increaseLabel,
  onChange,
}: StepperProps): ReactElement {
  useChangeAnnouncement(valueLabel);
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        label={decreaseLabel}
        isDisabled={value <= range.min}
        onPress={() => onChange(value - 1)}
      />
      <AppText variant="label" isCentered isTabular style={styles.value}>
        {valueLabel}
      </AppText>
      <IconButton
        icon="add"
        label={increaseLabel}
        isDisabled={value >= range.max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, maxWidth: '100%' },
  value: { flexShrink: 1, minWidth: SPACING.xxl },
});
