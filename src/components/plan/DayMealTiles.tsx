import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PLAN_STRINGS } from '@/constants/strings/plan';
import { SPACING } from '@/constants/tokens';
import { MEAL_SLOTS } from '@/domain/meal/mealSlot';
import type { PlannedMeal } from '@/domain/plan/plannedMeal';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';

import { AppText } from '../common/AppText';
import { RecipeThumbnail } from '../common/RecipeThumbnail';

interface DayMealTilesProps {
  meals: PlannedMeal[];
}

/** One tile a slot. A slot's second recipe, and every recipe in large text, is a line below. */
export function DayMealTiles({ meals }: DayMealTilesProps): ReactElement {
  const isLargeText = useIsLargeText();
  // In a narrow window, a long word would break across the two lines of a tile's caption.
  const captionLineCount = useIsNarrowWindow() ? 1 : 2;
  const tileMeals = isLargeText
    ? []
    : MEAL_SLOTS.flatMap((slot) => meals.find((meal) => meal.slot === slot) ?? []);
  const lineMeals = meals.filter((meal) => !tileMeals.includes(meal));

  return (
    <>
      {tileMeals.length > 0 && (
        <View style={styles.tiles}>
          {tileMeals.map(({ position, recipe }) => (
            <View key={position} style={styles.tile}>
              <RecipeThumbnail recipeId={recipe?.id ?? null} size="100%" />
              <AppText variant="caption" color="textSecondary" numberOfLines={captionLineCount}>
                {recipe?.title ?? PLAN_STRINGS.nothingFits}
              </AppText>
            </View>
          ))}
        </View>
      )}
      {lineMeals.map(({ position, recipe }) => (
        <View key={position} style={styles.line}>
          <RecipeThumbnail recipeId={recipe?.id ?? null} size={isLargeText ? 44 : 28} />
          <AppText variant="caption" color="textSecondary" style={styles.lineText}>
            {recipe?.title ?? PLAN_STRINGS.nothingFits}
          </AppText>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: SPACING.sm },
  tile: { flex: 1, gap: SPACING.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  lineText: { flex: 1 },
});
