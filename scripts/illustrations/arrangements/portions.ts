import { getPolarPoint, getRandomPoint, mapRange, ORIGIN } from '../graphics/geometry';
import { createPiece, getShapeExtent, type Piece, type Shape } from '../graphics/pieces';
import { getCyclicItem, type Random } from '../graphics/random';
import { filterByRole, type Food } from '../ingredients/food';
import { createDollop, createDrizzle, type DrizzlePattern } from '../scene/puree';
import { arrangeArc, arrangeFan, arrangeHeap, createCircularArea, type Area } from './patterns';

export function getShapes(foods: readonly Food[]): Shape[] {
  return foods.map(({ shape }) => shape);
}

/** Fills `area` with one food, in the way that suits its shape. */
export function arrangePortion(random: Random, food: Food, area: Area, scale = 1): Piece[] {
  const { shape } = food;
  if (food.role === 'liquid')
    return [createPiece(createDollop(food.pureeColor, area.radius * 0.8, area.aspectRatio), area)];
  const fittedScale = Math.min(scale, (area.radius * 1.25) / getShapeExtent(shape));
  if (!shape.isShingled)
    return arrangeHeap(random, [shape], area, {
      scale: fittedScale,
      coverage: shape.radius < 14 ? 1.7 : 1.45,
    });
  if (area.radius < getShapeExtent(shape) * fittedScale * 1.6)
    return arrangeFan(random, shape, area, fittedScale);
  return [-1, 1].flatMap((side) => {
    const center = getPolarPoint(
      side * Math.min(area.radius * 0.42, getShapeExtent(shape) * 0.8),
      area.angle ?? 0,
      area,
    );
    return arrangeFan(random, shape, { ...area, ...center }, fittedScale);
  });
}

/** Gives each food its own sector of a bowl of `radius`, around an open centre. */
export function arrangeSectors(random: Random, foods: readonly Food[], radius: number): Piece[] {
  const sectorCount = foods.length < 4 ? foods.length * 2 : foods.length;
  const startAngle = random.getNumber(0, 360);
  const sectors = mapRange(sectorCount, (index) => {
    const angle = startAngle + (index * 360) / sectorCount;
    const halfWidth = Math.min(radius * 0.6, (radius * 0.66 * Math.PI) / sectorCount);
    const area = {
      ...getPolarPoint(radius * 0.61, angle),
      radius: radius * 0.41,
      aspectRatio: halfWidth / (radius * 0.38),
      angle,
    };
    return { food: getCyclicItem(foods, index), area };
  });
  return sectors
    .sort(
      (first, second) =>
        Number(first.food.shape.isShingled ?? false) -
        Number(second.food.shape.isShingled ?? false),
    )
    .flatMap(({ food, area }) => arrangePortion(random, food, area, 1.08));
}

/** A full bed of `foods`, with whole leaves pointing outwards around its edge. */
export function arrangeBed(random: Random, foods: readonly Food[], radius: number): Piece[] {
  const shapes = getShapes(foods);
  const leaves = shapes.filter(({ material }) => material === 'leaf');
  const edge = random.shuffleItems(
    arrangeArc(random, leaves, { radius: radius - 58, spacing: 1.25, tilt: 24 }),
  );
  return [
    ...edge,
    ...arrangeHeap(random, shapes, createCircularArea(leaves.length > 0 ? radius - 26 : radius), {
      coverage: 1.6,
    }),
  ];
}

/** Spreads `foods` over `area` as if tossed; earlier foods are more prominent. */
export function arrangeTossed(
  random: Random,
  foods: readonly Food[],
  area: Area,
  coverage: number,
  scale = 1,
): Piece[] {
  const shapes = getShapes(filterByRole(foods, 'piece', 'leaf'));
  const largeShapes = shapes.filter(({ radius }) => radius >= 14);
  const smallShapes = shapes.filter(({ radius }) => radius < 14);
  const share = coverage / (largeShapes.length + smallShapes.length * 0.55);
  return [
    ...arrangeHeap(random, largeShapes, area, { coverage: share * largeShapes.length, scale }),
    ...arrangeHeap(random, smallShapes, area, {
      coverage: Math.min(share * 0.55, 0.3) * smallShapes.length,
      scale,
    }),
  ];
}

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
  const flecks = isChopped ? arrangeHeap(random, [herb.shape], area, { coverage: 0.05 }) : [];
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
      coverage: isChopped ? 0.05 : 0.085,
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
      arrangeHeap(random, [shape], area, { coverage: 0.16 * density }),
    ),
    ...filterByRole(foods, 'sprinkle').flatMap(({ shape }) =>
      arrangeHeap(random, [shape], area, {
        coverage: Math.min(0.06, shape.radius * 0.0075) * density,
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
