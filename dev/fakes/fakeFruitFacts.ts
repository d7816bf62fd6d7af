import type { Facts } from '@/domain/food/fruitFacts';
import type { FruitFacts } from '@/services/fruitFacts';

type NutritionTuple = [
  calories: number,
  fat: number,
  sugar: number,
  carbohydrates: number,
  protein: number,
];

function createFacts(name: string, family: string, genus: string, values: NutritionTuple): Facts {
  const [calories, fat, sugar, carbohydrates, protein] = values;
  return { name, family, genus, nutritions: { calories, fat, sugar, carbohydrates, protein } };
}

export const BANANA_FACTS = createFacts('Banana', 'Musaceae', 'Musa', [96, 0.2, 17.2, 22, 1]);
export const MANGO_FACTS = createFacts(
  'Mango',
  'Anacardiaceae',
  'Mangifera',
  [60, 0.4, 13.7, 15, 0.8],
);
/** As the provider returns it, with the strawberry's family, genus and calories. */
export const BLUEBERRY_FACTS = createFacts(
  'Blueberry',
  'Rosaceae',
  'Fragaria',
  [29, 0.4, 5.4, 5.5, 0],
);

const FIXTURES = [
  BANANA_FACTS,
  MANGO_FACTS,
  BLUEBERRY_FACTS,
  createFacts('Apple', 'Rosaceae', 'Malus', [52, 0.2, 10.4, 13.8, 0.3]),
  createFacts('Avocado', 'Lauraceae', 'Persea', [160, 14.7, 0.7, 8.5, 2]),
  createFacts('Grape', 'Vitaceae', 'Vitis', [69, 0.2, 15.5, 18.1, 0.7]),
  createFacts('Lemon', 'Rutaceae', 'Citrus', [29, 0.3, 2.5, 9.3, 1.1]),
  createFacts('Lime', 'Rutaceae', 'Citrus', [30, 0.2, 1.7, 10.5, 0.7]),
  createFacts('Orange', 'Rutaceae', 'Citrus', [47, 0.1, 9.4, 11.8, 0.9]),
  createFacts('Raspberry', 'Rosaceae', 'Rubus', [52, 0.7, 4.4, 11.9, 1.2]),
  createFacts('Strawberry', 'Rosaceae', 'Fragaria', [32, 0.3, 4.9, 7.7, 0.7]),
];

const FAKES_BY_MODE = {
  fixtures: { get: async (key) => FIXTURES.find(({ name }) => name.toLowerCase() === key) ?? null },
  unavailable: { get: async () => null },
  pending: { get: () => new Promise(() => undefined) },
} satisfies Record<string, FruitFacts>;

export function createFakeFruitFacts(mode: keyof typeof FAKES_BY_MODE): FruitFacts {
  return { ...FAKES_BY_MODE[mode] };
}
