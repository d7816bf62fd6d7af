import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PROGRESS_STRINGS } from '@/constants/strings/progress';
import { SPACING } from '@/constants/tokens';
import type { Cleanse } from '@/domain/cleanse';
import { formatWeightValue, WEIGHT_UNITS } from '@/domain/weight/weight';
import type { WeightSample } from '@/domain/weight/weightSeries';
import { useUnitSystem } from '@/hooks/queries/useSettings';
import { useWeighInLabels } from '@/hooks/useWeighInLabels';

import { AppText } from '../common/AppText';
import { CardHeading } from '../common/CardHeading';

interface WeightReadoutProps {
  sample: WeightSample | undefined;
  /** The caption is a day of this cleanse; with null it is a date. */
  cleanse: Cleanse | null;
  /** The range control. */
  children: ReactNode;
}

export function WeightReadout({ sample, cleanse, children }: WeightReadoutProps): ReactElement {
  const unitSystem = useUnitSystem();
  const { getDateLabel, getDayLabel } = useWeighInLabels(cleanse);
  if (!sample) {
    return (
      <View style={styles.header}>
        <View style={styles.text}>
          <CardHeading
            icon={{ name: 'scale', color: 'accent' }}
            title={PROGRESS_STRINGS.graph.weight}
          />
        </View>
        {children}
      </View>
    );
  }

  const caption = getDayLabel(sample.date) ?? getDateLabel(sample.date);
  const value = formatWeightValue(sample.weightKg, unitSystem);
  const unit = WEIGHT_UNITS[unitSystem];
  return (
    <View style={styles.header}>
      <View accessible role="group" aria-label={`${caption}: ${value} ${unit}`} style={styles.text}>
        <AppText variant="footnote" color="textTertiary">
          {caption}
        </AppText>
        <View style={styles.weight}>
          <AppText variant="largeTitle" isTabular>
            {value}
          </AppText>
          <AppText variant="footnote" color="textTertiary">
            {unit}
          </AppText>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
  text: { flexGrow: 1 },
  weight: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
});
