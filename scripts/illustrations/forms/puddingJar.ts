import { arrangeClusters, arrangeMound } from '../arrangements/pureeToppings';
import type { Dish } from '../dish';
import { darkenColor } from '../graphics/color';
import { createArcPath, type Point } from '../graphics/geometry';
import { applyBlur } from '../graphics/lighting';
import { drawPieces } from '../graphics/pieces';
import { getCyclicItem } from '../graphics/random';
import { applyTransform, strokePath } from '../graphics/svg';
import { filterByRole } from '../ingredients/food';
import { drawGlassBody, drawGlassRim, GLASS_FILL_RADIUS, GLASS_MOUTH } from '../scene/glass';
import { drawPuree } from '../scene/puree';
import { drawWallShadow } from '../scene/vessels';
import { drawSpeckles } from '../shapes/shading';

const LAYOUTS = [arrangeClusters, arrangeMound];

export function drawPuddingJar({
  random,
  pureeColor,
  bases,
  extras,
  toppings,
  layoutIndex,
}: Dish): string {
  const hasChia = [...bases, ...extras].some(({ id }) => id === 'chia-seed');
  const colors = hasChia ? ['#3E3630', '#6A6056'] : [darkenColor(pureeColor, 0.2)];
  const drawSeeds = (center: Point): string =>
    drawSpeckles(random, {
      count: hasChia ? 420 : 120,
      areaRadius: GLASS_FILL_RADIUS - 3,
      center,
      size: 2.3,
      colors,
      opacity: 0.8,
    });
  const [fruit] = filterByRole(toppings, 'piece');
  const fruitLayer = fruit
    ? applyBlur(strokePath(createArcPath(165, 0, 180, { x: 0, y: 150 }), fruit.pureeColor, 56), 3)
    : '';
  return applyTransform(
    drawGlassBody('jar', pureeColor, drawSeeds({ x: 0, y: 150 }) + fruitLayer) +
      drawPuree(random, pureeColor, GLASS_FILL_RADIUS, 'thick') +
      drawSeeds({ x: 0, y: 0 }) +
      drawWallShadow(GLASS_FILL_RADIUS, 0.16) +
      drawGlassRim() +
      drawPieces(
        getCyclicItem(LAYOUTS, layoutIndex)(random, toppings, GLASS_FILL_RADIUS + 8),
        random,
      ),
    GLASS_MOUTH,
  );
}
