import { arrangeTopping } from '../arrangements/garnish';
import { getDough, type Dish } from '../dish';
import { darkenColor } from '../graphics/color';
import { createRectanglePath, mapRange, ORIGIN, transformPoint } from '../graphics/geometry';
import { createPiece, drawPieces, transformPieces, type Shape } from '../graphics/pieces';
import { applyTransform, fillPath } from '../graphics/svg';
import { drawBoard, drawParchment } from '../scene/vessels';
import { drawDough } from '../shapes/dough';

const SQUARES = { columnCount: 3, rowCount: 3, width: 132, height: 124 };
const FINGERS = { columnCount: 4, rowCount: 2, width: 96, height: 196 };
const GAP = 19;

export function drawBars(dish: Dish): string {
  const { random, title, toppings, layoutIndex } = dish;
  const { columnCount, rowCount, width, height } = /bar|flapjack/i.test(title) ? FINGERS : SQUARES;
  const dough = getDough(dish);
  const outline = createRectanglePath(width, height, 9);
  const extent = Math.hypot(width, height) / 2;
  const bar: Shape = {
    radius: 1,
    extent,
    material: 'dough',
    draw: () =>
      applyTransform(fillPath(outline, darkenColor(dough.color, 0.28)), { x: 2, y: 10 }) +
      drawDough(random, dough, outline, extent),
  };
  const angle = layoutIndex % 2 ? 8 : -7;
  const placements = mapRange(columnCount * rowCount, (index) => {
    const x = ((index % columnCount) - (columnCount - 1) / 2) * (width + GAP);
    const y = (Math.floor(index / columnCount) - (rowCount - 1) / 2) * (height + GAP + 4) - 4;
    return {
      ...transformPoint({ x, y: y + random.getJitter(4) }, { ...ORIGIN, angle }),
      angle: angle + random.getJitter(3.5),
    };
  });
  const top = { ...ORIGIN, radius: width * 0.46, aspectRatio: height / width };
  return (
    drawBoard(random, 580, 540) +
    applyTransform(drawParchment(random, 505, 490), { ...ORIGIN, angle: angle * 0.5 }) +
    drawPieces(
      placements.map((placement) => createPiece(bar, placement)),
      random,
    ) +
    drawPieces(
      placements.flatMap((placement) =>
        transformPieces(arrangeTopping(random, toppings, top, 0.3, 0.9), placement),
      ),
      random,
    )
  );
}
