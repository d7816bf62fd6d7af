import { arrangeHeap, createCircularArea, getRingPoints } from '../arrangements/patterns';
import { arrangeGarnish } from '../arrangements/portions';
import { getContainerFood, getFillingColor, type Dish } from '../dish';
import { getPolarPoint, mapRange, ORIGIN, type Point } from '../graphics/geometry';
import { createPiece, drawPieces, type Piece } from '../graphics/pieces';
import { applyCut, filterByRole } from '../ingredients/food';
import { drawPlate, drawTray } from '../scene/vessels';
import { createCylinderWall, createRollFace } from '../shapes/containers';
import { createCrumb } from '../shapes/cuts';

const ROLL_RADIUS = 72;
const ROLL_HEIGHT = 26;

const RING_CENTERS = [ORIGIN, ...getRingPoints(6, 162, 0)];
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
    const { shape } = applyCut(
      food,
      food.shape.material === 'strand' || food.role === 'leaf' ? 'minced' : 'diced',
    );
    return arrangeHeap(random, [shape], area, {
      coverage: 1.3,
      scale: Math.min(1.05, 22 / shape.radius),
    });
  });
}

export function drawRolls(dish: Dish): string {
  const { random, glaze, toppings, variantIndex } = dish;
  const wrapper = getContainerFood(dish);
  const isNori = wrapper.id === 'nori-sheet';
  const fillingColor = getFillingColor(dish);
  const isOnTray = variantIndex % 2 === 0;
  const centers = (isOnTray ? GRID_CENTERS : RING_CENTERS).map(({ x, y }) => ({
    x: x + random.getJitter(5),
    y: y - ROLL_HEIGHT / 2 + random.getJitter(4),
  }));
  const wall = createCylinderWall(
    isNori ? wrapper.skin : wrapper.flesh,
    ROLL_RADIUS - 1,
    ROLL_HEIGHT,
  );
  const face = createRollFace(wrapper, fillingColor, ROLL_RADIUS, isNori ? 1 : 3);
  const grain = createCrumb({ flesh: fillingColor, skin: fillingColor }, 6);
  return (
    (isOnTray ? drawTray(glaze, 556, 556) : drawPlate(random, glaze)) +
    [
      centers.map((center) => createPiece(wall, center)),
      centers.map((center) => createPiece(face, center)),
      centers.flatMap((center) =>
        arrangeHeap(random, [grain], createCircularArea(isNori ? 62 : 46, center), {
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
