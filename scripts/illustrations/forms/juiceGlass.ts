import { arrangeHeap, createCircularArea, getRingPoints } from '../arrangements/patterns';
import { arrangeGarnish } from '../arrangements/portions';
import type { Dish } from '../dish';
import { saturateColor } from '../graphics/color';
import { getPolarPoint } from '../graphics/geometry';
import { createPiece, drawPieces, type Piece } from '../graphics/pieces';
import { getCyclicItem, type Random } from '../graphics/random';
import { applyTransform } from '../graphics/svg';
import { applyCut, filterByRole, type Food } from '../ingredients/food';
import {
  drawFoam,
  drawGlassBody,
  drawGlassRim,
  GLASS_FILL_RADIUS,
  GLASS_MOUTH,
  GLASS_RADIUS,
  type GlassStyle,
} from '../scene/glass';
import { drawPuree } from '../scene/puree';
import { createStraw, ICE_CUBE } from '../scene/tableware';
import { drawWallShadow } from '../scene/vessels';

const GLASS_STYLES: GlassStyle[] = ['faceted', 'ribbed', 'smooth'];
// Straining removes the pale pulp.
const JUICE_SATURATION = 1.12;

/** Slices float and rest on the rim; small fruit floats in a cluster. */
function arrangeFruit(random: Random, food: Food, angle: number): Piece[] {
  const { shape } = applyCut(food, 'sliced');
  if (!shape.isShingled)
    return arrangeHeap(random, [shape], createCircularArea(62, getPolarPoint(92, angle)), {
      coverage: 0.75,
    });
  const scale = Math.min(1.5, 66 / shape.radius);
  return [
    createPiece(shape, {
      ...getPolarPoint(84, angle - 30),
      angle: angle + 20,
      scale: scale * 0.85,
    }),
    createPiece(shape, {
      ...getPolarPoint(GLASS_RADIUS - 58, angle - 10),
      angle,
      scale: scale * 0.92,
    }),
    createPiece(shape, {
      ...getPolarPoint(GLASS_RADIUS - 14, angle + 6),
      angle: angle - 14,
      scale,
    }),
  ];
}

export function drawJuiceGlass({
  random,
  pureeColor,
  accentColor,
  toppings,
  variantIndex,
}: Dish): string {
  const color = saturateColor(pureeColor, JUICE_SATURATION);
  const fruitAngle = variantIndex % 2 ? 200 : -10;
  const ice = getRingPoints(4, 76, random.getNumber(0, 90)).map((point) =>
    createPiece(ICE_CUBE, {
      ...point,
      angle: random.getJitter(32),
      scale: random.getNumber(0.9, 1.2),
    }),
  );
  const fruit = filterByRole(toppings, 'piece', 'leaf').flatMap((food, index) =>
    arrangeFruit(random, food, fruitAngle - index * 110),
  );
  const strawAngle = variantIndex % 2 ? -36 : -144;
  const straw = createPiece(createStraw(accentColor), {
    ...getPolarPoint(205, strawAngle),
    angle: strawAngle + 90,
  });
  return applyTransform(
    drawGlassBody(getCyclicItem(GLASS_STYLES, variantIndex), color) +
      drawPuree(random, color, GLASS_FILL_RADIUS, 'thin') +
      drawFoam(random, color, 70) +
      drawPieces(ice, random) +
      drawWallShadow(GLASS_FILL_RADIUS, 0.12) +
      drawGlassRim() +
      drawPieces(
        [...fruit, ...arrangeGarnish(random, toppings, createCircularArea(70), 1.35)],
        random,
      ) +
      drawPieces(variantIndex % 4 === 3 ? [] : [straw], random),
    GLASS_MOUTH,
  );
}
