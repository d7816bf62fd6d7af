import { getDistance, transformPoint, type Transform } from './geometry';
import { applyMaterial, type Bounds, type Material } from './lighting';
import type { Random } from './random';
import { applyTransform } from './svg';

/** One piece of food or one prop, drawn about the origin with its long axis vertical. */
export interface Shape {
  /** The radius of a circle of about the same area; sets the spacing in an arrangement. */
  radius: number;
  /** The distance to the farthest point, for a shape that is much longer than it is wide. */
  extent?: number;
  material: Material;
  /** The artwork contains its own highlight, so it must not be rotated. */
  isUpright?: boolean;
  /** Looks best overlapping its neighbours in a row, as slices do. */
  isShingled?: boolean;
  draw(random: Random): string;
}

export interface Piece extends Required<Transform> {
  shape: Shape;
}

interface Layer {
  depth: number;
  material: Material;
  pieces: Piece[];
}

const SHADOW_MARGIN = 26;

export function createPiece(shape: Shape, { x, y, angle = 0, scale = 1 }: Transform): Piece {
  return { shape, x, y, angle, scale };
}

export function transformPieces(pieces: readonly Piece[], transform: Transform): Piece[] {
  return pieces.map((piece) => ({
    shape: piece.shape,
    ...transformPoint(piece, transform),
    angle: piece.angle + (transform.angle ?? 0),
    scale: piece.scale * (transform.scale ?? 1),
  }));
}

export function getShapeExtent(shape: Shape): number {
  return shape.extent ?? shape.radius;
}

function hasOverlap(first: Piece, second: Piece): boolean {
  const contactDistance = first.shape.radius * first.scale + second.shape.radius * second.scale;
  return getDistance(first, second) < contactDistance * 0.85;
}

/** Pieces that do not overlap share a layer, because a lighting filter per piece is too slow. */
function groupIntoLayers(pieces: readonly Piece[]): Layer[] {
  const layers: Layer[] = [];
  for (const piece of pieces) {
    const { material } = piece.shape;
    const coveredLayers = layers.filter((layer) =>
      layer.pieces.some((other) => hasOverlap(piece, other)),
    );
    const depth = Math.max(0, ...coveredLayers.map((layer) => layer.depth + 1));
    const layer = layers.find((other) => other.depth === depth && other.material === material);
    if (layer) layer.pieces.push(piece);
    else layers.push({ depth, material, pieces: [piece] });
  }
  return layers.sort((first, second) => first.depth - second.depth);
}

function getBounds(pieces: readonly Piece[]): Bounds {
  const getMargin = ({ shape, scale }: Piece): number =>
    getShapeExtent(shape) * scale * 1.3 + SHADOW_MARGIN;
  return {
    left: Math.min(...pieces.map((piece) => piece.x - getMargin(piece))),
    top: Math.min(...pieces.map((piece) => piece.y - getMargin(piece))),
    right: Math.max(...pieces.map((piece) => piece.x + getMargin(piece))),
    bottom: Math.max(...pieces.map((piece) => piece.y + getMargin(piece))),
  };
}

/** Draws `pieces` lit and with shadows; a later piece lies on top of an earlier one. */
export function drawPieces(pieces: readonly Piece[], random: Random): string {
  const drawPiece = ({ shape, angle, ...transform }: Piece): string =>
    applyTransform(shape.draw(random), { ...transform, angle: shape.isUpright ? 0 : angle });
  return groupIntoLayers(pieces)
    .map((layer) =>
      applyMaterial(layer.pieces.map(drawPiece).join(''), layer.material, getBounds(layer.pieces)),
    )
    .join('');
}
