import type { ReactElement } from 'react';

import { MEAL_STRINGS } from '@/constants/strings/meals';
import { getRecentFoods, isSameFood, type MealFood } from '@/domain/meal/mealOptions';
import type { MealSlot } from '@/domain/meal/mealSlot';
import type { RecipeSummary } from '@/domain/recipe/recipeSummary';
import { useRecentMeals } from '@/hooks/queries/useMeals';
import { usePlannedMeals } from '@/hooks/queries/usePlannedMeals';
import { useConflictingRecipeIds } from '@/hooks/useConflictingRecipeIds';

import { MealOptionGroup } from './MealOptionGroup';

interface MealSuggestionsProps {
  cleanseId: string;
  dayNumber: number;
  slot: MealSlot;
  /** The recipe that the sheet opened on, which stays first in the list. */
  initialRecipe: RecipeSummary | null;
  selectedFood: MealFood;
  onSelect: (food: MealFood) => void;
}

/** The meal sheet's options before anything is typed. */
export function MealSuggestions({
  cleanseId,
  dayNumber,
  slot,
  initialRecipe,
  ...groupProps
}: MealSuggestionsProps): ReactElement {
  const plannedFoods = (usePlannedMeals(cleanseId, dayNumber) ?? []).flatMap((meal) =>
    meal.slot === slot && meal.recipe ? [{ recipe: meal.recipe, text: '' }] : [],
  );
  const initialFoods = initialRecipe ? [{ recipe: initialRecipe, text: '' }] : [];
  const conflictingRecipeIds = useConflictingRecipeIds();
  const recentMeals = (useRecentMeals(cleanseId) ?? []).filter(
    ({ recipeId }) => conflictingRecipeIds && !conflictingRecipeIds.has(recipeId ?? ''),
  );
  const recentFoods = getRecentFoods(recentMeals, [...initialFoods, ...plannedFoods]);

  // The selection must stay visible after a change of slot or a cleared search.
  const { selectedFood } = groupProps;
  const isUnlisted = (food: MealFood, listedFoods: MealFood[]): boolean =>
    food.recipe !== null && !listedFoods.some((listedFood) => isSameFood(listedFood, food));
  const leadingFoods = initialFoods.filter((food) => isUnlisted(food, plannedFoods));
  const allFoods = [...leadingFoods, ...plannedFoods, ...recentFoods];
  const chosenFoods = isUnlisted(selectedFood, allFoods)
    ? [selectedFood, ...leadingFoods]
    : leadingFoods;

  return (
    <>
      <MealOptionGroup title={MEAL_STRINGS.sheet.selected} options={chosenFoods} {...groupProps} />
      <MealOptionGroup title={MEAL_STRINGS.sheet.planned} options={plannedFoods} {...groupProps} />
      <MealOptionGroup title={MEAL_STRINGS.sheet.recent} options={recentFoods} {...groupProps} />
    </>
  );
}
