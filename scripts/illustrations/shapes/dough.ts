import { darkenColor, lightenColor } from '../graphics/color';
import { createScallopedPath } from '../graphics/geometry';
import type { Random } from '../graphics/random';
import { applyClip, fillPath, type Paint } from '../graphics/svg';
import { drawSpeckles } from './shading';

/** A mixture of ground nuts, seeds and dried fruit. */
export interface Dough {
  color: string;
  fleckColors: string[];
}

/** Fills `outline`, which lies within `radius` of the origin, with flecked dough. */
export function drawDough(
  random: Random,
  { color, fleckColors }: Dough,
  outline: string,
  radius: number,
  paint: Paint = color,
): string {
  const colors = [darkenColor(color, 0.3), lightenColor(color, 0.25), ...fleckColors];
  return (
    fillPath(outline, paint) +
    applyClip(
      drawSpeckles(random, {
        count: radius ** 2 / 60,
        areaRadius: radius,
        size: 3,
        colors,
        opacity: 0.6,
      }),
      outline,
    )
  );
}

/** A fluted tart shell, darker than its dough because it is pressed. */
export function drawCrust(random: Random, dough: Dough, radius: number): string {
  return drawDough(
    random,
    dough,
    createScallopedPath(radius, Math.round(8 + radius / 14), 9),
    radius,
    darkenColor(dough.color, 0.14),
  );
}
