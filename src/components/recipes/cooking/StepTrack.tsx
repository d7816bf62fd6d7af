import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/constants/tokens';
import { createIntegerSequence } from '@/domain/numbers';
import { createThemedStyles } from '@/hooks/useTheme';

interface StepTrackProps {
  stepIndex: number;
  stepCount: number;
}

/** Decorative: the heading below it names the same step. */
export function StepTrack({ stepIndex, stepCount }: StepTrackProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      {createIntegerSequence(0, stepCount - 1).map((index) => (
        <View key={index} style={[styles.segment, index <= stepIndex && styles.reached]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: 'row', gap: SPACING.xs, paddingBottom: SPACING.sm },
  segment: {
    flex: 1,
    height: 6,
    borderRadius: RADII.round,
    backgroundColor: colors.controlOverlay,
  },
  reached: { backgroundColor: colors.success },
}));
