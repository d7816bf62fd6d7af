import { arrangeTopping } from '../arrangements/garnish';
import { arrangeArc, createCircularArea } from '../arrangements/patterns';
import { getShapes } from '../arrangements/portions';
import type { Dish } from '../dish';
import { drawPieces, getShapeExtent } from '../graphics/pieces';
import { applyCut } from '../ingredients/food';
import { drawPlate } from '../scene/vessels';

const RING_RADII = [178, 104, 36];
const SLICE_EXTENT = 62;

export function drawPlatter({ random, glaze, bases, toppings }: Dish): string {
  const slices = getShapes(bases.map((food) => applyCut(food, 'sliced')));
  const scale = SLICE_EXTENT / Math.max(...slices.map(getShapeExtent));
  const rings = RING_RADII.flatMap((radius) =>
    arrangeArc(random, slices, {
      radius,
      startAngle: random.getNumber(0, 360),
      scale,
      spacing: 1.35,
      tilt: 14,
    }),
  );
  return (
    drawPlate(random, glaze) +
    drawPieces(rings, random) +
    drawPieces(
      arrangeTopping(random, toppings, createCircularArea(185), 0.2 + 0.06 * toppings.length, 1.25),
      random,
    )
  );
}
