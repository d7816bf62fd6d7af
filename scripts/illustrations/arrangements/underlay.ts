import { darkenColor } from '../graphics/color';
import { ORIGIN } from '../graphics/geometry';
import { createRadialGradient, fillCircle } from '../graphics/svg';
import { getPureeColor, type Food } from '../ingredients/food';

/** The shaded depth of a pile of `foods`, which shows in the gaps between its top pieces. */
export function drawUnderlay(foods: readonly Food[], radius: number): string {
  const color = darkenColor(getPureeColor(foods), 0.3);
  return fillCircle(
    ORIGIN,
    radius,
    createRadialGradient([
      [0.84, color],
      [1, color, 0],
    ]),
  );
}
