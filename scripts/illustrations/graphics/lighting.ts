import { SHADOW_COLOR } from './color';
import { applyTransform, createDefinition, fillPath } from './svg';

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

interface MaterialProperties {
  /** Standard deviation of the blur that turns the silhouette into a height map. */
  bevel: number;
  height: number;
  gloss: number;
  /** Amplitude of the noise that is added to the height map. */
  roughness: number;
  shadowOffset: number;
}

const MATERIALS = {
  seed: { bevel: 0.9, height: 1.4, gloss: 0, roughness: 0, shadowOffset: 1.2 },
  strand: { bevel: 1.6, height: 2, gloss: 0.26, roughness: 0, shadowOffset: 2.6 },
  slice: { bevel: 1.7, height: 3, gloss: 0.4, roughness: 0, shadowOffset: 3.4 },
  leaf: { bevel: 3, height: 3.5, gloss: 0.15, roughness: 0, shadowOffset: 4 },
  chunk: { bevel: 3, height: 5.5, gloss: 0.5, roughness: 0, shadowOffset: 3.6 },
  whole: { bevel: 8, height: 15, gloss: 0.3, roughness: 0, shadowOffset: 8 },
  dough: { bevel: 4.5, height: 9, gloss: 0.12, roughness: 0.3, shadowOffset: 7 },
  sauce: { bevel: 2.2, height: 2.2, gloss: 0.6, roughness: 0, shadowOffset: 0.8 },
} satisfies Record<string, MaterialProperties>;

export type Material = keyof typeof MATERIALS;

const CANVAS_BOUNDS: Bounds = { left: -520, top: -400, right: 520, bottom: 400 };
const LIGHT_SOURCE = '<feDistantLight azimuth="230" elevation="50"/>';

// Maps the diffuse term of a level surface, sin(50°), to white, and steeper slopes to warm shade.
const WARM_SHADE_MATRIX = '.34 0 0 0 .745  .54 0 0 0 .59  .8 0 0 0 .39  0 0 0 0 1';

function applyFilter(
  markup: string,
  primitives: string,
  { left, top, right, bottom }: Bounds,
): string {
  const region = `x="${Math.floor(left)}" y="${Math.floor(top)}" width="${Math.ceil(right - left)}" height="${Math.ceil(bottom - top)}"`;
  const filter = createDefinition(
    'filter',
    `filterUnits="userSpaceOnUse" ${region} color-interpolation-filters="sRGB"`,
    primitives,
  );
  return `${filter.markup}<g filter="${filter.url}">${markup}</g>`;
}

function createHeightMap(bevel: number, roughness: number): string {
  const blur = `<feGaussianBlur in="SourceAlpha" stdDeviation="${bevel}" result="heightMap"/>`;
  if (roughness === 0) return blur;
  return `${blur}
    <feTurbulence type="fractalNoise" baseFrequency=".075" numOctaves="2"/>
    <feComposite in2="heightMap" operator="arithmetic" k2="${roughness}" k3="${1 - roughness}" result="heightMap"/>`;
}

/** Lights the image `input` with the height map, and names the output `lit`. */
function createLighting(input: string, height: number, gloss: number): string {
  const diffuse = `
    <feDiffuseLighting in="heightMap" surfaceScale="${height}">${LIGHT_SOURCE}</feDiffuseLighting>
    <feColorMatrix values="${WARM_SHADE_MATRIX}"/>
    <feComposite in2="${input}" operator="arithmetic" k1="1" result="lit"/>`;
  if (gloss === 0) return diffuse;
  return `${diffuse}
    <feSpecularLighting in="heightMap" surfaceScale="${height}" specularConstant="${gloss}" specularExponent="60">${LIGHT_SOURCE}</feSpecularLighting>
    <feComposite in2="lit" operator="atop" result="lit"/>`;
}

/** Gives flat artwork a lit edge and a drop shadow. Apply it outside any rotation. */
export function applyMaterial(markup: string, material: Material, bounds = CANVAS_BOUNDS): string {
  const { bevel, height, gloss, roughness, shadowOffset } = MATERIALS[material];
  const primitives = `
    ${createHeightMap(bevel, roughness)}
    ${createLighting('SourceGraphic', height, gloss)}
    <feGaussianBlur in="SourceAlpha" stdDeviation="${shadowOffset}"/>
    <feOffset dx="${shadowOffset * 0.7}" dy="${shadowOffset}"/>
    <feColorMatrix values="0 0 0 0 .2  0 0 0 0 .07  0 0 0 0 .02  0 0 0 .38 0"/>
    <feComposite in="lit"/>`;
  return applyFilter(markup, primitives, bounds);
}

/** A glossy square of `color` whose relief is the alpha channel of `heightMarkup`. */
export function drawRelief(
  heightMarkup: string,
  color: string,
  radius: number,
  roughness: number,
): string {
  const primitives = `
    ${createHeightMap(5, roughness)}
    <feFlood flood-color="${color}" result="base"/>
    ${createLighting('base', 9, 0.36)}
    <feGaussianBlur stdDeviation=".9"/>`;
  const extent = radius + 12;
  return applyFilter(heightMarkup, primitives, {
    left: -extent,
    top: -extent,
    right: extent,
    bottom: extent,
  });
}

export function applyBlur(markup: string, deviation: number): string {
  return applyFilter(markup, `<feGaussianBlur stdDeviation="${deviation}"/>`, CANVAS_BOUNDS);
}

/** The soft shadow and the contact shadow of an object that is `elevation` pixels tall. */
export function drawCastShadow(outline: string, elevation: number): string {
  const drawShadow = (offset: number, opacity: number): string =>
    applyBlur(
      applyTransform(fillPath(outline, SHADOW_COLOR, opacity), { x: offset * 0.8, y: offset }),
      offset * 0.6,
    );
  return drawShadow(elevation, 0.3) + drawShadow(elevation / 4, 0.26);
}

/** Shades the side of a large pile that faces away from the light, which gives it volume. */
export function applyMoundShading(markup: string): string {
  const primitives = `
    <feGaussianBlur in="SourceAlpha" stdDeviation="26"/>
    <feOffset dx="-20" dy="-26"/>
    <feColorMatrix values="0 0 0 0 .22  0 0 0 0 .1  0 0 0 0 .02  0 0 0 -.26 .26"/>
    <feComposite in2="SourceGraphic" operator="atop"/>`;
  return applyFilter(markup, primitives, CANVAS_BOUNDS);
}
