import { createPlanRecipe } from '@tests/support/planFixtures';

import { getDayDeviations, getMissedEssentialLimitIds } from './menuRules';

const BOUNDARY_NUTRITION = {
  energyKcal: 1600,
  proteinG: 50,
  fiberG: 28,
  calciumMg: 500,
  ironMg: 14,
  sodiumMg: 2300,
};

describe('getDayDeviations', () => {
  test('is 0 for a day that is exactly on its limits', () => {
    const recipe = createPlanRecipe('day', { nutrition: BOUNDARY_NUTRITION, prepMinutes: 60 });
    expect(Math.max(...Object.values(getDayDeviations([recipe])))).toBe(0);
  });

  test.each([
    ['minEnergyKcal', { energyKcal: 800 }],
    ['maxEnergyKcal', { energyKcal: 3300 }],
    ['minProteinG', { proteinG: 25 }],
    ['minFiberG', { fiberG: 14 }],
    ['minCalciumMg', { calciumMg: 250 }],
    ['minIronMg', { ironMg: 7 }],
    ['maxSodiumMg', { sodiumMg: 3450 }],
    ['maxFatEnergyShare', { energyKcal: 1800, fatG: 165 }],
  ] as const)('is 0.5 for a day that misses %s by half', (limitId, nutrition) => {
    expect(getDayDeviations([createPlanRecipe('day', { nutrition })])[limitId]).toBeCloseTo(0.5);
  });

  test('is 0.5 for 90 minutes of preparation', () => {
    expect(getDayDeviations([createPlanRecipe('day', { prepMinutes: 90 })]).maxPrepMinutes).toBe(
      0.5,
    );
  });
});

describe('getMissedEssentialLimitIds', () => {
  const juice = createPlanRecipe('juice', { category: 'juice', nutrition: { energyKcal: 200 } });

  test('does not count a juice toward the minimums', () => {
    const meals = createPlanRecipe('meals', { nutrition: { energyKcal: 1500, proteinG: 40 } });
    expect(getMissedEssentialLimitIds([meals, juice])).toEqual(['minEnergyKcal', 'minProteinG']);
  });

  test('counts a juice toward the maximum', () => {
    const meals = createPlanRecipe('meals', { nutrition: { energyKcal: 2100, proteinG: 60 } });
    expect(getMissedEssentialLimitIds([meals, juice])).toEqual(['maxEnergyKcal']);
  });
});
