import { DEFAULT_FOOD_PREFERENCES, type FoodPreferences } from '@/domain/food/foodPreferences';

import { formatPreferencesSummary } from './foodPreferences';

test.each<[Partial<FoodPreferences>, string]>([
  [{}, 'All recipes · cooking for 1'],
  [
    { allergens: ['tree_nuts'], equipmentIds: ['blender'], householdSize: 2 },
    'No tree nuts · blender only · cooking for 2',
  ],
  [{ allergens: ['soy', 'sesame', 'celery'] }, '3 allergens left out · cooking for 1'],
  [{ dislikedIngredientIds: ['beet'] }, '1 dislike · cooking for 1'],
  [{ equipmentIds: [] }, 'Hand tools only · cooking for 1'],
  [{ equipmentIds: ['blender', 'food-processor'] }, 'No spiraliser or mandoline · cooking for 1'],
])('summarises %j as "%s"', (changes, expectedSummary) => {
  expect(formatPreferencesSummary({ ...DEFAULT_FOOD_PREFERENCES, ...changes })).toBe(
    expectedSummary,
  );
});
