import { arrangeGarnish } from '../../arrangements/garnish';
import { arrangeHeap, createCircularArea } from '../../arrangements/patterns';
import { getShapes } from '../../arrangements/portions';
import { getContainerFood, type Dish } from '../../dish';
import { darkenColor, lightenColor } from '../../graphics/color';
import { mapRange, ORIGIN, type Transform } from '../../graphics/geometry';
import { createPiece, drawPieces, transformPieces, type Shape } from '../../graphics/pieces';
import { getCyclicItem } from '../../graphics/random';
import { fillPath } from '../../graphics/svg';
import { applyCut, filterByRole } from '../../ingredients/food';
import { drawBoard } from '../../scene/vessels';
import { createCylinderGradient } from '../../shapes/shading';

const PLACEMENTS: Transform[] = [
  { x: -158, y: 10, angle: -6 },
  { x: 158, y: 10, angle: 6 },
  { x: 0, y: -10, angle: 180 },
];

function createConePart(markup: string): Shape {
  return { radius: 1, extent: 230, material: 'chunk', draw: () => markup };
}

/** Hand rolls of the first base, with strips of the toppings fanning out of them. */
export function drawCones(dish: Dish): string {
  const { random, toppings } = dish;
  const { skin } = getContainerFood(dish);
  const back = createConePart(
    fillPath('M0 225L-88-80Q-50-170 40-186Q84-140 88-80Z', darkenColor(skin, 0.2)),
  );
  const front = createConePart(
    fillPath('M0 225L88-80Q30-30-56 10Z', createCylinderGradient(skin)) +
      fillPath('M0 225L-88-80Q-20-60 52 44Z', createCylinderGradient(lightenColor(skin, 0.07))),
  );
  const strips = getShapes(filterByRole(toppings, 'piece').map((food) => applyCut(food, 'baton')));
  const layers = [
    [createPiece(back, ORIGIN)],
    arrangeHeap(
      random,
      getShapes(filterByRole(toppings, 'leaf')),
      createCircularArea(76, { x: 0, y: -135 }),
      { angleJitter: 40, scale: 0.9 },
    ),
    mapRange(6, (index) =>
      createPiece(getCyclicItem(strips, index), {
        x: (index - 2.5) * 20,
        y: -68 - (index % 2) * 16,
        angle: (index - 2.5) * 6,
        scale: 1.6,
      }),
    ),
    [createPiece(front, ORIGIN)],
    arrangeGarnish(random, toppings, createCircularArea(62, { x: 0, y: -70 }), 1.1),
  ];
  return (
    drawBoard(random, 570, 540) +
    layers
      .map((pieces) =>
        drawPieces(
          PLACEMENTS.flatMap((placement) => transformPieces(pieces, placement)),
          random,
        ),
      )
      .join('')
  );
}
