import type { Allergen } from '@/domain/food/ingredient';
import type { MealSlot } from '@/domain/meal/mealSlot';
import type { RecipeCategory, RecipeEquipmentId } from '@/domain/recipe/recipe';

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

export const COMMON_STRINGS = {
  appName: 'Upbeet',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  closeSheet: 'Dismiss sheet',
  delete: 'Delete',
  done: 'Done',
  undo: 'Undo',
  undoAvailable: (message: string) => `${message}. Undo is available.`,
  today: 'Today',
  tryAgain: 'Try again',
  clearSearch: 'Clear search',
  noValue: '—',
  note: 'Note (optional)',
  noteTooLong: (maxLength: number) => `Keep the note to ${maxLength} characters or fewer.`,
  day: (dayNumber: number) => `Day ${dayNumber}`,
  week: (weekNumber: number) => `Week ${weekNumber}`,
  minutes: (minutes: number) => `${minutes} min`,
  writeFailed: 'That could not be saved, so nothing has changed. Please try again.',
  discard: {
    title: 'Discard your changes?',
    message: 'What you entered is not saved yet.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
  },
  screenError: {
    title: 'Something went wrong',
    message: 'This screen could not be shown. Everything you have saved is still on your phone.',
  },
  launchError: {
    title: 'Upbeet could not open',
    message: 'Nothing has been deleted. Check that your phone has some free space, then try again.',
  },
  newerDataError: {
    title: 'Upbeet needs an update',
    message: 'Your data was saved by a newer version, and has not been touched. Update the app.',
  },
  notFound: {
    title: 'There is nothing here',
    message: 'That link does not lead anywhere.',
    action: 'Go back',
  },
};

export const TAB_TITLES = {
  today: 'Today',
  recipes: 'Recipes',
  grocery: 'Grocery',
  progress: 'Progress',
  learn: 'Learn',
};

export const MEAL_SLOT_LABELS: Record<MealSlot, string> = {
  breakfast: 'Breakfast',
  lunch: 'Lunch',
  dinner: 'Dinner',
  snack: 'Snack',
};

export const RECIPE_CATEGORY_LABELS: Record<RecipeCategory, string> = {
  soup: 'Soup',
  entree: 'Entree',
  snack: 'Snack',
  salad: 'Salad',
  smoothie: 'Smoothie',
  juice: 'Juice',
};

export const ALLERGEN_LABELS: Record<Allergen, string> = {
  tree_nuts: 'Tree nuts',
  peanuts: 'Peanuts',
  soy: 'Soy',
  sesame: 'Sesame',
  gluten: 'Wheat or gluten',
  coconut: 'Coconut',
  celery: 'Celery',
  mustard: 'Mustard',
};

export const EQUIPMENT_LABELS: Record<RecipeEquipmentId, string> = {
  knife: 'Knife',
  grater: 'Grater',
  peeler: 'Peeler',
  strainer: 'Strainer',
  blender: 'Blender',
  'food-processor': 'Food processor',
  spiraliser: 'Spiraliser',
  mandoline: 'Mandoline',
};
