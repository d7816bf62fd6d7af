import { getFillingColor, type Dish } from '../dish';
import { ORIGIN, type Transform } from '../graphics/geometry';
import {
  createPiece,
  drawPieces,
  transformPieces,
  type Piece,
  type Shape,
} from '../graphics/pieces';
import { createDollop } from '../scene/puree';
import type { Area } from './patterns';
import { arrangeTopping } from './portions';

export interface ShellLayout {
  shell: Shape;
  /** The hollow of the shell, in the coordinates of the shell. */
  cavity: Area;
  placements: Transform[];
}

/** Draws a copy of `shell` at each placement, with the filling and the toppings of `dish` in it. */
export function drawFilledShells(dish: Dish, { shell, cavity, placements }: ShellLayout): string {
  const { random, toppings } = dish;
  const filling = createDollop(getFillingColor(dish), cavity.radius, cavity.aspectRatio);
  const toppingScale = Math.min(0.9, 0.42 + cavity.radius / 150);
  const drawAtPlacements = (arrangePieces: () => Piece[]): string =>
    drawPieces(
      placements.flatMap((placement) => transformPieces(arrangePieces(), placement)),
      random,
    );
  return (
    drawAtPlacements(() => [createPiece(shell, ORIGIN)]) +
    drawAtPlacements(() => [createPiece(filling, cavity)]) +
    drawAtPlacements(() => arrangeTopping(random, toppings, cavity, 0.8, toppingScale))
  );
}
