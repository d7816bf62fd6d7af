import { getPolarPoint, ORIGIN } from '../graphics/geometry';
import { transformPieces, type Piece } from '../graphics/pieces';
import type { Random } from '../graphics/random';
import { filterByRole, type Food } from '../ingredients/food';
import { arrangeArc, arrangeHeap, createCircularArea, type Area } from './patterns';
import { arrangeDrizzles, arrangeGarnish, arrangePortion, arrangeTossed } from './portions';

/** Places `toppings` on a disc of purée of `radius`, leaving part of the purée visible. */
export type ToppingLayout = (random: Random, toppings: readonly Food[], radius: number) => Piece[];

function rotateRandomly(random: Random, pieces: Piece[]): Piece[] {
  return transformPieces(pieces, { ...ORIGIN, angle: random.getNumber(0, 360) });
}

function getCrescentAreas(radius: number): Area[] {
  return [-46, 46, 0].map((angle) => ({
    ...getPolarPoint(radius * 0.56, angle),
    radius: radius * (angle ? 0.25 : 0.33),
    aspectRatio: 1.35,
    angle,
  }));
}

/** A tumble of toppings that follows one side of the rim. */
export const arrangeCrescent: ToppingLayout = (random, toppings, radius) => {
  const fanned = filterByRole(toppings, 'piece').find(({ shape }) => shape.isShingled);
  const loose = toppings.filter((food) => food !== fanned);
  const areas = getCrescentAreas(fanned ? radius * 0.84 : radius);
  return rotateRandomly(random, [
    ...arrangeDrizzles(toppings, createCircularArea(radius * 0.78), 'spiral'),
    ...(fanned
      ? arrangeArc(random, [fanned.shape], {
          radius: radius * 0.68,
          startAngle: -72,
          sweep: 144,
          tilt: 18,
        })
      : []),
    ...areas.flatMap((area) => arrangeTossed(random, loose, area, fanned ? 0.7 : 1)),
    ...areas.flatMap((area) => arrangeGarnish(random, toppings, area)),
  ]);
};

export const arrangeMound: ToppingLayout = (random, toppings, radius) => {
  const [first, ...others] = filterByRole(toppings, 'piece', 'leaf');
  const center = createCircularArea(radius * 0.42);
  return rotateRandomly(random, [
    ...arrangeDrizzles(toppings, createCircularArea(radius * 0.82), 'spiral'),
    ...(first ? arrangePortion(random, first, center) : []),
    ...arrangeTossed(random, others, createCircularArea(radius * 0.52), 0.42),
    ...arrangeGarnish(
      random,
      filterByRole(toppings, 'sprinkle', 'dusting'),
      createCircularArea(radius * 0.72),
    ),
    ...arrangeGarnish(random, toppings, createCircularArea(radius * 0.34), 1.15),
  ]);
};

/** One band of toppings across the middle. */
export const arrangeBand: ToppingLayout = (random, toppings, radius) => {
  const band = { x: radius * 0.14, y: 0, radius: radius * 0.32, aspectRatio: 2.7 };
  return rotateRandomly(random, [
    ...arrangeDrizzles(toppings, createCircularArea(radius * 0.8), 'spiral'),
    ...arrangeTossed(random, toppings, band, 1.05),
    ...arrangeGarnish(random, toppings, { ...band, radius: radius * 0.42, aspectRatio: 2 }, 1.1),
  ]);
};

/** One parallel row for each topping. */
export const arrangeRows: ToppingLayout = (random, toppings, radius) => {
  const pieces = filterByRole(toppings, 'piece', 'leaf');
  const sprinkles = filterByRole(toppings, 'sprinkle');
  const foods = [
    ...pieces.slice(0, 1),
    ...sprinkles.slice(0, 1),
    ...pieces.slice(1),
    ...sprinkles.slice(1),
  ].slice(0, 5);
  let edge = radius * (foods.length > 3 ? 0.86 : 0.74);
  const rows = foods.flatMap((food) => {
    const halfWidth = radius * (food.role === 'sprinkle' ? 0.115 : 0.19);
    const x = edge - halfWidth;
    edge -= halfWidth * 1.9;
    const halfLength = Math.sqrt(radius ** 2 - x ** 2) * 0.93;
    return arrangePortion(random, food, {
      x,
      y: 0,
      radius: halfWidth,
      aspectRatio: halfLength / halfWidth,
    });
  });
  const finish = toppings.filter((food) => !foods.includes(food));
  return rotateRandomly(random, [
    ...arrangeDrizzles(toppings, createCircularArea(radius * 0.8)),
    ...rows,
    ...arrangeGarnish(random, finish, createCircularArea(radius * 0.36)),
  ]);
};

/** A ring of the first topping around a cluster of the others. */
export const arrangeWreath: ToppingLayout = (random, toppings, radius) => {
  const [first, ...others] = filterByRole(toppings, 'piece', 'leaf');
  const ring =
    first && first.shape.radius >= 14
      ? arrangeArc(random, [first.shape], { radius: radius * 0.72, sweep: 290, tilt: 40 })
      : [0, 60, 120, 180, 240].flatMap((angle) =>
          arrangeHeap(random, first ? [first.shape] : [], {
            ...getPolarPoint(radius * 0.7, angle),
            radius: radius * 0.16,
            aspectRatio: 2.4,
            angle,
          }),
        );
  return rotateRandomly(random, [
    ...arrangeDrizzles(toppings, createCircularArea(radius * 0.6), 'spiral'),
    ...ring,
    ...arrangeTossed(random, others, createCircularArea(radius * 0.3), 1.2),
    ...arrangeGarnish(
      random,
      filterByRole(toppings, 'sprinkle', 'dusting'),
      createCircularArea(radius * 0.8),
    ),
    ...arrangeGarnish(random, toppings, createCircularArea(radius * 0.28)),
  ]);
};

/** A separate pile of each topping, side by side along the rim. */
export const arrangeClusters: ToppingLayout = (random, toppings, radius) => {
  const foods = filterByRole(toppings, 'piece', 'leaf', 'sprinkle');
  const clusters = foods.slice(0, 5).flatMap((food, index) => {
    const angle = index * 66;
    const area = {
      ...getPolarPoint(radius * 0.58, angle),
      radius: radius * (food.role === 'sprinkle' ? 0.24 : 0.33),
      aspectRatio: 1.3,
      angle,
    };
    return arrangePortion(random, food, area);
  });
  return rotateRandomly(random, [
    ...arrangeDrizzles(toppings, createCircularArea(radius * 0.8)),
    ...clusters,
    ...arrangeGarnish(random, toppings, createCircularArea(radius * 0.38)),
  ]);
};
