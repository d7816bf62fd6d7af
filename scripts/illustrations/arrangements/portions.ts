import { getPolarPoint } from '../graphics/geometry';
import { createPiece, getShapeExtent, type Piece, type Shape } from '../graphics/pieces';
import type { Random } from '../graphics/random';
import { filterByRole, type Food } from '../ingredients/food';
import { createDollop } from '../scene/puree';
import { arrangeFan, arrangeHeap, type Area } from './patterns';

const SMALL_PIECE_RADIUS = 14;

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
      coverage: getShapeExtent(shape) > shape.radius * 1.8 ? 2.2 : 1.55,
    });
  if (area.radius < getShapeExtent(shape) * fittedScale * 1.8)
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

/** Gives each food its own sector of a bowl of `radius`, and leaves `gapCount` sectors empty. */
export function arrangeSectors(
  random: Random,
  foods: readonly Food[],
  radius: number,
  gapCount = 0,
): Piece[] {
  const sectorCount = foods.length + gapCount;
  const startAngle = random.getNumber(0, 360);
  const halfWidth = Math.min(radius * 0.54, (radius * 0.68 * Math.PI) / sectorCount);
  return foods
    .map((food, index) => ({ food, angle: startAngle + (index * 360) / sectorCount }))
    .sort(
      (first, second) =>
        Number(first.food.shape.isShingled ?? false) -
        Number(second.food.shape.isShingled ?? false),
    )
    .flatMap(({ food, angle }) => {
      const area = {
        ...getPolarPoint(radius * 0.61, angle),
        radius: radius * 0.41,
        aspectRatio: halfWidth / (radius * 0.38),
        angle,
      };
      return arrangePortion(random, food, area, 1.2);
    });
}

/** Spreads `foods` over `area` as if tossed. A food with more grams, or listed earlier, covers more. */
export function arrangeTossed(
  random: Random,
  foods: readonly Food[],
  area: Area,
  coverage: number,
  scale = 1,
): Piece[] {
  const shares = filterByRole(foods, 'piece', 'leaf').map(({ shape, grams }, index) => ({
    shape,
    weight: Math.cbrt(grams) * (index === 0 ? 1.4 : 1),
  }));
  const totalWeight = shares.reduce((sum, { weight }) => sum + weight, 0);
  const tossFoods = (selected: typeof shares, maximumCoverage: number): Piece[] =>
    random.shuffleItems(
      selected.flatMap(({ shape, weight }) =>
        arrangeHeap(random, [shape], area, {
          coverage: Math.min(maximumCoverage, (coverage * weight) / totalWeight),
          scale,
        }),
      ),
    );
  // Small pieces go on top, and sparsely, so that they neither vanish nor hide the large ones.
  return [
    ...tossFoods(
      shares.filter(({ shape }) => shape.radius >= SMALL_PIECE_RADIUS),
      coverage,
    ).sort((first, second) => getShapeExtent(second.shape) - getShapeExtent(first.shape)),
    ...tossFoods(
      shares.filter(({ shape }) => shape.radius < SMALL_PIECE_RADIUS),
      coverage * 0.45,
    ),
  ];
}
