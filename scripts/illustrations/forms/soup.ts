import {
  arrangeBand,
  arrangeCrescent,
  arrangeMound,
  arrangeWreath,
} from '../arrangements/pureeToppings';
import type { Dish } from '../dish';
import { lightenColor } from '../graphics/color';
import { ORIGIN } from '../graphics/geometry';
import { createPiece, drawPieces } from '../graphics/pieces';
import { getCyclicItem } from '../graphics/random';
import { createDrizzle, drawPuree } from '../scene/puree';
import { BOWL_FILL_RADIUS, drawBowl, drawWallShadow } from '../scene/vessels';

const LAYOUTS = [arrangeCrescent, arrangeMound, arrangeBand, arrangeCrescent, arrangeWreath];
const CREAM_IDS = ['coconut-milk', 'tahini', 'cashew'];

export function drawSoup({
  random,
  glaze,
  pureeColor,
  toppings,
  extras,
  variantIndex,
}: Dish): string {
  const cream = extras.find(({ id }) => CREAM_IDS.includes(id));
  const oil = extras.find(({ id }) => id.endsWith('-oil'));
  const drizzles = [
    ...(cream ? [createDrizzle(lightenColor(cream.pureeColor, 0.4), 170, 'spiral')] : []),
    ...(oil ? [createDrizzle(oil.pureeColor, 185, 'drops')] : []),
  ];
  return (
    drawBowl(random, glaze) +
    drawPuree(random, pureeColor, BOWL_FILL_RADIUS, 'smooth') +
    drawPieces(
      drizzles.map((shape) => createPiece(shape, { ...ORIGIN, angle: random.getJitter(180) })),
      random,
    ) +
    drawWallShadow(BOWL_FILL_RADIUS) +
    drawPieces(getCyclicItem(LAYOUTS, variantIndex)(random, toppings, BOWL_FILL_RADIUS), random)
  );
}
