import { getPolarPoint, ORIGIN } from '../graphics/geometry';
import { transformPieces, type Piece } from '../graphics/pieces';
import type { Random } from '../graphics/random';
import { filterByRole, type Food } from '../ingredients/food';
import { arrangeDrizzles, arrangeGarnish } from './garnish';
import { arrangeArc, createCircularArea, type Area } from './patterns';
import { arrangePortion, arrangeTossed } from './portions';

/** Places `toppings` on a disc of purée of `radius`, leaving part of the purée visible. */
export type ToppingLayout = (random: Random, toppings: readonly Food[], radius: number) => Piece[];

const TOPPING_SCALE = 1.22;
const MIN_PORTION_GRAMS = 8;

function rotateRandomly(random: Random, pieces: Piece[]): Piece[] {
  return transformPieces(pieces, { ...ORIGIN, angle: random.getNumber(0, 360) });
}

/** The toppings that are plentiful enough for a pile of their own. */
function getPortions(toppings: readonly Food[]): Food[] {
  return filterByRole(toppings, 'piece', 'leaf', 'sprinkle').filter(
    ({ role, grams }) => role !== 'sprinkle' || grams >= MIN_PORTION_GRAMS,
  );
}

/** Seeds stand in for pieces when the toppings have none. */
function getBulkFoods(toppings: readonly Food[]): Food[] {
  const pieces = filterByRole(toppings, 'piece', 'leaf');
  return pieces.length > 0
    ? pieces
    : getPortions(toppings).map((food) => ({ ...food, role: 'piece' }));
}

/** Fine toppings spread over `spreadArea`, and herbs gathered on `herbArea`. */
function arrangeFinish(
  random: Random,
  toppings: readonly Food[],
  spreadArea: Area,
  herbArea: Area,
): Piece[] {
  return [
    ...arrangeGarnish(random, filterByRole(toppings, 'sprinkle', 'dusting'), spreadArea, 1.1),
    ...arrangeGarnish(random, filterByRole(toppings, 'herb'), herbArea, 1.4),
  ];
}

/** A tumble of toppings that follows one side of the rim. */
export const arrangeCrescent: ToppingLayout = (random, toppings, radius) => {
  const foods = getBulkFoods(toppings);
  const fanned = foods.find(({ shape }) => shape.isShingled);
  const loose = foods.filter((food) => food !== fanned);
  const areas = [-58, 58, 0].map((angle) => ({
    ...getPolarPoint(radius * (fanned ? 0.42 : 0.56), angle),
    radius: radius * (angle ? 0.26 : 0.36) * (fanned ? 0.8 : 1),
    aspectRatio: 1.35,
    angle,
  }));
  return rotateRandomly(random, [
    ...arrangeDrizzles(toppings, createCircularArea(radius * 0.78), 'spiral'),
    ...(fanned
      ? arrangeArc(random, [fanned.shape], {
          radius: radius * 0.68,
          startAngle: -84,
          sweep: 168,
          tilt: 18,
          scale: TOPPING_SCALE,
        })
      : []),
    ...areas.flatMap((area) => arrangeTossed(random, loose, area, 1.05, TOPPING_SCALE)),
    ...arrangeFinish(
      random,
      toppings,
      { x: radius * 0.2, y: 0, radius: radius * 0.42, aspectRatio: 1.7 },
      createCircularArea(56, { x: radius * 0.32, y: 0 }),
    ),
  ]);
};

export const arrangeMound: ToppingLayout = (random, toppings, radius) =>
  rotateRandomly(random, [
    ...arrangeDrizzles(toppings, createCircularArea(radius * 0.82), 'spiral'),
    ...arrangeTossed(
      random,
      getBulkFoods(toppings),
      createCircularArea(radius * 0.55),
      1.15,
      TOPPING_SCALE,
    ),
    ...arrangeFinish(random, toppings, createCircularArea(radius * 0.78), createCircularArea(56)),
  ]);

/** One band of toppings across the middle. */
export const arrangeBand: ToppingLayout = (random, toppings, radius) => {
  const band = { x: radius * 0.16, y: 0, radius: radius * 0.42, aspectRatio: 2.1 };
  return rotateRandomly(random, [
    ...arrangeDrizzles(toppings, createCircularArea(radius * 0.8), 'spiral'),
    ...arrangeTossed(random, getBulkFoods(toppings), band, 1.05, TOPPING_SCALE),
    ...arrangeFinish(
      random,
      toppings,
      { ...band, x: 0, radius: radius * 0.55, aspectRatio: 1.5 },
      band,
    ),
  ]);
};

/** One parallel row for each topping. */
export const arrangeRows: ToppingLayout = (random, toppings, radius) => {
  const portions = getPortions(toppings);
  const pieces = filterByRole(portions, 'piece', 'leaf');
  const ordered = [
    ...pieces.slice(0, 1),
    ...filterByRole(portions, 'sprinkle'),
    ...pieces.slice(1),
  ];
  const foods = (ordered.length < 3 ? [...ordered, ...ordered.slice(0, 1)] : ordered).slice(0, 5);
  let edge = radius * (foods.length > 3 ? 0.88 : 0.8);
  const rows = foods.flatMap((food) => {
    const halfWidth = radius * (food.shape.radius < 14 ? 0.13 : 0.21);
    const x = edge - halfWidth;
    edge -= halfWidth * 1.9;
    const halfLength = Math.sqrt(radius ** 2 - x ** 2) * 0.95;
    return arrangePortion(
      random,
      food,
      { x, y: 0, radius: halfWidth, aspectRatio: halfLength / halfWidth },
      TOPPING_SCALE,
    );
  });
  const finish = toppings.filter((food) => !foods.includes(food));
  return rotateRandomly(random, [
    ...arrangeDrizzles(toppings, createCircularArea(radius * 0.8)),
    ...arrangeFinish(
      random,
      filterByRole(finish, 'sprinkle', 'dusting'),
      createCircularArea(radius * 0.86),
      createCircularArea(56),
    ),
    ...rows,
    ...arrangeGarnish(random, filterByRole(finish, 'herb'), createCircularArea(56), 1.4),
  ]);
};

/** A separate pile of each topping, side by side along the rim. */
export const arrangeClusters: ToppingLayout = (random, toppings, radius) => {
  const foods = getPortions(toppings).slice(0, 5);
  if (foods.length < 3) return arrangeCrescent(random, toppings, radius);

  const clusters = foods.flatMap((food, index) => {
    const angle = index * (foods.length > 3 ? 70 : 80);
    const area = {
      ...getPolarPoint(radius * 0.56, angle),
      radius: radius * (food.shape.radius < 14 ? 0.28 : 0.37),
      aspectRatio: 1.25,
      angle,
    };
    return arrangePortion(random, food, area, TOPPING_SCALE);
  });
  return rotateRandomly(random, [
    ...arrangeDrizzles(toppings, createCircularArea(radius * 0.8)),
    ...arrangeFinish(
      random,
      filterByRole(toppings, 'sprinkle', 'dusting'),
      createCircularArea(radius * 0.8),
      createCircularArea(56),
    ),
    ...clusters,
    ...arrangeGarnish(random, filterByRole(toppings, 'herb'), createCircularArea(56), 1.4),
  ]);
};
