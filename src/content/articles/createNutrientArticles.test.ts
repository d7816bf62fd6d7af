import type { Ingredient } from '@/domain/food/ingredient';
import type { RecipeCategory } from '@/domain/recipe/recipe';

import { describeDailyValue, formatRichestRecipes } from './createNutrientArticles';

const seed: Ingredient = {
  id: 'seed',
  name: 'seed',
  pluralName: 'seeds',
  aliases: [],
  aisle: 'nuts_seeds',
  allergens: [],
  isStaple: false,
  isLiquid: false,
  ndbNumber: '00000',
  nutrientsPer100g: {
    energyKcal: 500,
    proteinG: 30,
    fatG: 40,
    carbohydrateG: 10,
    calciumMg: 100,
    ironMg: 8,
  },
  gramsPerUnit: { tbsp: 10 },
};
const ingredientsById = new Map([[seed.id, seed]]);

function createRecipe(id: string, category: RecipeCategory, tablespoonCount: number, servings = 1) {
  const ingredients = [{ ingredientId: seed.id, amount: tablespoonCount, unit: 'tbsp' as const }];
  return { id, title: id.toUpperCase(), category, servings, ingredients };
}

describe('formatRichestRecipes', () => {
  test('lists the three highest amounts per serving in descending order', () => {
    const recipes = [
      createRecipe('a', 'salad', 8, 8),
      createRecipe('b', 'soup', 2),
      createRecipe('c', 'snack', 4),
      createRecipe('d', 'entree', 3),
    ];

    expect(formatRichestRecipes('proteinG', recipes, ingredientsById).split('\n')).toEqual([
      '- [C](recipe:c): about 12 g a serving',
      '- [D](recipe:d): about 9 g a serving',
      '- [B](recipe:b): about 6 g a serving',
    ]);
  });

  test('excludes juices', () => {
    const recipes = [createRecipe('a', 'juice', 9), createRecipe('b', 'soup', 1)];

    expect(formatRichestRecipes('ironMg', recipes, ingredientsById)).toBe(
      '- [B](recipe:b): about 0.8 mg a serving',
    );
  });

  test('rounds an amount to two significant digits', () => {
    const recipes = [createRecipe('a', 'salad', 100, 3)];

    expect(formatRichestRecipes('calciumMg', recipes, ingredientsById)).toContain('about 330 mg');
  });
});

describe('describeDailyValue', () => {
  test('groups thousands', () => {
    expect(describeDailyValue({ amount: 1300, unit: 'mg' })).toContain('**1,300 mg.**');
  });
});
