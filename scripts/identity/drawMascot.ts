import {
  MASCOT_COLORS,
  MASCOT_FACE,
  MASCOT_LEAVES,
  MASCOT_PATHS,
} from '@/constants/mascotGeometry';

function drawEllipses(
  ellipses: readonly { cx: number; cy: number; rx: number; ry: number }[],
  fill: string,
): string {
  return ellipses
    .map(
      ({ cx, cy, rx, ry }) =>
        `<ellipse cx="${cx}" cy="${cy}" rx="${rx}" ry="${ry}" fill="${fill}"/>`,
    )
    .join('');
}

function drawLine(pathData: string, stroke: string): string {
  return `<path d="${pathData}" fill="none" stroke="${stroke}" stroke-width="4" stroke-linecap="round"/>`;
}

/** SVG markup of the fully grown mascot, in the coordinates of MASCOT_VIEW_BOX. */
export function drawMascot(): string {
  const leaves = [...MASCOT_LEAVES].reverse().map(
    ({ transform, color }) => `<g transform="${transform}">
      <path d="${MASCOT_PATHS.leaf}" fill="${color}"/>
      ${drawLine(MASCOT_PATHS.leafVeins, MASCOT_COLORS.leafVeins)}
    </g>`,
  );
  const eyeHighlights = MASCOT_FACE.eyeHighlights.map(({ cx, cy, r }) => ({
    cx,
    cy,
    rx: r,
    ry: r,
  }));
  return `
    <radialGradient id="body" cx=".35" cy=".3" r=".8">
      <stop stop-color="${MASCOT_COLORS.bodyHighlight}"/>
      <stop offset="1" stop-color="${MASCOT_COLORS.bodyShadow}"/>
    </radialGradient>
    ${leaves.join('')}
    <path d="${MASCOT_PATHS.body}" fill="url(#body)"/>
    ${drawEllipses(MASCOT_FACE.eyes, MASCOT_COLORS.face)}
    ${drawEllipses(eyeHighlights, MASCOT_COLORS.eyeHighlight)}
    ${drawLine(MASCOT_PATHS.smile, MASCOT_COLORS.face)}
    <g opacity=".6">${drawEllipses(MASCOT_FACE.cheeks, MASCOT_COLORS.cheek)}</g>`;
}

/** A white silhouette with the face cut out: Android reads only the alpha channel of these icons. */
export function drawMascotSilhouette(): string {
  const leaves = [...MASCOT_LEAVES].reverse().map(
    ({ transform }) => `<g transform="${transform}">
      <path d="${MASCOT_PATHS.leaf}" fill="white" stroke="black" stroke-width="7" paint-order="stroke"/>
      <path d="M0 4V-30" stroke="white" stroke-width="6"/>
    </g>`,
  );
  return `
    <mask id="silhouette">
      ${leaves.join('')}
      <path d="${MASCOT_PATHS.body}" fill="white"/>
      ${drawEllipses(MASCOT_FACE.eyes, 'black')}
      ${drawLine(MASCOT_PATHS.smile, 'black')}
    </mask>
    <rect x="-150" y="-150" width="300" height="300" fill="white" mask="url(#silhouette)"/>`;
}
