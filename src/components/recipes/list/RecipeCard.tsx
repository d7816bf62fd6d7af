import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ROUTES } from '@/constants/routes';
import { COMMON_STRINGS, joinDetails, RECIPE_CATEGORY_LABELS } from '@/constants/strings/common';
import { RECIPE_LIST_STRINGS } from '@/constants/strings/recipes';
import { SPACING } from '@/constants/tokens';
import type { RecipeSummary } from '@/domain/recipe/recipeSummary';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';

import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { Icon } from '../../common/Icon';
import { RecipeThumbnail } from '../../common/RecipeThumbnail';
import { Touchable } from '../../common/Touchable';
import { FavouriteButton } from '../FavouriteButton';

interface RecipeCardProps {
  recipe: RecipeSummary;
  isConflicting: boolean;
  isInFavouritesList: boolean;
}

export function RecipeCard({
  recipe,
  isConflicting,
  isInFavouritesList,
}: RecipeCardProps): ReactElement {
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrowWindow();
  const category = RECIPE_CATEGORY_LABELS[recipe.category];
  const minutes = COMMON_STRINGS.minutes(recipe.prepMinutes);
  const conflict = isConflicting && RECIPE_LIST_STRINGS.conflict;

  function openRecipe(): void {
    Keyboard.dismiss();
    router.navigate(ROUTES.recipe(recipe.id));
  }

  return (
    <Card isPadded={false} style={[styles.card, isLargeText && styles.stackedCard]}>
      <Touchable
        aria-label={[recipe.title, category, minutes, conflict].filter(Boolean).join(', ')}
        onPress={openRecipe}
        style={[styles.target, isLargeText && styles.stackedTarget]}
      >
        <RecipeThumbnail recipeId={recipe.id} size={isNarrow ? 72 : 88} />
        <View style={styles.text}>
          <AppText variant={isNarrow ? 'label' : 'subheading'}>{recipe.title}</AppText>
          <AppText variant="footnote" color="textTertiary">
            {joinDetails(category, minutes)}
          </AppText>
          {conflict && (
            <View style={styles.conflict}>
              <Icon name="warning" size={14} color="error" />
              <AppText variant="caption" color="error" style={styles.conflictText}>
                {conflict}
              </AppText>
            </View>
          )}
        </View>
      </Touchable>
      <FavouriteButton recipe={recipe} variant="plain" isRemovalUndoable={isInFavouritesList} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', marginBottom: 10, paddingRight: SPACING.xs },
  stackedCard: { alignItems: 'flex-start', paddingVertical: SPACING.xs },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.sm,
  },
  stackedTarget: { flexDirection: 'column', alignItems: 'stretch', paddingLeft: SPACING.md },
  text: { flexShrink: 1, gap: 2 },
  conflict: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  conflictText: { flexShrink: 1 },
});
