import { createCookingSteps } from './cookingSteps';

const RECIPE: Parameters<typeof createCookingSteps>[0] = {
  servings: 2,
  ingredients: [
    { ingredientId: 'banana', amount: 2, unit: 'piece' },
    { ingredientId: 'cashew', amount: 1, unit: 'cup' },
  ],
  advancePreparations: [
    { ingredientId: 'cashew', method: 'soak', instruction: 'Soak.', leadMinutes: 120 },
    { ingredientId: 'banana', method: 'freeze', instruction: 'Freeze.', leadMinutes: 480 },
  ],
  steps: [
    { text: 'Blend.', ingredientIds: ['cashew', 'banana'] },
    { text: 'Serve.', ingredientIds: [] },
  ],
};

test('orders preparations by descending lead time, before the method', () => {
  const texts = createCookingSteps(RECIPE, 2).map(({ text }) => text);
  expect(texts).toEqual(['Freeze.', 'Soak.', 'Blend.', 'Serve.']);
});

test('numbers method steps without counting preparations', () => {
  expect(createCookingSteps(RECIPE, 2)[2]).toMatchObject({ kind: 'method', stepNumber: 1 });
});

test('lists scaled ingredients in the order of the step', () => {
  expect(createCookingSteps(RECIPE, 3)[2]?.ingredients).toEqual([
    { ingredientId: 'cashew', amount: 1.5, unit: 'cup' },
    { ingredientId: 'banana', amount: 3, unit: 'piece' },
  ]);
});

test('gives a preparation the scaled amount of its ingredient', () => {
  expect(createCookingSteps(RECIPE, 1)[0]?.ingredients).toEqual([
    { ingredientId: 'banana', amount: 1, unit: 'piece' },
  ]);
});
