import { MAX_MEAL_TEXT_LENGTH } from '@/domain/meal/meal';
import type { MealSlot } from '@/domain/meal/mealSlot';
import type { RecipeSummary } from '@/domain/recipe/recipeSummary';

import { formatCount, joinDetails } from './common';

export const MEAL_STRINGS = {
  heading: 'Meals',
  eatenCount: (eatenCount: number, mealCount: number) => `${eatenCount} of ${mealCount} eaten`,
  onPlan: 'on your plan',
  notEatenYet: 'not eaten yet',
  ownMeal: 'Your own meal',
  nothingFits: 'No recipe fits your preferences',
  nothingFitsHint: 'Tap to log what you ate',
  logAsEaten: (slot: MealSlot, title: string) => `Log ${slot} as eaten: ${title}`,
  eatenToggle: (title: string) => `Eaten: ${title}`,
  logOther: 'Log something else',
  energy: ({ nutrition, category }: RecipeSummary) =>
    `${Math.round(nutrition.energyKcal)} kcal${category === 'juice' ? ' before straining' : ''}`,
  protein: ({ nutrition }: RecipeSummary) => `${Math.round(nutrition.proteinG)} g protein`,
  deleted: 'Meal deleted',
  sheet: {
    addTitle: 'Log a meal',
    editTitle: 'Edit meal',
    slot: 'Meal',
    search: 'Search recipes or type your own',
    selected: 'Your choice',
    planned: 'On your plan',
    recent: 'Recent',
    results: 'Recipes',
    /** Mentions the recipes, because the keyboard can cover all of them. */
    ownWords: (recipeCount: number) =>
      joinDetails(
        'Your own words',
        recipeCount > 0 && `${formatCount(recipeCount, 'recipe')} below`,
      ),
    hiddenRecipes: (recipeCount: number) =>
      `${formatCount(recipeCount, 'recipe')} hidden by your food preferences`,
    time: 'Time',
    eaten: 'Eaten',
    save: 'Save meal',
    delete: 'Delete meal',
    missingFood: `Choose a recipe, or type what you ate in 1 to ${MAX_MEAL_TEXT_LENGTH} characters.`,
    textTooLong: `Keep it between 1 and ${MAX_MEAL_TEXT_LENGTH} characters.`,
  },
};
