import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMMON_STRINGS } from '@/constants/strings/common';
import { PLAN_STRINGS } from '@/constants/strings/plan';
import { SPACING } from '@/constants/tokens';
import { sumValues } from '@/domain/numbers';
import { sumNutrients } from '@/domain/nutrition';
import type { RecipeSummary } from '@/domain/recipeSummary';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useRegionFormat } from '@/hooks/useRegionFormat';

import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

interface DayTotalsCardProps {
  recipes: RecipeSummary[];
}

const STRINGS = PLAN_STRINGS.day;

export function DayTotalsCard({ recipes }: DayTotalsCardProps): ReactElement {
  const { formatInteger } = useRegionFormat();
  const isLargeText = useIsLargeText();
  const totals = sumNutrients(recipes.map(({ nutrition }) => nutrition));
  const prepMinutes = sumValues(recipes.map((recipe) => recipe.prepMinutes));
  const hasJuice = recipes.some(({ category }) => category === 'juice');
  const figures = [
    { label: STRINGS.energy, value: formatInteger(totals.energyKcal) },
    { label: STRINGS.protein, value: STRINGS.grams(formatInteger(totals.proteinG)) },
    { label: STRINGS.fiber, value: STRINGS.grams(formatInteger(totals.fiberG)) },
    { label: STRINGS.prepTime, value: COMMON_STRINGS.minutes(prepMinutes) },
  ];

  return (
    <Card style={styles.card}>
      <View style={styles.figures}>
        {figures.map(({ label, value }) => (
          <View key={label} accessible style={[styles.figure, isLargeText && styles.halfWidth]}>
            <AppText variant="heading">{value}</AppText>
            <AppText variant="footnote" color="textTertiary">
              {label}
            </AppText>
          </View>
        ))}
      </View>
      <AppText variant="caption" color="textTertiary" isCentered>
        {hasJuice ? STRINGS.totalsWithJuice : STRINGS.totals}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.md },
  figures: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
  figure: { flexGrow: 1, alignItems: 'center' },
  halfWidth: { minWidth: '50%' },
});
