import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMMON_STRINGS, joinDetails, RECIPE_CATEGORY_LABELS } from '@/constants/strings/common';
import { RECIPE_STRINGS } from '@/constants/strings/recipes';
import { SPACING } from '@/constants/tokens';
import type { StoredRecipe } from '@/domain/recipe/recipeSummary';

import { AppText } from '../../common/AppText';

interface RecipeIntroductionProps {
  recipe: StoredRecipe;
}

export function RecipeIntroduction({ recipe }: RecipeIntroductionProps): ReactElement {
  const leadTimes = recipe.advancePreparations.map(({ leadMinutes }) => leadMinutes);
  return (
    <View style={styles.introduction}>
      <AppText variant="overline" color="textSecondary">
        {joinDetails(
          RECIPE_CATEGORY_LABELS[recipe.category],
          COMMON_STRINGS.minutes(recipe.prepMinutes),
          leadTimes.length > 0 && RECIPE_STRINGS.startAhead(Math.max(...leadTimes)),
        )}
      </AppText>
      <AppText role="heading" variant="title">
        {recipe.title}
      </AppText>
      <AppText color="textSecondary">{recipe.description}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.xs },
});
