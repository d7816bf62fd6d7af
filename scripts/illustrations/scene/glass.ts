import { darkenColor, lightenColor, SHADOW_COLOR, WHITE } from '../graphics/color';
import {
  createArcPath,
  createEllipsePath,
  createPolylinePath,
  getPolarPoint,
  ORIGIN,
  type Point,
} from '../graphics/geometry';
import { applyBlur } from '../graphics/lighting';
import type { Random } from '../graphics/random';
import {
  applyClip,
  createLinearGradient,
  drawRepeated,
  fillCircle,
  fillPath,
  strokePath,
} from '../graphics/svg';

export type GlassStyle = 'smooth' | 'ribbed' | 'faceted' | 'jar';

export const GLASS_RADIUS = 190;
export const GLASS_FILL_RADIUS = 172;
/** The camera is a little in front of the glass, so its mouth is above the centre and its wall shows. */
export const GLASS_MOUTH: Point = { x: 0, y: -62 };

const BASE_CENTER: Point = { x: 0, y: 172 };

function getBaseRadius(style: GlassStyle): number {
  return { smooth: 112, ribbed: 146, faceted: 130, jar: 158 }[style];
}

function createWallOutline(mouthRadius: number, baseRadius: number): string {
  const tangentAngle = (Math.asin((mouthRadius - baseRadius) / BASE_CENTER.y) * 180) / Math.PI;
  const mouthArc = createArcPath(mouthRadius, 180 - tangentAngle, 360 + tangentAngle);
  const baseArc = createArcPath(baseRadius, tangentAngle, 180 - tangentAngle, BASE_CENTER);
  return `${mouthArc}${baseArc.replace('M', 'L')}Z`;
}

function drawWallRelief(style: GlassStyle): string {
  const drawRib = (angle: number, color: string, width: number, opacity: number): string =>
    strokePath(
      createPolylinePath([
        getPolarPoint(GLASS_RADIUS, angle),
        getPolarPoint(getBaseRadius(style) - 8, angle, BASE_CENTER),
      ]),
      color,
      width,
      opacity,
    );
  const highlight = applyBlur(drawRib(128, WHITE, 20, 0.45) + drawRib(48, WHITE, 8, 0.25), 4);
  switch (style) {
    case 'ribbed':
      return (
        highlight +
        drawRepeated(
          19,
          (index) =>
            drawRib(18 + index * 8, WHITE, 4, 0.3) + drawRib(15 + index * 8, SHADOW_COLOR, 5, 0.1),
        )
      );
    case 'faceted':
      return (
        highlight +
        drawRepeated(
          6,
          (index) =>
            drawRib(25 + index * 26, WHITE, 2.5, 0.45) +
            drawRib(20 + index * 26, SHADOW_COLOR, 22, 0.06),
        )
      );
    case 'jar':
      return (
        highlight +
        drawRepeated(3, (index) =>
          strokePath(
            createArcPath(GLASS_RADIUS - 2, 8, 172, { x: 0, y: 14 + index * 14 }),
            WHITE,
            6,
            0.42,
          ),
        )
      );
    case 'smooth':
      return highlight;
  }
}

/** The shadow and wall of a glass whose mouth is at the origin. `wallContents` shows through the wall. */
export function drawGlassBody(style: GlassStyle, liquidColor: string, wallContents = ''): string {
  const baseRadius = getBaseRadius(style);
  const outline = createWallOutline(GLASS_RADIUS, baseRadius);
  const liquidOutline = createWallOutline(GLASS_RADIUS - 8, baseRadius - 13);
  const shadowAxis = createPolylinePath([BASE_CENTER, getPolarPoint(130, 14, BASE_CENTER)]);
  const shade = createLinearGradient(
    [
      [0, darkenColor(liquidColor, 0.2), 0.5],
      [0.3, liquidColor, 0],
      [1, darkenColor(liquidColor, 0.45), 0.7],
    ],
    0,
  );
  return (
    applyBlur(
      strokePath(shadowAxis, SHADOW_COLOR, baseRadius * 2, 0.26) +
        fillCircle(getPolarPoint(130, 18, BASE_CENTER), 80, liquidColor, 0.4),
      16,
    ) +
    applyBlur(fillCircle({ x: 5, y: BASE_CENTER.y + 6 }, baseRadius, SHADOW_COLOR, 0.3), 5) +
    fillPath(outline, lightenColor(liquidColor, 0.62), 0.85) +
    fillPath(liquidOutline, liquidColor) +
    applyClip(wallContents, liquidOutline) +
    fillPath(liquidOutline, shade) +
    applyClip(drawWallRelief(style), outline) +
    strokePath(outline, WHITE, 2.5, 0.65) +
    fillCircle(
      ORIGIN,
      GLASS_RADIUS,
      createLinearGradient([
        [0, lightenColor(liquidColor, 0.35)],
        [1, lightenColor(liquidColor, 0.6)],
      ]),
    )
  );
}

export function drawGlassRim(): string {
  return (
    strokePath(createEllipsePath(GLASS_RADIUS - 7), SHADOW_COLOR, 2, 0.14) +
    strokePath(
      createEllipsePath(GLASS_RADIUS - 1),
      createLinearGradient([
        [0, WHITE, 0.95],
        [0.5, WHITE, 0.5],
        [1, WHITE, 0.85],
      ]),
      7,
    ) +
    strokePath(createArcPath(GLASS_RADIUS - 12, 20, 62), WHITE, 3.5, 0.7)
  );
}

/** Bubbles that gather in rafts along the wall of the glass. */
export function drawFoam(random: Random, liquidColor: string, bubbleCount: number): string {
  const foamColor = lightenColor(liquidColor, 0.42);
  const raftAngles = [0, 130, 220].map((angle) => angle + random.getJitter(50));
  const rafts = raftAngles.map((angle) =>
    strokePath(createArcPath(GLASS_FILL_RADIUS - 6, angle - 34, angle + 34), foamColor, 30, 0.55),
  );
  const bubbles = drawRepeated(bubbleCount, () => {
    const radius = 2 + 6 * random.getNumber(0, 1) ** 3;
    const center = getPolarPoint(
      GLASS_FILL_RADIUS - radius - 34 * random.getNumber(0, 1) ** 2,
      random.pickItem(raftAngles) + random.getJitter(42),
    );
    return (
      fillCircle(center, radius, liquidColor, 0.7) +
      strokePath(
        createEllipsePath(radius, radius, center),
        lightenColor(liquidColor, 0.65),
        1.3,
        0.9,
      ) +
      fillCircle(getPolarPoint(radius * 0.45, 225, center), radius * 0.25, WHITE, 0.9)
    );
  });
  return (
    applyClip(
      applyBlur(
        strokePath(createEllipsePath(GLASS_FILL_RADIUS), foamColor, 14, 0.8) + rafts.join(''),
        4,
      ),
      createEllipsePath(GLASS_FILL_RADIUS),
    ) + bubbles
  );
}

/** The handle of a jar mug, on the left for a `side` of -1; draw it before the body. */
export function drawGlassHandle(side: number): string {
  const loop = `M${side * 170} 50C${side * 290} 50 ${side * 280} 180 ${side * 150} 200`;
  return (
    strokePath(loop, WHITE, 30, 0.45) +
    strokePath(loop, SHADOW_COLOR, 20, 0.08) +
    strokePath(loop, WHITE, 5, 0.7)
  );
}
