import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RECIPE_STRINGS as STRINGS } from '@/constants/strings/recipes';
import { SPACING } from '@/constants/tokens';
import type { RecipeSummary } from '@/domain/recipeSummary';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';

interface NutritionSummaryProps {
  recipe: RecipeSummary;
}

const SHOWN_NUTRIENT_KEYS = ['energyKcal', 'proteinG', 'fiberG', 'fatG'] as const;

export function NutritionSummary({ recipe }: NutritionSummaryProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Card style={styles.card}>
      <View style={styles.figures}>
        {SHOWN_NUTRIENT_KEYS.map((key) => {
          const amount = recipe.nutrition[key];
          const value = key === 'energyKcal' ? Math.round(amount) : STRINGS.grams(amount);
          return (
            <View
              key={key}
              accessible
              role="group"
              aria-label={`${value} ${STRINGS.nutrients[key]}`}
              style={[styles.figure, isLargeText && styles.wideFigure]}
            >
              <AppText variant="subheading">{value}</AppText>
              <AppText variant="footnote" color="textTertiary">
                {STRINGS.nutrients[key]}
              </AppText>
            </View>
          );
        })}
      </View>
      <AppText variant="caption" color="textTertiary" isCentered>
        {recipe.category === 'juice' ? STRINGS.juiceEstimate : STRINGS.estimate}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingVertical: 10, paddingHorizontal: SPACING.sm },
  figures: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
  figure: { width: '25%', alignItems: 'center' },
  wideFigure: { width: '50%' },
});
