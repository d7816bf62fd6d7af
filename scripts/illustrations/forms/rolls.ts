import { arrangeGarnish } from '../arrangements/garnish';
import { arrangeHeap, createCircularArea } from '../arrangements/patterns';
import { getContainerFood, getFillingColor, type Dish } from '../dish';
import { lightenColor } from '../graphics/color';
import { getPolarPoint, mapRange, type Point } from '../graphics/geometry';
import { createPiece, drawPieces, type Piece } from '../graphics/pieces';
import { applyCut, filterByRole } from '../ingredients/food';
import { drawTray } from '../scene/vessels';
import { createCylinderWall, createRollFace } from '../shapes/containers';
import { createCrumb } from '../shapes/cuts';

const ROLL_RADIUS = 72;
const ROLL_HEIGHT = 26;

const GRID_CENTERS = mapRange(9, (index) => ({
  x: ((index % 3) - 1) * 160,
  y: (Math.floor(index / 3) - 1) * 160,
}));

function arrangeFilling({ random, toppings }: Dish, center: Point): Piece[] {
  const startAngle = random.getNumber(0, 360);
  return filterByRole(toppings, 'piece', 'leaf').flatMap((food, index, foods) => {
    const area = createCircularArea(
      22,
      getPolarPoint(foods.length > 1 ? 21 : 0, startAngle + (index * 360) / foods.length, center),
    );
    const { shape } = applyCut(food, 'diced');
    return arrangeHeap(random, [shape], area, {
      coverage: 1.3,
      scale: 20 / shape.radius,
    });
  });
}

export function drawRolls(dish: Dish): string {
  const { random, glaze, toppings } = dish;
  const wrapper = getContainerFood(dish);

  const fillingColor = getFillingColor(dish);

  const centers = GRID_CENTERS.map(({ x, y }) => ({
    x: x + random.getJitter(5),
    y: y - ROLL_HEIGHT / 2 + random.getJitter(4),
  }));
  const wall = createCylinderWall(wrapper.skin, ROLL_RADIUS - 1, ROLL_HEIGHT);
  const face = createRollFace(wrapper, fillingColor, ROLL_RADIUS, 1);
  const grain = createCrumb({ flesh: lightenColor(fillingColor, 0.5), skin: fillingColor }, 7);
  return (
    drawTray(glaze, 556, 556) +
    [
      centers.map((center) => createPiece(wall, center)),
      centers.map((center) => createPiece(face, center)),
      centers.flatMap((center) =>
        arrangeHeap(random, [grain], createCircularArea(62, center), {
          coverage: 0.6,
        }),
      ),
      centers.flatMap((center) => [
        ...arrangeFilling(dish, center),
        ...arrangeGarnish(random, toppings, createCircularArea(48, center), 0.75),
      ]),
    ]
      .map((pieces) => drawPieces(pieces, random))
      .join('')
  );
}
