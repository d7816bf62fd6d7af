import type { RecipeSummary } from '@/domain/recipe/recipeSummary';

import type { LoggedMeal } from './meal';

/** What the meal form holds. With a recipe, `text` is only the search query that found it. */
export interface MealFood {
  recipe: RecipeSummary | null;
  text: string;
}

const MAX_RECENT_OPTION_COUNT = 5;

export function isSameFood(first: MealFood, second: MealFood): boolean {
  if (first.recipe || second.recipe) return first.recipe?.id === second.recipe?.id;
  return first.text.trim() === second.text.trim();
}

/** The distinct foods of `recentMeals`, in their order, without those in `excludedFoods`. */
export function getRecentFoods(
  recentMeals: readonly LoggedMeal[],
  excludedFoods: readonly MealFood[],
): MealFood[] {
  const foods: MealFood[] = [];
  for (const { recipe, freeText } of recentMeals) {
    const food = { recipe, text: freeText ?? '' };
    if (![...excludedFoods, ...foods].some((other) => isSameFood(food, other))) foods.push(food);
  }
  return foods.slice(0, MAX_RECENT_OPTION_COUNT);
}
