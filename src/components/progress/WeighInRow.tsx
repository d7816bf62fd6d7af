import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinDetails } from '@/constants/strings/common';
import { formatChangeWithUnit, PROGRESS_STRINGS } from '@/constants/strings/progress';
import { SPACING } from '@/constants/tokens';
import type { Cleanse } from '@/domain/cleanse';
import { formatWeight, formatWeightChange, type WeightEntry } from '@/domain/weight/weight';
import type { WeighIn } from '@/domain/weight/weightSeries';
import { useUnitSystem } from '@/hooks/queries/useSettings';
import { useDeleteWeight } from '@/hooks/queries/useWeights';
import { useWeighInLabels } from '@/hooks/useWeighInLabels';

import { AppText } from '../common/AppText';
import { SwipeToDelete } from '../common/SwipeToDelete';
import { Touchable } from '../common/Touchable';

interface WeighInRowProps {
  weighIn: WeighIn;
  cleanse: Cleanse | null;
  onEdit: (entry: WeightEntry) => void;
}

export function WeighInRow({ weighIn, cleanse, onEdit }: WeighInRowProps): ReactElement {
  const { entry, changeKg } = weighIn;
  const unitSystem = useUnitSystem();
  const deleteWeight = useDeleteWeight();
  const { getDateLabel, getDayLabel } = useWeighInLabels(cleanse);
  const title = joinDetails(getDateLabel(entry.date), getDayLabel(entry.date));
  const weight = formatWeight(entry.weightKg, unitSystem);
  const spokenChange =
    changeKg !== null &&
    PROGRESS_STRINGS.weighIns.change(formatChangeWithUnit(changeKg, unitSystem));

  return (
    // The key stops a recycled list cell from keeping the swiped-open state of a deleted entry.
    <SwipeToDelete key={entry.id} onDelete={() => deleteWeight(entry)}>
      {(deleteActionProps) => (
        <Touchable
          {...deleteActionProps}
          aria-label={[title, weight, spokenChange, entry.note].filter(Boolean).join(', ')}
          onPress={() => onEdit(entry)}
          style={styles.row}
        >
          <View style={styles.line}>
            <AppText style={styles.title}>{title}</AppText>
            <View style={styles.values}>
              {changeKg !== null && (
                <AppText variant="footnote" color="textTertiary" isTabular>
                  {formatWeightChange(changeKg, unitSystem)}
                </AppText>
              )}
              <AppText variant="label" isTabular>
                {weight}
              </AppText>
            </View>
          </View>
          {entry.note !== null && (
            <AppText variant="footnote" color="textTertiary" numberOfLines={2}>
              {entry.note}
            </AppText>
          )}
        </Touchable>
      )}
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  row: {
    justifyContent: 'center',
    minHeight: 48,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  title: { flexGrow: 1, flexShrink: 1 },
  values: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.md },
});
