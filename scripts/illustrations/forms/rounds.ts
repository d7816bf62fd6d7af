import { drawFilledShells } from '../arrangements/filledShells';
import { arrangeTopping } from '../arrangements/garnish';
import { createCircularArea, getRingPoints } from '../arrangements/patterns';
import { getContainerFood, getDough, type Dish } from '../dish';
import { createBlobPath, ORIGIN } from '../graphics/geometry';
import { createPiece, drawPieces, type Shape } from '../graphics/pieces';
import { applyTransform } from '../graphics/svg';
import { drawPlate } from '../scene/vessels';
import { drawDough } from '../shapes/dough';
import { createRoundSlice } from '../shapes/slices';

const ROUND_RADIUS = 76;
const CENTERS = [ORIGIN, ...getRingPoints(6, 162, 20)];

/** Slices of a fruit or vegetable, each with a spread and toppings. */
function drawToppedSlices(dish: Dish): string {
  const slice = createRoundSlice(getContainerFood(dish), 56);
  const shell: Shape = {
    radius: 1,
    extent: ROUND_RADIUS,
    material: 'chunk',
    draw: (random) =>
      applyTransform(slice.draw(random), { ...ORIGIN, scale: ROUND_RADIUS / slice.radius }),
  };
  return drawFilledShells(dish, { shell, cavity: createCircularArea(52), placements: CENTERS });
}

function drawCookies(dish: Dish): string {
  const { random, toppings } = dish;
  const dough = getDough(dish);
  const cookie: Shape = {
    radius: 1,
    extent: ROUND_RADIUS,
    material: 'dough',
    draw: () =>
      drawDough(
        random,
        dough,
        createBlobPath(random, ROUND_RADIUS - 2, { pointCount: 16 }),
        ROUND_RADIUS,
      ),
  };
  return (
    drawPieces(
      CENTERS.map((center) => createPiece(cookie, center)),
      random,
    ) +
    drawPieces(
      CENTERS.flatMap((center) =>
        arrangeTopping(random, toppings, createCircularArea(54, center), 0.45, 0.85),
      ),
      random,
    )
  );
}

export function drawRounds(dish: Dish): string {
  const isSliced = getContainerFood(dish).cutShapes.baton !== undefined;
  return (
    drawPlate(dish.random, dish.glaze) + (isSliced ? drawToppedSlices(dish) : drawCookies(dish))
  );
}
