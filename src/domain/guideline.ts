import type { MealSlot } from '@/domain/meal/mealSlot';

export interface MenuMeal {
  slot: MealSlot;
  recipeId: string;
}

export interface GuidelineText {
  dayNumber: number;
  title: string;
  summary: string;
  /** Markdown. */
  body: string;
}

export interface DayGuideline extends GuidelineText {
  meals: MenuMeal[];
  /** The recipe ids of `meals`, in order. */
  suggestedRecipeIds: string[];
}

export type GuidelineHeading = Omit<GuidelineText, 'body'>;
