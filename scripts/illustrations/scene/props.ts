import { arrangeHeap, createCircularArea } from '../arrangements/patterns';
import { getPolarPoint, type Transform } from '../graphics/geometry';
import {
  createPiece,
  drawPieces,
  getShapeExtent,
  type Piece,
  type Shape,
} from '../graphics/pieces';
import type { Random } from '../graphics/random';
import { applyTransform } from '../graphics/svg';
import { filterByRole, type Food } from '../ingredients/food';
import { drawBowl, type Glaze } from './vessels';

/** A position beside the dish, and the radius that is free around it. */
export interface PropSlot extends Transform {
  radius: number;
}

const MIN_RAMEKIN_GRAMS = 18;
const MAX_RAMEKIN_PIECE_RADIUS = 20;

function arrangeProp(random: Random, shape: Shape, slot: PropSlot): Piece[] {
  const angle = (slot.angle ?? 0) + random.getJitter(12);
  if (shape.radius < 26 && getShapeExtent(shape) < 30) {
    return arrangeHeap(random, [shape], createCircularArea(slot.radius, slot), {
      coverage: 0.5,
      scale: 1.1,
    });
  }
  const scale = Math.min(
    1.3,
    slot.radius / shape.radius,
    (slot.radius * 2.1) / getShapeExtent(shape),
  );
  if (getShapeExtent(shape) > 95 || shape.radius > slot.radius * 0.62)
    return [createPiece(shape, { ...slot, angle, scale })];
  return [-1, 1].map((side) =>
    createPiece(shape, {
      ...getPolarPoint(side * shape.radius * scale * 0.8, angle + 70, slot),
      angle: angle + side * 24,
      scale: scale * (1 - side * 0.08),
    }),
  );
}

export function drawRamekin(random: Random, shape: Shape, glaze: Glaze, radius: number): string {
  const contents = arrangeHeap(random, [shape], createCircularArea(radius * 0.76), {
    coverage: shape.radius < 12 ? 2.2 : 1.5,
    scale: Math.min(1, 34 / getShapeExtent(shape)),
  });
  return drawBowl(random, { ...glaze, decoration: 'plain' }, radius) + drawPieces(contents, random);
}

/** Whole ingredients beside the dish, one to a slot; one without a prop shape comes in a ramekin. */
export function drawProps(
  random: Random,
  foods: readonly Food[],
  slots: readonly PropSlot[],
  glaze: Glaze,
): string {
  const ramekinFood = filterByRole(foods, 'sprinkle', 'piece').find(
    ({ prop, grams, defaultShape }) =>
      !prop && grams >= MIN_RAMEKIN_GRAMS && defaultShape.radius < MAX_RAMEKIN_PIECE_RADIUS,
  );
  const candidates = foods.filter((food) => food.prop ?? food === ramekinFood);
  return slots
    .map((slot, index) => {
      const food =
        candidates[index] ??
        candidates.find(({ prop }) => prop && prop.radius < 56 && getShapeExtent(prop) < 95);
      if (!food) return '';
      if (food.prop) return drawPieces(arrangeProp(random, food.prop, slot), random);
      return applyTransform(
        drawRamekin(random, food.defaultShape, glaze, Math.min(slot.radius, 68)),
        {
          x: slot.x,
          y: slot.y,
        },
      );
    })
    .join('');
}
