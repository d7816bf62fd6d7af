import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PROGRESS_STRINGS, WEIGHT_RANGE_LABELS } from '@/constants/strings/progress';
import { SPACING } from '@/constants/tokens';
import { WEIGHT_RANGES, type WeightRangeSelection } from '@/domain/weight/weightRange';
import type { WeightHistory } from '@/hooks/queries/useProgress';

import { Card } from '../common/Card';
import { SegmentedControl } from '../common/SegmentedControl';
import { WeightGraph } from './WeightGraph';

interface WeightGraphCardProps {
  history: WeightHistory;
  onSelectRange: (selection: WeightRangeSelection) => void;
}

export function WeightGraphCard({ history, onSelectRange }: WeightGraphCardProps): ReactElement {
  const { cleanse, range, samples, totalEntryCount } = history;
  const rangeControl = cleanse && (
    <SegmentedControl
      label={PROGRESS_STRINGS.graph.range}
      values={WEIGHT_RANGES}
      selectedValue={range}
      getLabel={(value) => WEIGHT_RANGE_LABELS[value]}
      onChange={(value) => onSelectRange({ range: value, totalEntryCount })}
    />
  );
  return (
    <Card style={styles.card}>
      <WeightGraph
        samples={samples}
        cleanse={range === 'cleanse' ? cleanse : null}
        rangeControl={rangeControl}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
});
