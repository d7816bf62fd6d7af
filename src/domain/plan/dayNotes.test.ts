import { createCatalog, createPlanDay, createPlanRecipe } from '@tests/support/planFixtures';

import { getDayNotes } from './dayNotes';

const catalog = createCatalog([
  createPlanRecipe('plain'),
  createPlanRecipe('flax', { limitedFoodAmounts: { flax: 1 } }),
  createPlanRecipe('beet-drink', { isHighOxalateDrink: true }),
]);

describe('getDayNotes', () => {
  test('is empty for a day within every limit', () => {
    const plan = createPlanDay(1, { breakfast: 'beet-drink', lunch: 'flax', dinner: 'flax' });
    expect(getDayNotes(plan, 1, catalog)).toEqual({
      missedLimitIds: [],
      exceededFoodIds: [],
      hasConsecutiveOxalateDrinks: false,
    });
  });

  test('reports the minimums that an empty slot makes the day miss', () => {
    const plan = createPlanDay(1, { breakfast: null, lunch: 'plain', dinner: 'plain' });
    expect(getDayNotes(plan, 1, catalog).missedLimitIds).toEqual(['minEnergyKcal', 'minProteinG']);
  });

  test('reports three tablespoons of flax', () => {
    const plan = createPlanDay(1, { breakfast: 'flax', lunch: 'flax', dinner: 'flax' });
    expect(getDayNotes(plan, 1, catalog).exceededFoodIds).toEqual(['flax']);
  });

  test.each([1, 2])('reports high-oxalate drinks of days 1 and 2 on day %i', (dayNumber) => {
    const plan = [
      ...createPlanDay(1, { snack: 'beet-drink' }),
      ...createPlanDay(2, { snack: 'beet-drink' }),
    ];
    expect(getDayNotes(plan, dayNumber, catalog).hasConsecutiveOxalateDrinks).toBe(true);
  });
});
