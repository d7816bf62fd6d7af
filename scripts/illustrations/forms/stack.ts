import { arrangeTopping } from '../arrangements/garnish';
import { arrangeArc, arrangeHeap, createCircularArea } from '../arrangements/patterns';
import type { Dish } from '../dish';
import type { Point } from '../graphics/geometry';
import { createPiece, drawPieces, transformPieces } from '../graphics/pieces';
import { applyCut } from '../ingredients/food';
import { drawPlate } from '../scene/vessels';
import { createCylinderWall } from '../shapes/containers';

const STACK_RADIUS = 148;
const LAYER_HEIGHT = 52;

/** A moulded tower with one layer for each base; its toppings also lie around it. */
export function drawStack(dish: Dish): string {
  const { random, glaze, bases, toppings } = dish;
  const getLayerCenter = (index: number): Point => ({
    x: 0,
    y: (bases.length / 2 - index - 1) * LAYER_HEIGHT + 6,
  });
  const layers = bases.map((food, index) => {
    const center = getLayerCenter(index);
    const { shape } = applyCut(food, 'diced');
    const wallPieces = [40, 14].flatMap((depth) =>
      transformPieces(
        arrangeArc(random, [shape], {
          radius: STACK_RADIUS - 12,
          startAngle: -4,
          sweep: 188,
          spacing: 1.6,
          scale: 1.1,
        }),
        { x: 0, y: center.y + depth },
      ),
    );
    return (
      drawPieces(
        [createPiece(createCylinderWall(food.pureeColor, STACK_RADIUS - 4, LAYER_HEIGHT), center)],
        random,
      ) +
      drawPieces(
        [
          ...wallPieces,
          ...(index === bases.length - 1
            ? arrangeHeap(random, [shape], createCircularArea(STACK_RADIUS, center))
            : []),
        ],
        random,
      )
    );
  });
  const garnish = toppings.filter((food) => !bases.includes(food));
  return (
    drawPlate(random, glaze) +
    drawPieces(
      arrangeTopping(random, [...bases.slice(1, 2), ...garnish], createCircularArea(236), 0.2, 1.1),
      random,
    ) +
    layers.join('') +
    drawPieces(
      arrangeTopping(
        random,
        garnish,
        createCircularArea(92, getLayerCenter(bases.length - 1)),
        0.3,
        1.2,
      ),
      random,
    )
  );
}
