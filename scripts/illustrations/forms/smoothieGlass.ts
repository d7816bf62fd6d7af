import { arrangeBand, arrangeCrescent, arrangeMound } from '../arrangements/pureeToppings';
import type { Dish } from '../dish';
import { darkenColor, lightenColor } from '../graphics/color';
import { getPolarPoint } from '../graphics/geometry';
import { createPiece, drawPieces } from '../graphics/pieces';
import { getCyclicItem } from '../graphics/random';
import { applyTransform } from '../graphics/svg';
import {
  drawFoam,
  drawGlassBody,
  drawGlassRim,
  GLASS_FILL_RADIUS,
  GLASS_MOUTH,
  type GlassStyle,
} from '../scene/glass';
import { drawPuree } from '../scene/puree';
import { createStraw } from '../scene/tableware';
import { drawWallShadow } from '../scene/vessels';
import { drawSpeckles } from '../shapes/shading';

const GLASS_STYLES: GlassStyle[] = ['ribbed', 'smooth', 'faceted', 'jar'];
const LAYOUTS = [arrangeCrescent, arrangeMound, arrangeBand];

export function drawSmoothieGlass({
  random,
  pureeColor,
  accentColor,
  toppings,
  variantIndex,
}: Dish): string {
  const flecks = drawSpeckles(random, {
    count: 130,
    areaRadius: 180,
    center: { x: 0, y: 190 },
    size: 1.8,
    colors: [darkenColor(pureeColor, 0.4), lightenColor(pureeColor, 0.4)],
    opacity: 0.6,
  });
  const strawAngle = random.pickItem([-34, -146]) + random.getJitter(8);
  const straw = createPiece(createStraw(accentColor), {
    ...getPolarPoint(205, strawAngle),
    angle: strawAngle + 90,
  });
  return applyTransform(
    drawGlassBody(getCyclicItem(GLASS_STYLES, variantIndex), pureeColor, flecks) +
      drawPuree(random, pureeColor, GLASS_FILL_RADIUS, 'smooth') +
      drawFoam(random, pureeColor, 18) +
      drawWallShadow(GLASS_FILL_RADIUS, 0.14) +
      drawGlassRim() +
      drawPieces(
        getCyclicItem(LAYOUTS, variantIndex)(random, toppings, GLASS_FILL_RADIUS),
        random,
      ) +
      drawPieces([straw], random),
    GLASS_MOUTH,
  );
}
