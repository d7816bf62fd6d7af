import { blendColors, darkenColor, SHADOW_COLOR, WHITE } from '../graphics/color';
import {
  createBlobPath,
  createEllipsePath,
  createRectanglePath,
  createScallopedPath,
  createTaperedPath,
  mapRange,
  ORIGIN,
} from '../graphics/geometry';
import { applyBlur, applyMaterial, drawCastShadow } from '../graphics/lighting';
import type { Random } from '../graphics/random';
import {
  applyClip,
  applyTransform,
  createLinearGradient,
  drawMirrored,
  drawRadially,
  drawRepeated,
  fillCircle,
  fillPath,
  strokePath,
  type Definition,
} from '../graphics/svg';

export interface Glaze {
  color: string;
  /** The colour of the lip and of any painted decoration. */
  trimColor: string;
  decoration: 'plain' | 'organic' | 'fluted' | 'dashes' | 'dots' | 'bands';
}

const VESSEL_RADIUS = 274;
/** The radius of the food in a full bowl. */
export const BOWL_FILL_RADIUS = 232;

const WOOD_COLOR = '#C9955A';

/** A concave wall is in shade on the side nearest to the light. */
function createWallGradient(color: string, depth: number): Definition {
  return createLinearGradient([
    [0, blendColors(color, '#2A2030', depth)],
    [0.55, color],
    [1, blendColors(color, WHITE, depth * 0.7)],
  ]);
}

function createLipGradient(color: string): Definition {
  return createLinearGradient([
    [0, blendColors(color, WHITE, 0.4)],
    [0.5, color],
    [1, darkenColor(color, 0.12)],
  ]);
}

function createRimOutline(random: Random, { decoration }: Glaze, radius: number): string {
  if (decoration === 'fluted') return createScallopedPath(radius, 26, radius * 0.028);
  if (decoration === 'organic')
    return createBlobPath(random, radius, { irregularity: 0.022, pointCount: 13 });
  return createEllipsePath(radius);
}

function drawDecoration({ decoration, trimColor }: Glaze, radius: number): string {
  switch (decoration) {
    case 'fluted':
      return drawRadially(26, () =>
        applyTransform(strokePath(`M${radius * 0.8} 0H${radius * 0.95}`, SHADOW_COLOR, 4, 0.08), {
          ...ORIGIN,
          angle: 180 / 26,
        }),
      );
    case 'dashes':
      return drawRadially(56, () =>
        strokePath(`M${radius * 0.885} 0H${radius * 0.94}`, trimColor, radius / 60, 0.8),
      );
    case 'dots':
      return drawRadially(36, () =>
        fillCircle({ x: radius * 0.91, y: 0 }, radius / 60, trimColor, 0.85),
      );
    case 'bands':
      return (
        strokePath(createEllipsePath(radius * 0.925), trimColor, 4, 0.8) +
        strokePath(createEllipsePath(radius * 0.895), trimColor, 1.6, 0.8)
      );
    case 'plain':
    case 'organic':
      return '';
  }
}

function drawRim(outline: string, glaze: Glaze, depth: number, lipWidth: number): string {
  return (
    fillPath(outline, createWallGradient(glaze.color, depth)) +
    strokePath(outline, createLipGradient(glaze.trimColor), lipWidth)
  );
}

export function drawBowl(random: Random, glaze: Glaze, radius = VESSEL_RADIUS): string {
  const outline = createRimOutline(random, glaze, radius - 4);
  const floor = fillCircle(ORIGIN, radius * 0.62, glaze.color, 0.6);
  return (
    drawCastShadow(outline, radius / 11) +
    drawRim(outline, glaze, 0.3, 4 + radius / 50) +
    floor +
    drawDecoration(glaze, radius)
  );
}

function drawWell(outline: string, color: string): string {
  return (
    fillPath(outline, color) +
    applyBlur(strokePath(outline, createWallGradient(color, 0.3), 11), 3.5)
  );
}

export function drawPlate(random: Random, glaze: Glaze, radius = VESSEL_RADIUS + 6): string {
  const outline = createRimOutline(random, glaze, radius - 3);
  return (
    drawCastShadow(outline, 14) +
    drawRim(outline, glaze, 0.08, 6) +
    drawWell(createEllipsePath(radius * 0.83), glaze.color) +
    drawDecoration(glaze, radius)
  );
}

export function drawTray(glaze: Glaze, width: number, height: number): string {
  const outline = createRectanglePath(width, height, 64);
  return (
    drawCastShadow(outline, 14) +
    drawRim(outline, glaze, 0.08, 6) +
    drawWell(createRectanglePath(width - 48, height - 48, 44), glaze.color)
  );
}

export function drawBoard(random: Random, width: number, height: number): string {
  const outline = createRectanglePath(width, height, 40);
  const grain = drawRepeated(44, () => {
    const start = { x: random.getJitter(width / 2), y: random.getJitter(height / 2) };
    const line = mapRange(6, (index) => ({
      x: start.x + (index - 2.5) * 90,
      y: start.y + random.getJitter(5),
    }));
    return fillPath(
      createTaperedPath(line, random.getNumber(3, 20)),
      random.pickItem(['#8E5A2A', '#E9C28A']),
      0.2,
    );
  });
  return (
    drawCastShadow(outline, 14) +
    applyTransform(fillPath(outline, darkenColor(WOOD_COLOR, 0.3)), { x: 3, y: 6 }) +
    fillPath(outline, createLipGradient(WOOD_COLOR)) +
    applyClip(grain, outline) +
    strokePath(createRectanglePath(width - 34, height - 34, 26), '#8E5A2A', 5, 0.22)
  );
}

export function drawParchment(random: Random, width: number, height: number): string {
  const outline = createRectanglePath(width, height, 3);
  const creases = drawRepeated(12, () => {
    const facet = `M${random.getJitter(width)} ${-height}L${random.getJitter(width)} ${height}l${random.getNumber(40, 160)} 0Z`;
    return applyTransform(fillPath(facet, random.pickItem([WHITE, '#B89C70']), 0.1), {
      ...ORIGIN,
      angle: random.getNumber(0, 180),
    });
  });
  return drawCastShadow(outline, 4) + fillPath(outline, '#F5EBD6') + applyClip(creases, outline);
}

/** The shadow that the wall of a vessel casts on its contents. */
export function drawWallShadow(radius: number, opacity = 0.3): string {
  const shadow = strokePath(
    createEllipsePath(radius + 24, radius + 24, { x: radius / 26, y: radius / 20 }),
    SHADOW_COLOR,
    44,
    opacity,
  );
  return applyClip(applyBlur(shadow, 3 + radius / 34), createEllipsePath(radius));
}

/** Two lug handles; draw them before the bowl. */
export function drawHandles({ trimColor }: Glaze, angle: number): string {
  const handles = drawMirrored(strokePath('M250-58C332-62 332 62 250 58', trimColor, 24));
  return applyMaterial(applyTransform(handles, { ...ORIGIN, angle }), 'whole');
}
