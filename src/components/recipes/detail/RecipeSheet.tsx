import type { ReactElement } from 'react';

import { RECIPE_STRINGS } from '@/constants/strings/recipes';
import type { Cleanse } from '@/domain/cleanse';
import type { FruitIngredient } from '@/domain/food/fruitFacts';
import type { LocalDate } from '@/domain/localDate';
import type { StoredRecipe } from '@/domain/recipe/recipeSummary';
import { showSnackbar } from '@/store/snackbarStore';

import { MealSheet } from '../../logging/MealSheet';
import { StartCleanseSheet } from '../../onboarding/StartCleanseSheet';
import { AddToPlanSheet } from '../../plan/AddToPlanSheet';
import { FruitFactsSheet } from '../fruitFacts/FruitFactsSheet';

/** A meal request holds its date, so that a sheet that is open at midnight keeps it. */
export type RecipeSheetRequest =
  | { kind: 'meal'; cleanse: Cleanse; date: LocalDate }
  | { kind: 'fruitFacts'; fruit: FruitIngredient }
  | { kind: 'startCleanse' }
  | { kind: 'plan' };

interface RecipeSheetProps {
  request: RecipeSheetRequest;
  recipe: StoredRecipe;
  onClose: () => void;
}

export function RecipeSheet({ request, recipe, onClose }: RecipeSheetProps): ReactElement {
  switch (request.kind) {
    case 'meal':
      return (
        <MealSheet
          cleanse={request.cleanse}
          date={request.date}
          recipe={recipe}
          onSaved={() => showSnackbar({ text: RECIPE_STRINGS.mealLogged })}
          onClose={onClose}
        />
      );
    case 'fruitFacts':
      return <FruitFactsSheet fruit={request.fruit} onClose={onClose} />;
    case 'startCleanse':
      return (
        <StartCleanseSheet
          onStarted={() => showSnackbar({ text: RECIPE_STRINGS.cleanseSaved })}
          onClose={onClose}
        />
      );
    case 'plan':
      return <AddToPlanSheet recipe={recipe} onClose={onClose} />;
  }
}
