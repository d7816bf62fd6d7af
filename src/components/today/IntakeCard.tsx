import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TODAY_STRINGS } from '@/constants/strings/today';
import { RADII, SPACING } from '@/constants/tokens';
import { DAILY_VALUES } from '@/domain/food/dailyValues';
import { getDayIntake } from '@/domain/meal/dayMeals';
import { useLoggedMeals } from '@/hooks/queries/useMeals';
import { useRegionFormat } from '@/hooks/useRegionFormat';
import { createThemedStyles, useThemeColors } from '@/hooks/useTheme';

import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import type { DaySectionProps } from './daySectionProps';

const STRINGS = TODAY_STRINGS.intake;

const NUTRIENT_COLUMNS = [
  { key: 'energyKcal', label: STRINGS.energy, color: 'workout' },
  { key: 'proteinG', label: STRINGS.protein, color: 'accent' },
  { key: 'fiberG', label: STRINGS.fiber, color: 'success' },
] as const;

export function IntakeCard({ cleanse, date }: Omit<DaySectionProps, 'onOpenSheet'>): ReactElement {
  const colors = useThemeColors();
  const styles = useStyles();
  const { formatInteger } = useRegionFormat();
  const intake = getDayIntake(useLoggedMeals(cleanse.id, date) ?? []);
  const notes = [
    intake.freeTextMealCount > 0 && STRINGS.uncountedMeals(intake.freeTextMealCount),
    intake.hasJuice && STRINGS.includesJuice,
  ].filter(Boolean);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="label">
          {STRINGS.title}
        </AppText>
        <AppText variant="footnote" color="textTertiary">
          {STRINGS.estimated}
        </AppText>
      </View>
      <View style={styles.columns}>
        {NUTRIENT_COLUMNS.map(({ key, label, color }) => {
          const { amount: dailyValue, unit } = DAILY_VALUES[key];
          const percent = Math.min(intake.totals[key] / dailyValue, 1) * 100;
          return (
            <View key={key} accessible style={styles.column}>
              <AppText variant="footnote" color="textTertiary">
                {label}
              </AppText>
              <AppText variant="label">{`${formatInteger(intake.totals[key])} ${unit}`}</AppText>
              <View style={styles.track}>
                <View
                  style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]}
                />
              </View>
            </View>
          );
        })}
      </View>
      {notes.length > 0 && (
        <AppText variant="footnote" color="textTertiary">
          {notes.join(' ')}
        </AppText>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  column: { flexGrow: 1, minWidth: '29%' },
  track: { marginTop: 6, borderRadius: RADII.round, backgroundColor: colors.controlOverlay },
  bar: { height: 6, borderRadius: RADII.round },
}));
