import { sumNutrients } from '@/domain/food/nutrition';
import type { PlannedMeal } from '@/domain/plan/plannedMeal';
import type { RecipeSummary } from '@/domain/recipe/recipeSummary';
import { createMealEntry } from '@tests/support/entryFactories';

import { findFirstEmptySlot, getDayIntake, getDayMealRows } from './dayMeals';
import type { LoggedMeal } from './meal';

function createSummary(id: string, energyKcal: number): RecipeSummary {
  const nutrition = { ...sumNutrients([]), energyKcal };
  return { id, title: id, category: 'snack', prepMinutes: 5, nutrition };
}

function createSnack(id: string, recipe: RecipeSummary | null, eaten = true): LoggedMeal {
  return { ...createMealEntry({ id, slot: 'snack', recipeId: recipe?.id ?? null, eaten }), recipe };
}

function getRowKeys(loggedMeals: LoggedMeal[]) {
  return getDayMealRows(loggedMeals, PLANNED_MEALS).map(({ key }) => key);
}

const BITES = createSummary('bites', 300);
const DIP = createSummary('dip', 200);
const PLANNED_MEALS: PlannedMeal[] = [
  { position: 0, slot: 'breakfast', recipe: null },
  { position: 1, slot: 'snack', recipe: BITES },
  { position: 2, slot: 'snack', recipe: DIP },
];

describe('getDayMealRows', () => {
  test('suggests every planned meal when nothing is logged', () => {
    expect(getRowKeys([])).toEqual(['breakfast-0', 'snack-1', 'snack-2']);
  });

  test('keeps the other suggestion of a slot after one is logged', () => {
    expect(getRowKeys([createSnack('logged', DIP)])).toEqual(['breakfast-0', 'logged', 'snack-1']);
  });

  test('replaces one suggestion with an unplanned meal', () => {
    expect(getRowKeys([createSnack('apple', null)])).toEqual(['breakfast-0', 'apple', 'snack-2']);
  });
});

test('findFirstEmptySlot skips a slot that has a meal', () => {
  const breakfast = { ...createMealEntry({ slot: 'breakfast' }), recipe: null };

  expect(findFirstEmptySlot([breakfast])).toBe('lunch');
});

describe('getDayIntake', () => {
  test('sums only the eaten recipes', () => {
    const meals = [createSnack('a', BITES), createSnack('b', BITES), createSnack('c', DIP, false)];

    expect(getDayIntake(meals).totals.energyKcal).toBe(600);
  });

  test('counts the eaten free-text meals', () => {
    const meals = [createSnack('a', null), createSnack('b', null, false)];

    expect(getDayIntake(meals).freeTextMealCount).toBe(1);
  });
});
