import { getPolarPoint, getRandomPoint, ORIGIN } from '../graphics/geometry';
import { createPiece, type Piece } from '../graphics/pieces';
import type { Random } from '../graphics/random';
import { filterByRole, type Food } from '../ingredients/food';
import { GLASS_MOUTH, GLASS_RADIUS } from '../scene/glass';
import { createDrizzle, type DrizzlePattern } from '../scene/puree';
import { arrangeHeap, type Area } from './patterns';
import { arrangeTossed } from './portions';

export function arrangeDrizzles(
  foods: readonly Food[],
  area: Area,
  pattern: DrizzlePattern = 'zigzag',
): Piece[] {
  return filterByRole(foods, 'liquid').map(({ id, pureeColor }, index) =>
    createPiece(createDrizzle(pureeColor, area.radius, id.endsWith('-oil') ? 'drops' : pattern), {
      ...area,
      angle: 30 + index * 70,
    }),
  );
}

function arrangeHerb(random: Random, herb: Food, area: Area, scale: number): Piece[] {
  const isChopped = herb.shape !== herb.defaultShape;
  const flecks = isChopped ? arrangeHeap(random, [herb.shape], area, { coverage: 0.035 }) : [];
  const halfLength = area.radius * (area.aspectRatio ?? 1);
  if (halfLength < 100) {
    const shape = area.radius > 50 ? (herb.prop ?? herb.defaultShape) : herb.defaultShape;
    return [
      ...flecks,
      createPiece(shape, {
        ...getRandomPoint(random, area.radius * 0.4, area),
        angle: random.getJitter(180),
        scale: scale * 0.9,
      }),
    ];
  }
  return [
    ...flecks,
    ...arrangeHeap(random, [herb.defaultShape], area, {
      coverage: isChopped ? 0.055 : 0.1,
      scale,
    }),
  ];
}

/** The finishing layer: ground spices, then seeds, then herbs. */
export function arrangeGarnish(
  random: Random,
  foods: readonly Food[],
  area: Area = { ...ORIGIN, radius: 190 },
  scale = 1,
): Piece[] {
  const density = Math.min(
    2.6,
    Math.max(1, 190 / (area.radius * Math.sqrt(area.aspectRatio ?? 1))),
  );
  return [
    ...filterByRole(foods, 'dusting').flatMap(({ shape }) =>
      arrangeHeap(random, [shape], area, { coverage: 0.13 * density }),
    ),
    ...filterByRole(foods, 'sprinkle').flatMap(({ shape }) =>
      arrangeHeap(random, [shape], area, {
        coverage: Math.min(0.06, shape.radius * 0.006) * density,
        scale,
      }),
    ),
    ...filterByRole(foods, 'herb').flatMap((herb) => arrangeHerb(random, herb, area, scale)),
  ];
}

/** Every topping on one small area, such as the top of a cracker or a stuffed pepper. */
export function arrangeTopping(
  random: Random,
  foods: readonly Food[],
  area: Area,
  coverage = 0.7,
  scale = 0.8,
): Piece[] {
  return [
    ...arrangeTossed(random, foods, area, coverage, scale),
    ...arrangeDrizzles(foods, area),
    ...arrangeGarnish(random, foods, area, scale),
  ];
}

/** Lemon or lime for squeezing: two wedges on the rim of a plate, or a wheel on the rim of a glass. */
export function arrangeCitrus(foods: readonly Food[], isGlass: boolean, side: number): Piece[] {
  const [citrus] = filterByRole(foods, 'wedge');
  if (!citrus) return [];
  if (isGlass)
    return [
      createPiece(citrus.prop ?? citrus.shape, {
        ...getPolarPoint(GLASS_RADIUS - 22, 90 + side * 58, GLASS_MOUTH),
        scale: 1.3,
      }),
    ];
  return [46, 30].map((offset) =>
    createPiece(citrus.shape, {
      ...getPolarPoint(205, 90 + side * offset),
      angle: 90 + side * (offset + 50),
      scale: 1.15,
    }),
  );
}
