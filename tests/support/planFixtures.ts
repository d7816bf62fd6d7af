import { createRecipe } from '@tests/content/createRecipe';

import { dayGuidelines, recipes } from '@/content';
import { ingredientsById } from '@/content/ingredients';
import { DEFAULT_FOOD_PREFERENCES, type FoodPreferences } from '@/domain/food/foodPreferences';
import { LIMITED_FOOD_IDS, type LimitedFoodAmounts } from '@/domain/food/foodLimits';
import { getRecipeNutrition, sumNutrients, type NutrientTotals } from '@/domain/food/nutrition';
import type { MealSlot } from '@/domain/meal/mealSlot';
import { createPlanCatalog, type PlanCatalog, type PlanRecipe } from '@/domain/plan/planCatalog';
import type { PlanMeal } from '@/domain/plan/planMeal';

const STORED_RECIPES = recipes.map((recipe) => ({
  ...recipe,
  nutrition: getRecipeNutrition(recipe, ingredientsById),
}));

export const AUTHORED_MENU: PlanMeal[] = dayGuidelines.flatMap(({ dayNumber, meals }) =>
  meals.map((meal, position) => ({ ...meal, dayNumber, position, isUserChoice: false })),
);

export function createPreferences(overrides: Partial<FoodPreferences> = {}): FoodPreferences {
  return { ...DEFAULT_FOOD_PREFERENCES, ...overrides };
}

/** The catalog of the real recipes. */
export function createContentCatalog(overrides: Partial<FoodPreferences> = {}): PlanCatalog {
  return createPlanCatalog(STORED_RECIPES, ingredientsById, createPreferences(overrides));
}

type PlanRecipeOverrides = Partial<Omit<PlanRecipe, 'nutrition' | 'limitedFoodAmounts'>> & {
  nutrition?: Partial<NutrientTotals>;
  limitedFoodAmounts?: Partial<LimitedFoodAmounts>;
};

/** By default a lunch of which three make a day within every limit. */
export function createPlanRecipe(id: string, overrides: PlanRecipeOverrides = {}): PlanRecipe {
  const nutrients = { energyKcal: 600, proteinG: 20, fiberG: 12, calciumMg: 200, ironMg: 6 };
  const noLimitedFoods = Object.fromEntries(LIMITED_FOOD_IDS.map((foodId) => [foodId, 0]));
  return {
    ...createRecipe({ id, category: 'salad', slots: ['lunch'] }),
    isHighOxalateDrink: false,
    produceIds: [],
    fitsPreferences: true,
    ...overrides,
    nutrition: { ...sumNutrients([]), ...nutrients, ...overrides.nutrition },
    limitedFoodAmounts: {
      ...(noLimitedFoods as LimitedFoodAmounts),
      ...overrides.limitedFoodAmounts,
    },
  };
}

export function createCatalog(planRecipes: PlanRecipe[]): PlanCatalog {
  return new Map(planRecipes.map((recipe) => [recipe.id, recipe]));
}

export function createPlanDay(
  dayNumber: number,
  recipeIds: Partial<Record<MealSlot, string | null>>,
): PlanMeal[] {
  return Object.entries(recipeIds).map(([slot, recipeId], position) => ({
    dayNumber,
    position,
    slot: slot as MealSlot,
    recipeId,
    isUserChoice: false,
  }));
}
