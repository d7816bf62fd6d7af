import { arrangeGarnish } from '../../arrangements/garnish';
import { createCircularArea } from '../../arrangements/patterns';
import { arrangePortion } from '../../arrangements/portions';
import { getContainerFood, type Dish } from '../../dish';
import { blendColors, darkenColor } from '../../graphics/color';
import {
  createRectanglePath,
  createSmoothPath,
  getPolarPoint,
  mapRange,
  ORIGIN,
} from '../../graphics/geometry';
import { createPiece, drawPieces, type Shape } from '../../graphics/pieces';
import { createLinearGradient, drawRepeated, fillPath, strokePath } from '../../graphics/svg';
import { filterByRole, getPureeColor, type Food } from '../../ingredients/food';
import { createDrizzle } from '../../scene/puree';
import { drawPlate } from '../../scene/vessels';
import { drawDough } from '../../shapes/dough';

const LAYER_HEIGHT = 15;
const TILT = -7;

/** Three lengthwise slices side by side. */
function createSheet({ flesh, skin }: Food): Shape {
  const gradient = createLinearGradient(
    [
      [0, blendColors(flesh, skin, 0.22)],
      [0.3, flesh],
      [0.7, flesh],
      [1, blendColors(flesh, skin, 0.22)],
    ],
    90,
  );
  return {
    radius: 200,
    material: 'slice',
    draw: (random) =>
      drawRepeated(3, (index) => {
        const outline = createRectanglePath(350 + random.getJitter(10), 90, 16, {
          x: random.getJitter(8),
          y: (index - 1) * 82,
        });
        return fillPath(outline, gradient) + strokePath(outline, skin, 4);
      }),
  };
}

function createSpread(color: string, width: number, height: number): Shape {
  return {
    radius: 200,
    material: 'dough',
    draw: (random) => {
      const edge = mapRange(32, (index) => {
        const { x, y } = getPolarPoint(1, index * 11.25);
        const reach = (1 + random.getJitter(0.05)) / (x ** 6 + y ** 6) ** (1 / 6);
        return { x: (x * reach * width) / 2, y: (y * reach * height) / 2 };
      });
      return drawDough(random, { color, fleckColors: [] }, createSmoothPath(edge), 200);
    },
  };
}

/** Sheets of the first base between layers of the mixture and of a sauce made from the toppings. */
export function drawLasagne(dish: Dish): string {
  const { random, glaze, pureeColor, toppings } = dish;
  const sauceColor = darkenColor(getPureeColor(filterByRole(toppings, 'piece')), 0.1);
  const sheet = createSheet(getContainerFood(dish));
  const course = [sheet, createSpread(pureeColor, 356, 262), createSpread(sauceColor, 350, 256)];
  const shapes = [
    ...course,
    ...course,
    sheet,
    createSpread(sauceColor, 300, 200),
    createSpread(pureeColor, 236, 150),
  ];
  const layers = shapes.map((shape, index) =>
    drawPieces(
      [createPiece(shape, { x: 0, y: 56 - Math.min(index, 6) * LAYER_HEIGHT * 1.2, angle: TILT })],
      random,
    ),
  );
  const top = { x: 0, y: -56, radius: 62, aspectRatio: 2, angle: 90 + TILT };
  return (
    drawPlate(random, glaze) +
    drawPieces(
      [
        createPiece(createDrizzle(sauceColor, 236, 'drops'), ORIGIN),
        ...arrangeGarnish(random, toppings, createCircularArea(240)),
      ],
      random,
    ) +
    layers.join('') +
    drawPieces(
      [
        ...filterByRole(toppings, 'piece').flatMap((food) => arrangePortion(random, food, top)),
        ...arrangeGarnish(random, toppings, createCircularArea(56, top), 1.3),
      ],
      random,
    )
  );
}
