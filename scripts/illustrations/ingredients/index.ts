import type { Appearance, AppearancesById } from './appearance';
import { FRUIT_APPEARANCES } from './fruits';
import { GREEN_APPEARANCES } from './greens';
import { PANTRY_APPEARANCES } from './pantry';
import { VEGETABLE_APPEARANCES } from './vegetables';

export const APPEARANCES: AppearancesById = {
  ...FRUIT_APPEARANCES,
  ...VEGETABLE_APPEARANCES,
  ...GREEN_APPEARANCES,
  ...PANTRY_APPEARANCES,
};

export function getAppearance(ingredientId: string): Appearance {
  const appearance = APPEARANCES[ingredientId];
  if (!appearance) throw new Error(`APPEARANCES has no entry for ingredientId ${ingredientId}`);
  return appearance;
}
