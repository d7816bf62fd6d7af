import { arrangeHeap, createCircularArea } from '../arrangements/patterns';
import { arrangeGarnish } from '../arrangements/portions';
import { getContainerFood, getFillingColor, type Dish } from '../dish';
import { lightenColor } from '../graphics/color';
import { getPolarPoint, ORIGIN, type Transform } from '../graphics/geometry';
import { createPiece, drawPieces, transformPieces } from '../graphics/pieces';
import { getCyclicItem } from '../graphics/random';
import { applyCut, filterByRole } from '../ingredients/food';
import { drawBoard, drawPlate } from '../scene/vessels';
import { createRollFace, createWrapBody } from '../shapes/containers';

const FACE_RADIUS = 84;
const LAYOUTS: Transform[][] = [
  [
    { x: -112, y: -102, angle: 14 },
    { x: 178, y: -30, angle: 14 },
    { x: 42, y: -88, angle: 14 },
  ].map((transform) => ({ ...transform, scale: 0.95 })),
  [
    { x: -78, y: -118, angle: 12, scale: 1.15 },
    { x: 118, y: -58, angle: 20, scale: 1.15 },
  ],
];

function drawWrap(dish: Dish, transform: Transform): string {
  const { random, toppings } = dish;
  const wrapper = getContainerFood(dish);
  const body = createWrapBody(
    wrapper.skin,
    wrapper.leaf?.veinColor ?? lightenColor(wrapper.skin, 0.15),
    FACE_RADIUS * 1.96,
    215,
  );
  const fillings = filterByRole(toppings, 'piece', 'leaf').flatMap((food, index, foods) => {
    const area = createCircularArea(
      foods.length > 3 ? 35 : 42,
      getPolarPoint(35, (index * 360) / foods.length),
    );
    return arrangeHeap(
      random,
      [(food.shape.isShingled ? applyCut(food, 'diced') : food).shape],
      area,
      { coverage: 1.6, scale: 0.72 },
    );
  });
  const face = createPiece(createRollFace(wrapper, getFillingColor(dish), FACE_RADIUS, 2), ORIGIN);
  return [
    [createPiece(body, ORIGIN)],
    [face],
    [...fillings, ...arrangeGarnish(random, toppings, createCircularArea(48), 0.8)],
  ]
    .map((pieces) => drawPieces(transformPieces(pieces, transform), random))
    .join('');
}

export function drawWraps(dish: Dish): string {
  const { random, glaze, variantIndex } = dish;
  const vessel = variantIndex % 2 ? drawPlate(random, glaze) : drawBoard(random, 570, 520);
  return (
    vessel +
    getCyclicItem(LAYOUTS, variantIndex)
      .map((transform) => drawWrap(dish, transform))
      .join('')
  );
}
