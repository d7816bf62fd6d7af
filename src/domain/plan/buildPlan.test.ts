import * as fc from 'fast-check';

import { ingredientsById } from '@/content/ingredients';
import { CLEANSE_DAY_NUMBERS } from '@/domain/cleanse';
import {
  fitsPreferences,
  OWNABLE_EQUIPMENT_IDS,
  type FoodPreferences,
} from '@/domain/food/foodPreferences';
import { ALLERGENS } from '@/domain/food/ingredient';
import {
  AUTHORED_MENU,
  createCatalog,
  createContentCatalog,
  createPlanDay,
  createPlanRecipe,
  createPreferences,
} from '@tests/support/planFixtures';

import { buildDefaultPlan, updatePlan } from './buildPlan';
import { getDayNotes, type DayNotes } from './dayNotes';
import { getMealRecipes, type PlanCatalog } from './planCatalog';
import { applyMealChoice, getMealsOfDay, type PlanMeal } from './planMeal';

const PROPERTY_OPTIONS = { seed: 28, numRuns: 60 };

const preferencesArbitrary = fc.record({
  allergens: fc.subarray([...ALLERGENS]),
  dislikedIngredientIds: fc.subarray([...ingredientsById.keys()], { maxLength: 12 }),
  equipmentIds: fc.subarray([...OWNABLE_EQUIPMENT_IDS]),
});

interface BuiltPlan {
  plan: readonly PlanMeal[];
  catalog: PlanCatalog;
  notes: DayNotes[];
}

function buildContentPlan(preferences: Partial<FoodPreferences>): BuiltPlan {
  const catalog = createContentCatalog(preferences);
  const plan = buildDefaultPlan(AUTHORED_MENU, catalog);
  return {
    plan,
    catalog,
    notes: CLEANSE_DAY_NUMBERS.map((day) => getDayNotes(plan, day, catalog)),
  };
}

function getRecipeIds(plan: readonly PlanMeal[]): (string | null)[] {
  return plan.map(({ recipeId }) => recipeId);
}

describe('buildDefaultPlan', () => {
  test('is the authored menu for the default preferences', () => {
    expect(buildContentPlan({}).plan).toEqual(AUTHORED_MENU);
  });

  test('never plans a recipe that conflicts with the preferences', () => {
    const property = fc.property(preferencesArbitrary, (preferences) => {
      const { plan, catalog } = buildContentPlan(preferences);
      return getMealRecipes(plan, catalog).every((recipe) =>
        fitsPreferences(recipe, createPreferences(preferences), ingredientsById),
      );
    });
    expect(() => fc.assert(property, PROPERTY_OPTIONS)).not.toThrow();
  });

  test('keeps the food safety limits for any preferences', () => {
    const property = fc.property(preferencesArbitrary, (preferences) =>
      buildContentPlan(preferences).notes.every(
        (notes) => notes.exceededFoodIds.length === 0 && !notes.hasConsecutiveOxalateDrinks,
      ),
    );
    expect(() => fc.assert(property, PROPERTY_OPTIONS)).not.toThrow();
  });

  test('fills every day within the energy and protein limits for any allergens and a blender', () => {
    const property = fc.property(fc.subarray([...ALLERGENS]), (allergens) => {
      const { plan, notes } = buildContentPlan({ allergens, equipmentIds: ['blender'] });
      expect(getRecipeIds(plan)).not.toContain(null);
      expect(notes.flatMap(({ missedLimitIds }) => missedLimitIds)).toEqual([]);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('does not depend on the order of the catalog', () => {
    const { plan, catalog } = buildContentPlan({ allergens: ['tree_nuts'] });
    expect(buildDefaultPlan(AUTHORED_MENU, new Map([...catalog].reverse()))).toEqual(plan);
  });

  test('leaves a slot empty when no recipe fits', () => {
    const catalog = createCatalog([createPlanRecipe('nuts', { fitsPreferences: false })]);
    const plan = buildDefaultPlan(createPlanDay(1, { lunch: 'nuts' }), catalog);
    expect(getRecipeIds(plan)).toEqual([null]);
  });

  describe('with all eight allergens excluded and only a blender', () => {
    const { plan, catalog, notes } = buildContentPlan({
      allergens: [...ALLERGENS],
      equipmentIds: ['blender'],
    });

    test('fills every slot of all 28 days', () => {
      expect(getMealRecipes(plan, catalog)).toHaveLength(AUTHORED_MENU.length);
    });

    test('gives every day 1,600 to 2,200 kcal and at least 50 g protein', () => {
      expect(notes.flatMap(({ missedLimitIds }) => missedLimitIds)).toEqual([]);
    });

    test('repeats no recipe on consecutive days', () => {
      const repeatedMeals = plan.filter(({ dayNumber, recipeId }) =>
        getRecipeIds(getMealsOfDay(plan, dayNumber + 1)).includes(recipeId),
      );
      expect(repeatedMeals).toEqual([]);
    });

    test('needs no advance preparation for day 1', () => {
      const recipes = getMealRecipes(getMealsOfDay(plan, 1), catalog);
      expect(recipes.flatMap((recipe) => recipe.advancePreparations)).toEqual([]);
    });
  });
});

describe('updatePlan', () => {
  const catalog = createCatalog([
    createPlanRecipe('nuts', { fitsPreferences: false }),
    createPlanRecipe('default'),
    createPlanRecipe('chosen', { slots: ['dinner'] }),
  ]);
  const defaultPlan = createPlanDay(2, { lunch: 'default', dinner: null });

  function updateDay(storedPlan: PlanMeal[], firstUpcomingDayNumber = 2): (string | null)[] {
    return getRecipeIds(updatePlan({ storedPlan, defaultPlan, firstUpcomingDayNumber }, catalog));
  }

  function chooseDinner(lunch: string, recipeId: string): PlanMeal[] {
    const day = createPlanDay(2, { lunch, dinner: null });
    return applyMealChoice(day, { dayNumber: 2, position: 1, recipeId });
  }

  test('keeps a conflicting recipe on a past day', () => {
    expect(updateDay(createPlanDay(2, { lunch: 'nuts' }), 3)).toEqual(['nuts']);
  });

  test('takes the current day from the default plan', () => {
    expect(updateDay(createPlanDay(2, { lunch: 'nuts' }))).toEqual(['default', null]);
  });

  test('keeps a choice that fits and replaces the conflict beside it', () => {
    expect(updateDay(chooseDinner('nuts', 'chosen'))).toEqual(['default', 'chosen']);
  });

  test.each(['nuts', 'retired'])('drops the choice "%s", which no longer fits', (recipeId) => {
    expect(updateDay(chooseDinner('default', recipeId))).toEqual(['default', null]);
  });
});
