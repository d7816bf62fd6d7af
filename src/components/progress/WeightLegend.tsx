import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PROGRESS_STRINGS } from '@/constants/strings/progress';
import { RADII, SPACING } from '@/constants/tokens';
import { formatWeight } from '@/domain/weight/weight';
import { useUnitSystem } from '@/hooks/queries/useSettings';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppText } from '../common/AppText';

interface WeightLegendProps {
  /** The trend at the point that the read-out shows. */
  trendKg: number | null;
  hasDots: boolean;
}

export function WeightLegend({ trendKg, hasDots }: WeightLegendProps): ReactElement {
  const styles = useStyles();
  const unitSystem = useUnitSystem();
  return (
    <View style={styles.legend}>
      <View style={styles.item}>
        <View style={hasDots ? styles.dot : styles.thinLine} />
        <AppText variant="caption" color="textTertiary">
          {PROGRESS_STRINGS.graph.weighIns}
        </AppText>
      </View>
      {trendKg !== null && (
        <View style={styles.item}>
          <View style={styles.trendLine} />
          <AppText variant="caption" color="textTertiary" isTabular style={styles.label}>
            {PROGRESS_STRINGS.graph.trend(formatWeight(trendKg, unitSystem))}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.lg,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  label: { flexShrink: 1 },
  dot: { width: 6, height: 6, borderRadius: RADII.round, backgroundColor: colors.text },
  thinLine: { width: 16, height: 1, backgroundColor: colors.textTertiary },
  trendLine: { width: 16, height: 3, borderRadius: RADII.round, backgroundColor: colors.accent },
}));
