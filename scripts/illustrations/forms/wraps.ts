import { arrangeDrizzles, arrangeGarnish } from '../arrangements/garnish';
import { arrangeHeap, createCircularArea } from '../arrangements/patterns';
import { getContainerFood, getFillingColor, type Dish } from '../dish';
import { lightenColor } from '../graphics/color';
import { getPolarPoint, ORIGIN, type Transform } from '../graphics/geometry';
import { createPiece, drawPieces, transformPieces } from '../graphics/pieces';
import { getCyclicItem } from '../graphics/random';
import { applyCut, filterByRole } from '../ingredients/food';
import { createDollop } from '../scene/puree';
import { drawBoard, drawPlate } from '../scene/vessels';
import { createRollFace, createWrapBody } from '../shapes/containers';

const FACE_RADIUS = 84;

/** `length` is the visible length of each half; a short one stands on end. */
const LAYOUTS: { length: number; placements: Transform[] }[] = [
  {
    length: 190,
    placements: [
      { x: -92, y: -124, angle: 10, scale: 1.3 },
      { x: 132, y: -64, angle: 16, scale: 1.3 },
    ],
  },
  {
    length: 110,
    placements: [
      { x: 0, y: -138, angle: 0, scale: 1.25 },
      { x: -116, y: 24, angle: 8, scale: 1.3 },
      { x: 118, y: 30, angle: -8, scale: 1.3 },
    ],
  },
  {
    length: 290,
    placements: [
      { x: -150, y: -150, angle: 6 },
      { x: 20, y: -162, angle: 6 },
      { x: 186, y: -126, angle: 6 },
    ],
  },
];

function drawWrap(dish: Dish, length: number, transform: Transform): string {
  const { random, toppings } = dish;
  const wrapper = getContainerFood(dish);
  const body = createWrapBody(
    wrapper.skin,
    wrapper.leaf?.veinColor ?? lightenColor(wrapper.skin, 0.6),
    FACE_RADIUS * 1.96,
    length,
  );
  const startAngle = random.getNumber(0, 360);
  const fillings = filterByRole(toppings, 'piece', 'leaf').flatMap((food, index, foods) => {
    const area = createCircularArea(
      foods.length > 3 ? 30 : 38,
      getPolarPoint(36, startAngle + (index * 360) / Math.max(3, foods.length)),
    );
    return arrangeHeap(
      random,
      [(food.shape.isShingled ? applyCut(food, 'diced') : food).shape],
      area,
      { coverage: 1.3, scale: 0.72 },
    );
  });
  const face = createPiece(createRollFace(wrapper, getFillingColor(dish), FACE_RADIUS, 2), ORIGIN);
  const filling = createPiece(createDollop(getFillingColor(dish), FACE_RADIUS - 20), ORIGIN);
  const finish = [
    ...arrangeDrizzles(toppings, createCircularArea(44), 'drops'),
    ...arrangeGarnish(random, toppings, createCircularArea(48), 0.9),
  ];
  return [[createPiece(body, ORIGIN)], [face], [filling], [...fillings, ...finish]]
    .map((pieces) => drawPieces(transformPieces(pieces, transform), random))
    .join('');
}

export function drawWraps(dish: Dish): string {
  const { random, glaze, layoutIndex } = dish;
  const { length, placements } = getCyclicItem(LAYOUTS, layoutIndex);
  const vessel = layoutIndex % 2 ? drawPlate(random, glaze) : drawBoard(random, 570, 540);
  return vessel + placements.map((transform) => drawWrap(dish, length, transform)).join('');
}
