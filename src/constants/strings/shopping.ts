import type { ShoppingDayStatus } from '@/domain/grocery/shoppingDays';

import { formatCount } from './common';

/** Indexed by the day of the week, from Sunday. */
export const SHORT_WEEKDAY_LABELS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

export const SHOPPING_DAY_STATUS_LABELS: Record<ShoppingDayStatus, string | null> = {
  past: 'Past',
  notAdded: null,
  changed: 'Changed since added',
  added: 'Already added',
};

/** Returns "Day 9" or "Days 9–12, 15" for ascending `dayNumbers`. */
export function formatDayNumbers(dayNumbers: readonly number[]): string {
  const firstNumbers = dayNumbers.filter((dayNumber) => !dayNumbers.includes(dayNumber - 1));
  const lastNumbers = dayNumbers.filter((dayNumber) => !dayNumbers.includes(dayNumber + 1));
  const ranges = firstNumbers.map((first, index) =>
    first === lastNumbers[index] ? first : `${first}–${lastNumbers[index]}`,
  );
  return `${dayNumbers.length === 1 ? 'Day' : 'Days'} ${ranges.join(', ')}`;
}

export const SHOPPING_STRINGS = {
  title: 'Shop for my plan',
  household: (householdSize: number) => `For ${formatCount(householdSize, 'person', 'people')}`,
  preferences: 'Food preferences',
  dayCount: (dayCount: number) => formatCount(dayCount, 'day'),
  dayCaption: 'Day',
  allDays: 'The rest',
  repeatedDays: (dayNumbers: readonly number[]) =>
    `${formatDayNumbers(dayNumbers)}: you have added this food before, and it will be added again.`,
  changedDays: (dayNumbers: readonly number[]) =>
    `${formatDayNumbers(dayNumbers)}: your plan has changed, so only the extra food is added. Nothing is taken off your grocery list.`,
  listHint: 'Untick what you already have at home.',
  staple: 'Cupboard staple',
  optional: 'Optional',
  recipeCount: (recipeCount: number) => `In ${formatCount(recipeCount, 'recipe')}`,
  add: (itemCount: number) => `Add ${formatCount(itemCount, 'item')} to my list`,
  markAdded: 'I have it all already',
  markedAdded: 'Those days are marked as added',
  noDays: { title: 'No days chosen', message: 'Tap the days you are shopping for.' },
  noMeals: {
    title: 'Nothing is planned for those days',
    message: 'No recipe fits your food preferences. Loosen them to fill the plan.',
  },
  allAdded: {
    title: (weekNumber: number | null) =>
      weekNumber === null ? 'Every day is already added' : `Week ${weekNumber} is already added`,
    message: 'Cleared your list too soon? Tap any day above to add it again.',
    action: 'Open grocery list',
  },
};
