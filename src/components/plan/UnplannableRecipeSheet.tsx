import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ROUTES } from '@/constants/routes';
import { FOOD_PREFERENCES_STRINGS } from '@/constants/strings/foodPreferences';
import { PLAN_STRINGS } from '@/constants/strings/plan';
import { getRecipeConflicts, type FoodPreferences } from '@/domain/food/foodPreferences';
import type { IngredientsById } from '@/domain/food/ingredient';
import type { StoredRecipe } from '@/domain/recipe/recipeSummary';
import { useSheet } from '@/hooks/useSheet';

import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { Sheet } from '../overlays/Sheet';
import { describeConflicts } from '../recipes/describeConflicts';

interface UnplannableRecipeSheetProps {
  /** Conflicts with `preferences`, or else is retired. */
  recipe: StoredRecipe;
  preferences: FoodPreferences;
  ingredientsById: IngredientsById;
  onClose: () => void;
}

const STRINGS = PLAN_STRINGS.add;

export function UnplannableRecipeSheet({
  recipe,
  preferences,
  ingredientsById,
  onClose,
}: UnplannableRecipeSheetProps): ReactElement {
  const sheet = useSheet(onClose);
  const conflicts = getRecipeConflicts(recipe, preferences, ingredientsById);
  const reasons = describeConflicts(conflicts, ingredientsById);
  const hasConflict = reasons.length > 0;

  async function openPreferences(): Promise<void> {
    await sheet.close();
    router.navigate(ROUTES.foodPreferences);
  }

  return (
    <Sheet
      controller={sheet}
      title={STRINGS.conflictTitle}
      subtitle={recipe.title}
      footer={
        hasConflict && (
          <Button
            label={FOOD_PREFERENCES_STRINGS.title}
            icon="options-outline"
            variant="secondary"
            onPress={openPreferences}
          />
        )
      }
    >
      {hasConflict && <Notice icon="alert-circle" color="workout" message={reasons.join(' ')} />}
      <AppText color="textSecondary">
        {hasConflict ? STRINGS.conflictMessage : STRINGS.retired}
      </AppText>
    </Sheet>
  );
}
