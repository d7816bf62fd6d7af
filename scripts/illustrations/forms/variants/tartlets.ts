import { arrangeArc, createCircularArea, getRingPoints } from '../../arrangements/patterns';
import { arrangeTossed, getShapes } from '../../arrangements/portions';
import { createDough, type Dish } from '../../dish';
import { darkenColor } from '../../graphics/color';
import { ORIGIN } from '../../graphics/geometry';
import { createPiece, drawPieces, transformPieces, type Shape } from '../../graphics/pieces';
import { createDollop } from '../../scene/puree';
import { drawPlate } from '../../scene/vessels';
import { drawCrust } from '../../shapes/dough';

const CRUST_RADIUS = 104;

export function drawTartlets(dish: Dish): string {
  const { random, glaze, bases, toppings, pureeColor } = dish;
  const centers = getRingPoints(4, 148, -60);
  const crust: Shape = {
    radius: 1,
    extent: CRUST_RADIUS,
    material: 'dough',
    draw: () => drawCrust(random, createDough(bases), CRUST_RADIUS),
  };
  const fruit = getShapes(toppings.slice(0, 1));
  const layers = [
    [createPiece(crust, ORIGIN)],
    [createPiece(createDollop(darkenColor(pureeColor, 0.25), 78), ORIGIN)],
    [
      ...arrangeArc(random, fruit, { radius: 50, spacing: 2 }),
      ...fruit.map((shape) => createPiece(shape, { ...ORIGIN, scale: 1.15 })),
    ],
    arrangeTossed(random, toppings.slice(1), createCircularArea(70), 0.2, 0.8),
  ];
  return (
    drawPlate(random, glaze) +
    layers
      .map((pieces) =>
        drawPieces(
          centers.flatMap((center) => transformPieces(pieces, center)),
          random,
        ),
      )
      .join('')
  );
}
