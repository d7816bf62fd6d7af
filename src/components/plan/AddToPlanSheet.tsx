import type { ReactElement } from 'react';

import { hasFittingRecipe } from '@/domain/plan/planCatalog';
import type { StoredRecipe } from '@/domain/recipe/recipeSummary';
import { useFoodPreferences } from '@/hooks/queries/useFoodPreferences';
import { usePlanMeals } from '@/hooks/queries/usePlan';
import { usePlanCalendar } from '@/hooks/queries/usePlanCalendar';
import { usePlanCatalog } from '@/hooks/queries/usePlanCatalog';
import { useIngredientsById } from '@/hooks/queries/useRecipes';

import { PlaceRecipeSheet } from './PlaceRecipeSheet';
import { UnplannableRecipeSheet } from './UnplannableRecipeSheet';

interface AddToPlanSheetProps {
  recipe: StoredRecipe;
  onClose: () => void;
}

export function AddToPlanSheet(sheetProps: AddToPlanSheetProps): ReactElement | null {
  const plan = usePlanMeals(usePlanCalendar().cleanseId);
  const catalog = usePlanCatalog();
  const preferences = useFoodPreferences();
  const ingredientsById = useIngredientsById();
  if (!plan || !catalog || !preferences || !ingredientsById) return null;

  return hasFittingRecipe({ recipeId: sheetProps.recipe.id }, catalog) ? (
    <PlaceRecipeSheet {...sheetProps} plan={plan} catalog={catalog} />
  ) : (
    <UnplannableRecipeSheet
      {...sheetProps}
      preferences={preferences}
      ingredientsById={ingredientsById}
    />
  );
}
