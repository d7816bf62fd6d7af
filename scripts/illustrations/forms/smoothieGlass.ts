import { arrangeBand, arrangeCrescent, arrangeMound } from '../arrangements/pureeToppings';
import { getFinishedToppings, type Dish } from '../dish';
import { darkenColor, lightenColor } from '../graphics/color';
import { drawPieces } from '../graphics/pieces';
import { getCyclicItem } from '../graphics/random';
import { applyTransform } from '../graphics/svg';
import { applyCut } from '../ingredients/food';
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
import { createStrawPiece } from '../scene/tableware';
import { drawWallShadow } from '../scene/vessels';
import { drawSpeckles } from '../shapes/shading';

const GLASS_STYLES: GlassStyle[] = ['ribbed', 'smooth', 'jar', 'faceted', 'jar'];
const LAYOUTS = [arrangeCrescent, arrangeMound, arrangeBand];

export function drawSmoothieGlass(dish: Dish): string {
  const { random, pureeColor, accentColor, layoutIndex } = dish;
  const style = getCyclicItem(GLASS_STYLES, layoutIndex);
  const side = layoutIndex % 2 ? -1 : 1;
  const flecks = drawSpeckles(random, {
    count: 130,
    areaRadius: 180,
    center: { x: 0, y: 190 },
    size: 1.8,
    colors: [darkenColor(pureeColor, 0.4), lightenColor(pureeColor, 0.4)],
    opacity: 0.6,
  });
  const toppings = getFinishedToppings(dish).map((food) =>
    food.role === 'piece' && food.defaultShape.isShingled ? applyCut(food, 'sliced') : food,
  );
  return applyTransform(
    (style === 'jar' ? drawGlassHandle(side) : '') +
      drawGlassBody(style, pureeColor, flecks) +
      drawPuree(random, pureeColor, GLASS_FILL_RADIUS, 'smooth') +
      drawFoam(random, pureeColor, 18) +
      drawWallShadow(GLASS_FILL_RADIUS, 0.14) +
      drawGlassRim() +
      drawPieces([createStrawPiece(accentColor, side)], random) +
      drawPieces(getCyclicItem(LAYOUTS, layoutIndex)(random, toppings, GLASS_FILL_RADIUS), random),
    GLASS_MOUTH,
  );
}
