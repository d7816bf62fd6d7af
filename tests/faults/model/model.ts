import type { TableRow } from '@/database/insertRows';
import type { UserTables } from '@/database/userTables';
import type { CheckIn } from '@/domain/checkIn';
import type { Cleanse } from '@/domain/cleanse';
import type { FoodPreferences } from '@/domain/food/foodPreferences';
import type { MealEntry } from '@/domain/meal/meal';
import type { Reminder } from '@/domain/reminder';
import type { Settings } from '@/domain/settings';
import type { WeightEntry } from '@/domain/weight/weight';
import type { WorkoutEntry } from '@/domain/workout';

import { getGroceryFields, type ModelGroceryItem } from './groceryModel';
import type { ModelPlanMeal } from './planModel';

/** The expected user data. It uses the types of src/ and none of its logic. */
export interface Model {
  settings: Settings | null;
  /** Oldest first, as are `workouts` and `groceryItems`. */
  cleanses: Cleanse[];
  meals: MealEntry[];
  workouts: WorkoutEntry[];
  waterLogs: { date: string; glasses: number }[];
  weights: WeightEntry[];
  checkIns: CheckIn[];
  favourites: { recipeId: string; createdAt: string }[];
  cachedFacts: { fruitKey: string; payload: string; fetchedAt: string }[];
  groceryItems: ModelGroceryItem[];
  planMeals: ModelPlanMeal[];
  preferences: FoodPreferences | null;
  shoppedDays: { cleanseId: string | null; dayNumber: number; servings: object }[];
  preparations: { date: string; recipeId: string; ingredientId: string }[];
  reminders: Reminder[];
}

export function createEmptyModel(): Model {
  return {
    settings: null,
    cleanses: [],
    meals: [],
    workouts: [],
    waterLogs: [],
    weights: [],
    checkIns: [],
    favourites: [],
    cachedFacts: [],
    groceryItems: [],
    planMeals: [],
    preferences: null,
    shoppedDays: [],
    preparations: [],
    reminders: [],
  };
}

/** Replaces the element with the same `key` at its index, or else appends `element`. */
export function upsertElement<Element>(
  elements: readonly Element[],
  element: Element,
  key: keyof Element,
): Element[] {
  return elements.some((other) => other[key] === element[key])
    ? elements.map((other) => (other[key] === element[key] ? element : other))
    : [...elements, element];
}

const rowCache = new WeakMap<object, TableRow>();

/** Applies the schema's conventions: snake_case, booleans as integers, collections as `_json`. */
function convertToRow(entity: object): TableRow {
  const row =
    rowCache.get(entity) ??
    (Object.fromEntries(
      Object.entries(entity).map(([field, value]: [string, unknown]) => {
        const column = field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
        if (value && typeof value === 'object') return [`${column}_json`, JSON.stringify(value)];
        return [column, typeof value === 'boolean' ? Number(value) : value];
      }),
    ) as TableRow);
  rowCache.set(entity, row);
  return row;
}

function convertToSingletonRows(entity: object | null): TableRow[] {
  return entity ? [{ id: 1, ...convertToRow(entity) }] : [];
}

/** Omits `sequence_number`: only the order that it produces is specified. */
export function getExpectedTables(model: Model): UserTables {
  return {
    settings: convertToSingletonRows(model.settings),
    cleanse: model.cleanses.map(convertToRow),
    meal_entry: model.meals.map(convertToRow),
    workout_entry: model.workouts.map(convertToRow),
    water_log: model.waterLogs.map(convertToRow),
    weight_entry: model.weights.map(convertToRow),
    check_in: model.checkIns.map(convertToRow),
    favourite: model.favourites.map(convertToRow),
    fruit_facts_cache: model.cachedFacts.map(convertToRow),
    grocery_item: model.groceryItems.map(getGroceryFields).map(convertToRow),
    planned_meal: model.planMeals.map(convertToRow),
    food_preferences: convertToSingletonRows(model.preferences),
    shopped_day: model.shoppedDays.map(convertToRow),
    completed_preparation: model.preparations.map(convertToRow),
    reminder: model.reminders.map(convertToRow),
  };
}
