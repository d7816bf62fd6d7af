import {
  arrangeBand,
  arrangeClusters,
  arrangeCrescent,
  arrangeMound,
} from '../arrangements/pureeToppings';
import { getFinishedToppings, type Dish } from '../dish';
import { lightenColor } from '../graphics/color';
import { ORIGIN } from '../graphics/geometry';
import { createPiece, drawPieces } from '../graphics/pieces';
import { getCyclicItem } from '../graphics/random';
import { applyTransform } from '../graphics/svg';
import { createDrizzle, drawPuree } from '../scene/puree';
import {
  BOWL_FILL_RADIUS,
  drawBowl,
  drawHandles,
  drawPlate,
  drawWallShadow,
} from '../scene/vessels';

const LAYOUTS = [arrangeCrescent, arrangeMound, arrangeBand, arrangeCrescent, arrangeClusters];
const CREAM_IDS = ['coconut-milk', 'tahini', 'cashew'];
const SAUCER_BOWL_SCALE = 0.86;

export function drawSoup(dish: Dish): string {
  const { random, glaze, pureeColor, bases, extras, layoutIndex } = dish;
  const cream = [...bases, ...extras].find(({ id }) => CREAM_IDS.includes(id));
  const oil = extras.find(({ id }) => id.endsWith('-oil'));
  const drizzles = [
    ...(cream ? [createDrizzle(lightenColor(cream.pureeColor, 0.4), 185, 'spiral')] : []),
    ...(oil ? [createDrizzle(oil.pureeColor, 190, 'drops')] : []),
  ];
  const bowl =
    drawBowl(random, glaze) +
    drawPuree(random, pureeColor, BOWL_FILL_RADIUS, 'smooth') +
    drawPieces(
      drizzles.map((shape) => createPiece(shape, { ...ORIGIN, angle: random.getJitter(180) })),
      random,
    ) +
    drawWallShadow(BOWL_FILL_RADIUS) +
    drawPieces(
      getCyclicItem(LAYOUTS, layoutIndex)(random, getFinishedToppings(dish), BOWL_FILL_RADIUS),
      random,
    );
  const servings = [
    () => bowl,
    () => drawHandles(glaze, random.pickItem([-45, 45])) + bowl,
    () =>
      drawPlate(random, glaze) + applyTransform(bowl, { x: -4, y: -6, scale: SAUCER_BOWL_SCALE }),
  ];
  return getCyclicItem(servings, layoutIndex)();
}
