import type { Dish } from '../dish';
import type { Transform } from '../graphics/geometry';
import { createPiece, type Piece } from '../graphics/pieces';
import { createRandom } from '../graphics/random';
import { getAppearance } from '../ingredients';
import { createFood, getPureeColor } from '../ingredients/food';
import { GLAZES } from '../sceneStyles';

const SAMPLE_GRAMS = 100;

/** A dish that belongs to no recipe. A topping is an ingredient id, then optionally a space and a cut. */
export function createSampleDish(
  baseIds: string[],
  toppings: string[],
  overrides: Partial<Dish> = {},
): Dish {
  const bases = baseIds.map((id) => createFood(id, SAMPLE_GRAMS));
  return {
    random: createRandom(toppings.join()),
    title: '',
    bases,
    toppings: toppings.map((topping) => {
      const [id = '', cut] = topping.split(' ');
      return createFood(id, SAMPLE_GRAMS, cut);
    }),
    extras: [],
    pureeColor: getPureeColor(bases),
    glaze: GLAZES.cream,
    accentColor: '#8A4DE8',
    layoutIndex: 0,
    ...overrides,
  };
}

/** The uncut form of an ingredient. */
export function createPropPiece(ingredientId: string, transform: Transform): Piece {
  const { prop, defaultShape } = getAppearance(ingredientId);
  return createPiece(prop ?? defaultShape, transform);
}
