import { RECIPE_EQUIPMENT_IDS } from '@/domain/recipe/recipe';

import { equipmentItems } from './equipment';

const equipmentIds = equipmentItems.map((item) => item.id);

describe('equipmentItems', () => {
  test('has at least 16 items', () => {
    expect(equipmentItems.length).toBeGreaterThanOrEqual(16);
  });

  test('has unique ids', () => {
    expect(equipmentIds).toEqual([...new Set(equipmentIds)]);
  });

  test.each(RECIPE_EQUIPMENT_IDS)('includes the recipe equipment %s', (equipmentId) => {
    expect(equipmentIds).toContain(equipmentId);
  });

  test.each(equipmentItems)('gives $id a name, a purpose and a category', (item) => {
    expect(item).toMatchObject({
      name: expect.stringMatching(/\w/),
      purpose: expect.stringMatching(/\w.*\.$/),
      category: expect.stringMatching(/\w/),
    });
  });

  test.each(['knife', 'blender', 'vitamin-b12', 'iodised-salt'])('marks %s essential', (id) => {
    expect(equipmentItems).toContainEqual(expect.objectContaining({ id, isEssential: true }));
  });

  test.each(['juicer', 'food-processor', 'spiraliser', 'mandoline'])('marks %s optional', (id) => {
    expect(equipmentItems).toContainEqual(expect.objectContaining({ id, isEssential: false }));
  });
});
