import { arrangeGarnish } from '../arrangements/garnish';
import { arrangeHeap, createCircularArea, getRingPoints } from '../arrangements/patterns';
import type { Dish } from '../dish';
import { saturateColor } from '../graphics/color';
import { getPolarPoint, getRandomPoint } from '../graphics/geometry';
import { createPiece, drawPieces, type Piece } from '../graphics/pieces';
import { getCyclicItem, type Random } from '../graphics/random';
import { applyTransform } from '../graphics/svg';
import { applyCut, filterByRole, type Food } from '../ingredients/food';
import {
  drawFoam,
  drawGlassBody,
  drawGlassHandle,
  drawGlassRim,
  GLASS_FILL_RADIUS,
  GLASS_MOUTH,
  type GlassStyle,
} from '../scene/glass';
import { drawPuree } from '../scene/puree';
import { createStrawPiece, ICE_CUBE } from '../scene/tableware';
import { drawWallShadow } from '../scene/vessels';

const GLASS_STYLES: GlassStyle[] = ['faceted', 'ribbed', 'smooth', 'jar', 'ribbed'];
// Straining removes the pale pulp.
const JUICE_SATURATION = 1.12;
const SLICE_RADIUS = 70;

/** Slices fan out to the rim or float; small fruit floats in a cluster; a stalk stands in the glass. */
function arrangeFruit(random: Random, food: Food, angle: number, isFanned: boolean): Piece[] {
  if (food.id === 'celery-stalk' && food.prop)
    return [
      createPiece(food.prop, { ...getPolarPoint(140, angle), angle: angle + 90, scale: 0.95 }),
    ];
  const { shape } = applyCut(food, 'sliced');
  if (!shape.isShingled)
    return arrangeHeap(random, [shape], createCircularArea(80, getPolarPoint(84, angle)), {
      coverage: 0.7,
      scale: 1.25,
    });
  const scale = Math.min(1.55, SLICE_RADIUS / shape.radius);
  const positions = isFanned
    ? [getPolarPoint(84, angle - 30), getPolarPoint(128, angle - 10), getPolarPoint(172, angle + 6)]
    : [getPolarPoint(70, angle + 40), getPolarPoint(90, angle - 24)];
  return positions.map((position, index) =>
    createPiece(shape, { ...position, angle: angle + 20 - index * 17, scale }),
  );
}

export function drawJuiceGlass({
  random,
  pureeColor,
  accentColor,
  toppings,
  layoutIndex,
}: Dish): string {
  const color = saturateColor(pureeColor, JUICE_SATURATION);
  const style = getCyclicItem(GLASS_STYLES, layoutIndex);
  const side = layoutIndex % 2 ? -1 : 1;
  const ice = getRingPoints(3 + (layoutIndex % 3), 84, random.getNumber(0, 90)).map((point) =>
    createPiece(ICE_CUBE, {
      ...getRandomPoint(random, 22, point),
      angle: random.getJitter(45),
      scale: random.getNumber(0.9, 1.35),
    }),
  );
  const fruit = filterByRole(toppings, 'piece', 'leaf').flatMap((food, index) =>
    arrangeFruit(random, food, -90 - side * (58 + index * 150), layoutIndex % 3 !== 1),
  );
  return applyTransform(
    (style === 'jar' ? drawGlassHandle(side) : '') +
      drawGlassBody(style, color) +
      drawPuree(random, color, GLASS_FILL_RADIUS, 'thin') +
      drawFoam(random, color, 70) +
      drawPieces(ice, random) +
      drawWallShadow(GLASS_FILL_RADIUS, 0.12) +
      drawGlassRim() +
      drawPieces([createStrawPiece(accentColor, side)], random) +
      drawPieces(
        [
          ...fruit,
          ...arrangeGarnish(random, toppings, createCircularArea(70, { x: side * 20, y: 24 }), 1.6),
        ],
        random,
      ),
    GLASS_MOUTH,
  );
}
