import { arrangeTopping } from '../arrangements/garnish';
import { arrangeArc, createCircularArea } from '../arrangements/patterns';
import type { Dish } from '../dish';
import { getPolarPoint } from '../graphics/geometry';
import { drawPieces, getShapeExtent, type Shape } from '../graphics/pieces';
import { applyTransform } from '../graphics/svg';
import { filterByRole, type Food } from '../ingredients/food';
import { drawPuree } from '../scene/puree';
import { drawBowl, drawPlate, drawWallShadow } from '../scene/vessels';

const BOWL_RADIUS = 168;
const DIP_RADIUS = 144;
const MIN_CRUDITE_GRAMS = 45;

function getCruditeShape({ shape, cutShapes, defaultShape, role }: Food): Shape {
  if (role === 'leaf') return defaultShape;
  if (shape.isShingled) return shape;
  return cutShapes.baton ?? shape;
}

export function drawDip({ random, glaze, pureeColor, toppings, layoutIndex }: Dish): string {
  const crudites = filterByRole(toppings, 'piece', 'leaf').filter(
    (food) => food.grams >= MIN_CRUDITE_GRAMS && getCruditeShape(food).radius > 14,
  );
  const garnish = toppings.filter((food) => !crudites.includes(food));
  const bowlAngle = layoutIndex % 2 ? -130 : -50;
  const sweep = 250 / crudites.length;
  const fans = [196, 140].flatMap((radius) =>
    crudites.flatMap((food, index) => {
      const shape = getCruditeShape(food);
      const scale = Math.min(1.5, 68 / getShapeExtent(shape));
      return arrangeArc(random, [shape], {
        radius: radius - (getShapeExtent(shape) > 44 ? 8 : 0),
        startAngle: bowlAngle + 55 + index * sweep,
        sweep: sweep - 4,
        scale,
        spacing: 1.35,
        tilt: radius > 150 ? 8 : -10,
      });
    }),
  );
  const bowl =
    drawBowl(random, { ...glaze, decoration: 'plain' }, BOWL_RADIUS) +
    drawPuree(random, pureeColor, DIP_RADIUS, 'thick') +
    drawWallShadow(DIP_RADIUS) +
    drawPieces(arrangeTopping(random, garnish, createCircularArea(96), 0.4, 1.15), random);
  return (
    drawPlate(random, glaze) +
    drawPieces(fans, random) +
    applyTransform(bowl, getPolarPoint(88, bowlAngle))
  );
}
