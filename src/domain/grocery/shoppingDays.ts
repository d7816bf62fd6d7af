import { CLEANSE_DAY_NUMBERS, DAYS_PER_WEEK, getCleanseWeekNumber } from '@/domain/cleanse';

export type ServingsByRecipeId = Readonly<Record<string, number>>;

/** What was added to the grocery list for one day. */
export interface ShoppedDay {
  dayNumber: number;
  servings: ServingsByRecipeId;
}

export interface ShoppingPlan {
  meals: readonly { dayNumber: number; recipeId: string }[];
  shoppedDays: readonly ShoppedDay[];
}

/** `changed`: the day was added, and a swap or a larger household has since made it need more. */
export type ShoppingDayStatus = 'past' | 'notAdded' | 'changed' | 'added';

export interface ShoppingDay {
  dayNumber: number;
  status: ShoppingDayStatus;
  /** What selecting the day adds: only the difference when it is `changed`, otherwise all of it. */
  servingsToAdd: ServingsByRecipeId;
  /** What to store once the day is added. Earlier recipes stay, so a swap back needs nothing. */
  servingsAfterAdding: ServingsByRecipeId;
}

export function sumServings(servingsList: readonly ServingsByRecipeId[]): ServingsByRecipeId {
  const totals: Record<string, number> = {};
  for (const [recipeId, servingCount] of servingsList.flatMap(Object.entries<number>)) {
    totals[recipeId] = (totals[recipeId] ?? 0) + servingCount;
  }
  return totals;
}

function getMissingServings(
  plannedServings: ServingsByRecipeId,
  addedServings: ServingsByRecipeId,
): ServingsByRecipeId {
  return Object.fromEntries(
    Object.entries(plannedServings)
      .map(([recipeId, count]) => [recipeId, count - (addedServings[recipeId] ?? 0)] as const)
      .filter(([, missingCount]) => missingCount > 0),
  );
}

/** Returns all 28 days. Each person eats one serving of each planned meal. */
export function getShoppingDays(
  { meals, shoppedDays }: ShoppingPlan,
  householdSize: number,
  firstDayNumber: number,
): ShoppingDay[] {
  return CLEANSE_DAY_NUMBERS.map((dayNumber) => {
    const plannedServings = sumServings(
      meals
        .filter((meal) => meal.dayNumber === dayNumber)
        .map(({ recipeId }) => ({ [recipeId]: householdSize })),
    );
    const shoppedDay = shoppedDays.find((day) => day.dayNumber === dayNumber);
    const addedServings = shoppedDay?.servings ?? {};
    const missingServings = getMissingServings(plannedServings, addedServings);
    const isCovered = Object.keys(missingServings).length === 0;

    function getStatus(): ShoppingDayStatus {
      if (dayNumber < firstDayNumber) return 'past';
      if (!shoppedDay) return 'notAdded';
      return isCovered ? 'added' : 'changed';
    }

    return {
      dayNumber,
      status: getStatus(),
      servingsToAdd: isCovered ? plannedServings : missingServings,
      servingsAfterAdding: sumServings([addedServings, missingServings]),
    };
  });
}

/** The days that are not past, of one week or, with a null `weekNumber`, of the whole plan. */
export function getRemainingDays(
  days: readonly ShoppingDay[],
  weekNumber: number | null,
): ShoppingDay[] {
  return days.filter(
    ({ dayNumber, status }) =>
      status !== 'past' && (weekNumber === null || getCleanseWeekNumber(dayNumber) === weekNumber),
  );
}

export function getUnshoppedDayNumbers(days: readonly ShoppingDay[], maxCount: number): number[] {
  return days
    .filter(({ status }) => status === 'notAdded' || status === 'changed')
    .slice(0, maxCount)
    .map(({ dayNumber }) => dayNumber);
}

export function getDefaultDayNumbers(
  days: readonly ShoppingDay[],
  weekNumber: number | null,
): number[] {
  return getUnshoppedDayNumbers(getRemainingDays(days, weekNumber), DAYS_PER_WEEK);
}
