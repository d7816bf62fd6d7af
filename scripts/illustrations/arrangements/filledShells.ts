import { getFillingColor, type Dish } from '../dish';
import { lightenColor } from '../graphics/color';
import { ORIGIN, type Transform } from '../graphics/geometry';
import {
  createPiece,
  drawPieces,
  transformPieces,
  type Piece,
  type Shape,
} from '../graphics/pieces';
import { filterByRole } from '../ingredients/food';
import { createDollop } from '../scene/puree';
import { createCrumb } from '../shapes/cuts';
import { arrangeTopping } from './garnish';
import { arrangeHeap, type Area } from './patterns';

export interface ShellLayout {
  shell: Shape;
  /** The hollow of the shell, in the coordinates of the shell. */
  cavity: Area;
  placements: Transform[];
}

/** Draws a copy of `shell` at each placement, with the filling and the toppings of `dish` in it. */
export function drawFilledShells(dish: Dish, { shell, cavity, placements }: ShellLayout): string {
  const { random, toppings } = dish;
  const fillingColor = getFillingColor(dish);
  const filling = createDollop(fillingColor, cavity.radius, cavity.aspectRatio);
  const isCoarse = filterByRole(dish.mixture ?? [], 'sprinkle').length > 0;
  const crumb = createCrumb({ flesh: lightenColor(fillingColor, 0.3), skin: fillingColor }, 8);
  const toppingScale = Math.min(1.05, 0.6 + cavity.radius / 150);
  const drawAtPlacements = (arrangePieces: () => Piece[]): string =>
    drawPieces(
      placements.flatMap((placement) => transformPieces(arrangePieces(), placement)),
      random,
    );
  return (
    drawAtPlacements(() => [createPiece(shell, ORIGIN)]) +
    drawAtPlacements(() => [createPiece(filling, cavity)]) +
    drawAtPlacements(() =>
      arrangeHeap(random, isCoarse ? [crumb] : [], cavity, { coverage: 0.8 }),
    ) +
    drawAtPlacements(() => arrangeTopping(random, toppings, cavity, 0.62, toppingScale))
  );
}
