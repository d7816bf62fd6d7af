import type { IllustrationForm } from '@/domain/recipe/recipe';

import type { Dish } from '../dish';
import type { Utensil } from '../scene/tableware';
import { drawBalls } from './balls';
import { drawBars } from './bars';
import { drawBoats } from './boats';
import { drawChoppedSalad } from './choppedSalad';
import { drawComposedBowl } from './composedBowl';
import { drawDip } from './dip';
import { drawJuiceGlass } from './juiceGlass';
import { drawLeafSalad } from './leafSalad';
import { drawMix } from './mix';
import { drawMuesliBowl } from './muesliBowl';
import { drawNoodles } from './noodles';
import { drawPlatter } from './platter';
import { drawPuddingJar } from './puddingJar';
import { drawRolls } from './rolls';
import { drawRounds } from './rounds';
import { drawSkewers } from './skewers';
import { drawSlaw } from './slaw';
import { drawSmoothieBowl } from './smoothieBowl';
import { drawSmoothieGlass } from './smoothieGlass';
import { drawSoup } from './soup';
import { drawStack } from './stack';
import { drawStuffed } from './stuffed';
import { drawTart } from './tart';
import { drawWraps } from './wraps';

interface FormDefinition {
  /** Draws the vessel and the food, centred on the origin. */
  draw: (dish: Dish) => string;
  utensil?: Utensil;
  /** A glass is narrower than a plate, which leaves room for more props. */
  isGlass?: boolean;
}

export const FORMS: Record<IllustrationForm, FormDefinition> = {
  soup: { draw: drawSoup, utensil: 'spoon' },
  'smoothie-bowl': { draw: drawSmoothieBowl, utensil: 'spoon' },
  'smoothie-glass': { draw: drawSmoothieGlass, isGlass: true },
  'juice-glass': { draw: drawJuiceGlass, isGlass: true },
  'pudding-jar': { draw: drawPuddingJar, isGlass: true },
  'muesli-bowl': { draw: drawMuesliBowl, utensil: 'spoon' },
  'composed-bowl': { draw: drawComposedBowl, utensil: 'fork' },
  'leaf-salad': { draw: drawLeafSalad, utensil: 'fork' },
  'chopped-salad': { draw: drawChoppedSalad, utensil: 'spoon' },
  slaw: { draw: drawSlaw, utensil: 'fork' },
  platter: { draw: drawPlatter, utensil: 'fork' },
  noodles: { draw: drawNoodles, utensil: 'fork' },
  wraps: { draw: drawWraps },
  rolls: { draw: drawRolls, utensil: 'fork' },
  boats: { draw: drawBoats },
  stuffed: { draw: drawStuffed, utensil: 'fork' },
  stack: { draw: drawStack, utensil: 'fork' },
  tart: { draw: drawTart, utensil: 'fork' },
  bars: { draw: drawBars },
  balls: { draw: drawBalls },
  rounds: { draw: drawRounds },
  dip: { draw: drawDip },
  mix: { draw: drawMix },
  skewers: { draw: drawSkewers },
};
