import type { Ingredient } from '@/domain/food/ingredient';

export const UNITS = ['piece', 'pinch', 'tsp', 'tbsp', 'cup', 'g'] as const;
export type Unit = (typeof UNITS)[number];
export type UnitFamily = 'count' | 'volume' | 'weight';

/** `size` is in the family's base unit: pieces, teaspoons or grams. */
const UNIT_DEFINITIONS: Record<Unit, { family: UnitFamily; size: number }> = {
  piece: { family: 'count', size: 1 },
  pinch: { family: 'volume', size: 1 / 16 },
  tsp: { family: 'volume', size: 1 },
  tbsp: { family: 'volume', size: 3 },
  cup: { family: 'volume', size: 48 },
  g: { family: 'weight', size: 1 },
};

export function getUnitFamily(unit: Unit): UnitFamily {
  return UNIT_DEFINITIONS[unit].family;
}

export function convertAmount(amount: number, fromUnit: Unit, toUnit: Unit): number {
  if (getUnitFamily(fromUnit) !== getUnitFamily(toUnit)) {
    throw new Error(`fromUnit "${fromUnit}" and toUnit "${toUnit}" must be in one unit family`);
  }
  return (amount * UNIT_DEFINITIONS[fromUnit].size) / UNIT_DEFINITIONS[toUnit].size;
}

export function getIngredientGrams(
  ingredient: Pick<Ingredient, 'id' | 'gramsPerUnit'>,
  amount: number,
  unit: Unit,
): number {
  const unitGrams = ingredient.gramsPerUnit[unit];
  if (unitGrams === undefined) {
    throw new Error(`Ingredient "${ingredient.id}" has no gramsPerUnit for unit "${unit}"`);
  }
  return amount * unitGrams;
}
