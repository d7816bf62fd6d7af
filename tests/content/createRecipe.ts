import type { Recipe } from '@/domain/recipe/recipe';

export function createRecipe(overrides: Partial<Recipe> = {}): Recipe {
  return {
    id: 'sliced-banana',
    title: 'Sliced banana',
    description: 'A banana in slices.',
    category: 'snack',
    slots: ['snack'],
    prepMinutes: 5,
    servings: 1,
    equipmentIds: ['knife'],
    tags: ['sweet'],
    ingredients: [{ ingredientId: 'banana', amount: 1, unit: 'piece' }],
    advancePreparations: [],
    steps: [{ text: 'Slice the banana.', ingredientIds: ['banana'] }],
    storageNote: 'Eat at once.',
    illustration: { form: 'rounds', baseIngredientIds: ['banana'], toppingIngredientIds: [] },
    ...overrides,
  };
}
