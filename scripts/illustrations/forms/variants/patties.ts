import { arrangeGarnish } from '../../arrangements/garnish';
import { createCircularArea, getRadialPlacements } from '../../arrangements/patterns';
import { arrangeTossed } from '../../arrangements/portions';
import { getContainerFood, getDough, type Dish } from '../../dish';
import { darkenColor } from '../../graphics/color';
import { createBlobPath } from '../../graphics/geometry';
import { createPiece, drawPieces, type Shape } from '../../graphics/pieces';
import { drawRepeated, strokePath } from '../../graphics/svg';
import { drawPlate } from '../../scene/vessels';
import { drawDough } from '../../shapes/dough';

/** Hand-pressed patties of the mixture, each on a leaf of the first base. */
export function drawPatties(dish: Dish): string {
  const { random, glaze, toppings } = dish;
  const dough = getDough(dish);
  const ridges = drawRepeated(3, (index) =>
    strokePath(`M-26 ${index * 36 - 40}q26 16 52 4`, darkenColor(dough.color, 0.35), 7, 0.45),
  );
  const patty: Shape = {
    radius: 1,
    extent: 84,
    material: 'dough',
    draw: () =>
      drawDough(
        random,
        dough,
        createBlobPath(random, 41, { aspectRatio: 1.95, irregularity: 0.1 }),
        84,
      ) + ridges,
  };
  const placements = getRadialPlacements(7, 160);
  const { defaultShape: leaf } = getContainerFood(dish);
  return (
    drawPlate(random, glaze) +
    drawPieces(
      placements.map((placement) => createPiece(leaf, { ...placement, scale: 1.45 })),
      random,
    ) +
    drawPieces(
      placements.map((placement) => createPiece(patty, placement)),
      random,
    ) +
    drawPieces(
      [
        ...arrangeTossed(random, toppings, createCircularArea(82), 1.3),
        ...arrangeGarnish(random, toppings, createCircularArea(54)),
      ],
      random,
    )
  );
}
