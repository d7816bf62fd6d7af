import { createHash } from 'node:crypto';

import {
  createEllipsePath,
  formatPoint,
  getPolarPoint,
  mapRange,
  type Point,
  type Transform,
} from './geometry';

/** A gradient, clip path or filter. Its id is a hash of its content, so equal ones share an id. */
export interface Definition {
  url: string;
  markup: string;
}

export type Paint = string | Definition;
export type GradientStop = [offset: number, color: string, opacity?: number];

export interface Size {
  width: number;
  height: number;
}

export function createDefinition(tagName: string, attributes: string, content: string): Definition {
  const id = `d${createHash('sha1')
    .update(tagName + attributes + content)
    .digest('hex')
    .slice(0, 10)}`;
  return {
    url: `url(#${id})`,
    markup: `<defs><${tagName} id="${id}" ${attributes}>${content}</${tagName}></defs>`,
  };
}

function formatStops(stops: GradientStop[]): string {
  return stops
    .map(
      ([offset, color, opacity = 1]) =>
        `<stop offset="${offset}" stop-color="${color}" stop-opacity="${opacity}"/>`,
    )
    .join('');
}

/** `center` and `radius` are fractions of the bounding box of the painted shape. */
export function createRadialGradient(
  stops: GradientStop[],
  center: Point = { x: 0.5, y: 0.5 },
  radius = 0.5,
): Definition {
  return createDefinition(
    'radialGradient',
    `cx="${center.x}" cy="${center.y}" r="${radius}"`,
    formatStops(stops),
  );
}

/** The default `angle` runs from the light source, at the top left, to the bottom right. */
export function createLinearGradient(stops: GradientStop[], angle = 45): Definition {
  const start = getPolarPoint(-0.5, angle, { x: 0.5, y: 0.5 });
  const end = getPolarPoint(0.5, angle, { x: 0.5, y: 0.5 });
  const attributes = `x1="${start.x.toFixed(2)}" y1="${start.y.toFixed(2)}" x2="${end.x.toFixed(2)}" y2="${end.y.toFixed(2)}"`;
  return createDefinition('linearGradient', attributes, formatStops(stops));
}

function resolvePaint(paint: Paint): Definition {
  return typeof paint === 'string' ? { url: paint, markup: '' } : paint;
}

export function fillPath(pathData: string, paint: Paint, opacity = 1): string {
  const { url, markup } = resolvePaint(paint);
  return `${markup}<path d="${pathData}" fill="${url}" fill-opacity="${opacity}"/>`;
}

export function strokePath(pathData: string, paint: Paint, width: number, opacity = 1): string {
  const { url, markup } = resolvePaint(paint);
  return `${markup}<path d="${pathData}" fill="none" stroke="${url}" stroke-width="${width}" stroke-opacity="${opacity}"/>`;
}

export function fillCircle(center: Point, radius: number, paint: Paint, opacity = 1): string {
  return fillPath(createEllipsePath(radius, radius, center), paint, opacity);
}

export function drawRepeated(count: number, drawItem: (index: number) => string): string {
  return mapRange(count, drawItem).join('');
}

/** Draws `count` items, each rotated about the origin by an equal step. */
export function drawRadially(count: number, drawItem: (index: number) => string): string {
  return drawRepeated(count, (index) =>
    applyTransform(drawItem(index), { x: 0, y: 0, angle: (index * 360) / count }),
  );
}

export function drawMirrored(markup: string): string {
  return `${markup}<g transform="scale(-1 1)">${markup}</g>`;
}

export function applyTransform(markup: string, { x, y, angle = 0, scale = 1 }: Transform): string {
  return `<g transform="translate(${formatPoint({ x, y })}) rotate(${angle.toFixed(1)}) scale(${scale.toFixed(3)})">${markup}</g>`;
}

export function applyClip(markup: string, pathData: string): string {
  const clip = createDefinition('clipPath', '', `<path d="${pathData}"/>`);
  return `${clip.markup}<g clip-path="${clip.url}">${markup}</g>`;
}

/** Lighting filters treat the edge of the canvas as the edge of a shape, so a margin is drawn and cropped. */
const BLEED_PX = 24;

/** A document of `size` plus the bleed, with its origin at the centre and each definition kept once. */
export function createDocument(markup: string, size: Size): string {
  const width = size.width + 2 * BLEED_PX;
  const height = size.height + 2 * BLEED_PX;
  const definitionPattern = /<defs>.*?<\/defs>/gs;
  const definitions = [...new Set(markup.match(definitionPattern))].join('');
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" ` +
    `viewBox="${-width / 2} ${-height / 2} ${width} ${height}" stroke-linecap="round" stroke-linejoin="round">` +
    `${definitions}${markup.replace(definitionPattern, '')}</svg>`
  );
}
