import { createCircularArea } from '../arrangements/patterns';
import { arrangeGarnish, arrangeTopping } from '../arrangements/portions';
import { getFillingColor, getVisibleFoods, type Dish } from '../dish';
import { darkenColor } from '../graphics/color';
import { createBlobPath, createRectanglePath, ORIGIN } from '../graphics/geometry';
import { createPiece, drawPieces, type Shape } from '../graphics/pieces';
import { getCyclicItem } from '../graphics/random';
import { applyTransform, drawRepeated, fillPath, strokePath } from '../graphics/svg';
import { filterByRole, type Food } from '../ingredients/food';
import { createDollop, createDrizzle } from '../scene/puree';
import { drawPlate } from '../scene/vessels';

const LAYER_COUNT = 7;
const LAYER_HEIGHT = 19;
const STACK_RADIUS = 140;

function createRoundLayer(food: Food): Shape {
  const slice = food.cutShapes.sliced;
  return {
    radius: STACK_RADIUS,
    material: 'chunk',
    draw: (random) => {
      const side = applyTransform(
        fillPath(
          createBlobPath(random, STACK_RADIUS, { irregularity: 0.03 }),
          darkenColor(food.skin, 0.05),
        ),
        { x: 0, y: 12 },
      );
      const isRoundSlice = slice?.isShingled && slice.extent === undefined;
      return (
        side +
        (isRoundSlice
          ? applyTransform(slice.draw(random), { ...ORIGIN, scale: STACK_RADIUS / slice.radius })
          : fillPath(createBlobPath(random, STACK_RADIUS), food.flesh))
      );
    },
  };
}

/** Three lengthwise slices side by side, as in a lasagne. */
function createSheetLayer({ flesh, skin }: Food): Shape {
  return {
    radius: STACK_RADIUS * 1.3,
    material: 'chunk',
    draw: (random) =>
      drawRepeated(3, (index) => {
        const outline = createRectanglePath(330 + random.getJitter(10), 88, 12, {
          x: random.getJitter(7),
          y: (index - 1) * 82,
        });
        return fillPath(outline, flesh) + strokePath(outline, skin, 5);
      }),
  };
}

export function drawStack(dish: Dish): string {
  const { random, glaze, title, toppings } = dish;
  const isLasagne = /lasagn/i.test(title);
  const fillingColor = getFillingColor(dish);
  const sliceFoods = filterByRole(getVisibleFoods(dish), 'piece').filter(
    ({ cutShapes }) => cutShapes.baton,
  );
  const top = { x: 0, y: -((LAYER_COUNT - 1) * LAYER_HEIGHT) / 2 };
  const layers = drawRepeated(LAYER_COUNT, (index) => {
    const transform = {
      x: random.getJitter(6),
      y: -top.y - index * LAYER_HEIGHT,
      angle: isLasagne ? -6 : 0,
    };
    const food = getCyclicItem(sliceFoods, isLasagne ? 0 : Math.floor(index / 2));
    const slice = isLasagne ? createSheetLayer(food) : createRoundLayer(food);
    const filling = isLasagne
      ? createDollop(index === 3 ? getCyclicItem(sliceFoods, 1).pureeColor : fillingColor, 178, 0.8)
      : createDollop(fillingColor, STACK_RADIUS - 2);
    return drawPieces([createPiece(index % 2 ? filling : slice, transform)], random);
  });
  return (
    drawPlate(random, glaze) +
    drawPieces(
      [
        createPiece(createDrizzle(fillingColor, 222, 'drops'), ORIGIN),
        ...arrangeGarnish(random, toppings, createCircularArea(228)),
      ],
      random,
    ) +
    layers +
    drawPieces([createPiece(createDollop(fillingColor, 84), top)], random) +
    drawPieces(arrangeTopping(random, toppings, createCircularArea(96, top), 0.6, 0.9), random)
  );
}
