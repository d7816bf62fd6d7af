import { ingredientsById } from '@/content/ingredients';
import { getRecipeAllergens } from '@/domain/food/allergens';
import { getRecipeNutrition } from '@/domain/food/nutrition';
import { needsOnlyBasicEquipment } from '@/domain/recipe/recipe';
import {
  findInvalidIds,
  findViolations,
  getCategoryRecipes,
  getSimilarity,
  getStepText,
} from '@tests/content/recipeRules';

import { recipes } from '.';

describe.each([
  ['soup', 28],
  ['entree', 40],
  ['snack', 34],
  ['salad', 36],
  ['smoothie', 36],
  ['juice', 22],
] as const)('%s recipes', (category, expectedCount) => {
  const categoryRecipes = getCategoryRecipes(category);

  test(`number ${expectedCount}`, () => {
    expect(categoryRecipes.map(({ id }) => id)).toHaveLength(expectedCount);
  });

  test('share at most 70% of their non-staple ingredients', () => {
    const violations = findViolations(category, (recipe) =>
      categoryRecipes
        .filter((other) => other.id > recipe.id && getSimilarity(recipe, other) > 0.7)
        .map(({ id }) => id),
    );
    expect(violations).toEqual([]);
  });

  test('contain tree nuts or peanuts in at most half of the cases', () => {
    const nutRecipeIds = findInvalidIds(category, (recipe) =>
      getRecipeAllergens(recipe, ingredientsById).every(
        (allergen) => allergen !== 'tree_nuts' && allergen !== 'peanuts',
      ),
    );
    expect(nutRecipeIds.length).toBeLessThanOrEqual(expectedCount / 2);
  });

  test('need more than basic equipment in at most 20% of the cases', () => {
    expect(findInvalidIds(category, needsOnlyBasicEquipment).length).toBeLessThanOrEqual(
      expectedCount / 5,
    );
  });
});

describe('juice recipes', () => {
  test.each([
    ['blender', /blend/i],
    ['strainer', /strain|sieve/i],
  ] as const)('have a method that uses a %s', (equipmentId, pattern) => {
    expect(
      findInvalidIds(
        'juice',
        (recipe) => recipe.equipmentIds.includes(equipmentId) && pattern.test(getStepText(recipe)),
      ),
    ).toEqual([]);
  });
});

describe('the recipe collection', () => {
  test('takes at most 15 minutes for at least 98 of the 196 recipes', () => {
    expect(recipes.filter(({ prepMinutes }) => prepMinutes <= 15).length).toBeGreaterThanOrEqual(
      98,
    );
  });

  test.each([
    ['breakfast', 450, 15],
    ['lunch', 450, 15],
    ['dinner', 450, 15],
    ['snack', 250, 6],
  ] as const)(
    'has 8 %s options with no allergen, basic equipment, %d kcal and %d g protein',
    (slot, minEnergyKcal, minProteinG) => {
      const options = recipes
        .filter((recipe) => recipe.category !== 'juice' && recipe.slots.includes(slot))
        .filter(needsOnlyBasicEquipment)
        .filter((recipe) => getRecipeAllergens(recipe, ingredientsById).length === 0)
        .map((recipe) => getRecipeNutrition(recipe, ingredientsById))
        .filter(
          ({ energyKcal, proteinG }) => energyKcal >= minEnergyKcal && proteinG >= minProteinG,
        );
      expect(options.length).toBeGreaterThanOrEqual(8);
    },
  );
});
