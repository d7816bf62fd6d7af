import { mixPigments, saturateColor } from '../graphics/color';
import type { Shape } from '../graphics/pieces';
import type { Appearance, Role } from './appearance';
import { parseCut, type Cut } from './cut';
import { getAppearance } from './index';
import { getVarietyOverrides } from './varieties';

/** An ingredient as one recipe prepares it. */
export interface Food extends Appearance {
  id: string;
  grams: number;
  shape: Shape;
}

// Averaging in RGB loses saturation that a real purée keeps.
const PUREE_SATURATION = 1.08;

function getCutShape(appearance: Appearance, cut: Cut | undefined): Shape {
  return (cut && appearance.cutShapes[cut]) ?? appearance.defaultShape;
}

export function createFood(id: string, grams: number, preparation?: string): Food {
  const appearance = { ...getAppearance(id), ...getVarietyOverrides(id, preparation) };
  return { ...appearance, id, grams, shape: getCutShape(appearance, parseCut(preparation)) };
}

export function applyCut(food: Food, cut: Cut): Food {
  return { ...food, shape: food.cutShapes[cut] ?? food.shape };
}

export function filterByRole(foods: readonly Food[], ...roles: Role[]): Food[] {
  return foods.filter(({ role }) => roles.includes(role));
}

/** The colour that `foods` give when they are blended together. */
export function getPureeColor(foods: readonly Food[]): string {
  const pigments = foods.map(({ pureeColor, grams, tintStrength }) => ({
    color: pureeColor,
    weight: grams * tintStrength,
  }));
  return saturateColor(mixPigments(pigments), PUREE_SATURATION);
}
