import { createSphere } from '../shapes/berries';
import { createSeed } from '../shapes/nuts';
import { defineNut, defineUncut, type Appearance } from './appearance';

interface Variety {
  ingredientId: string;
  preparationPattern: RegExp;
  overrides: Partial<Appearance>;
}

const GREEN_GRAPE = createSphere('#B2D04E', 19, 1.22);

/** Ingredients whose colour depends on the `preparation` text. */
const VARIETIES: Variety[] = [
  {
    ingredientId: 'grape',
    preparationPattern: /green/,
    overrides: defineUncut('piece', '#C4DA78', 0.7, GREEN_GRAPE, GREEN_GRAPE),
  },
  {
    ingredientId: 'cucumber',
    preparationPattern: /peeled/,
    overrides: { pureeColor: '#E4EFC8', tintStrength: 0.4 },
  },
  { ingredientId: 'zucchini', preparationPattern: /peeled/, overrides: { pureeColor: '#F1EDC8' } },
  {
    ingredientId: 'almond',
    preparationPattern: /blanched/,
    overrides: defineNut({ flesh: '#FAF2DC', skin: '#EAD8B0' }, createSeed(['#F6EACA'], 48, 26)),
  },
];

export function getVarietyOverrides(ingredientId: string, preparation = ''): Partial<Appearance> {
  return (
    VARIETIES.find(
      (variety) =>
        variety.ingredientId === ingredientId && variety.preparationPattern.test(preparation),
    )?.overrides ?? {}
  );
}
