import { arrangeArc, arrangeHeap, createCircularArea } from '../arrangements/patterns';
import { arrangeTopping, getShapes } from '../arrangements/portions';
import type { Dish } from '../dish';
import { drawPieces, getShapeExtent } from '../graphics/pieces';
import { applyCut, filterByRole } from '../ingredients/food';
import { drawPlate } from '../scene/vessels';

const RING_RADII = [178, 108, 42];

export function drawPlatter({ random, glaze, bases, toppings }: Dish): string {
  const shapes = getShapes(
    filterByRole(bases, 'piece', 'leaf').map((food) =>
      food.shape.isShingled || food.role === 'leaf' ? food : applyCut(food, 'sliced'),
    ),
  );
  const slices = shapes.filter(({ isShingled }) => isShingled);
  const bed = arrangeHeap(
    random,
    shapes.filter(({ isShingled }) => !isShingled),
    createCircularArea(232),
    { coverage: slices.length > 0 ? 0.9 : 1.5 },
  );
  const scale = Math.min(1.3, 60 / Math.max(...slices.map(getShapeExtent)));
  const rings = RING_RADII.flatMap((radius) =>
    arrangeArc(random, slices, { radius, startAngle: random.getNumber(0, 360), scale, tilt: 14 }),
  );
  return (
    drawPlate(random, glaze) +
    drawPieces([...bed, ...rings], random) +
    drawPieces(arrangeTopping(random, toppings, createCircularArea(200), 0.3, 1), random)
  );
}
