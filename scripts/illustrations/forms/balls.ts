import { arrangeGarnish } from '../arrangements/garnish';
import { arrangeHeap, createCircularArea, getRingPoints } from '../arrangements/patterns';
import { getDough, type Dish } from '../dish';
import { SHADOW_COLOR } from '../graphics/color';
import { createBlobPath, mapRange, ORIGIN, type Point } from '../graphics/geometry';
import { createPiece, drawPieces, type Shape } from '../graphics/pieces';
import { getCyclicItem } from '../graphics/random';
import { createRadialGradient, fillCircle } from '../graphics/svg';
import { applyCut, filterByRole } from '../ingredients/food';
import { drawBowl, drawPlate, drawTray } from '../scene/vessels';
import { drawDough } from '../shapes/dough';

const BALL_RADIUS = 70;
const SPHERE_SHADING = createRadialGradient(
  [
    [0, '#FFF2D0', 0.3],
    [0.4, '#FFF2D0', 0],
    [0.42, SHADOW_COLOR, 0],
    [1, SHADOW_COLOR, 0.55],
  ],
  { x: 0.36, y: 0.32 },
  0.72,
);

/** Each layout is a list of tiers, from the bottom up. */
const LAYOUTS: { drawVessel: (dish: Dish) => string; tiers: Point[][] }[] = [
  {
    drawVessel: ({ random, glaze }) => drawBowl(random, glaze),
    tiers: [getRingPoints(7, 160, 10), getRingPoints(3, 78, 40)],
  },
  {
    drawVessel: ({ glaze }) => drawTray(glaze, 550, 550),
    tiers: [
      mapRange(9, (index) => ({
        x: ((index % 3) - 1) * 156,
        y: (Math.floor(index / 3) - 1) * 156,
      })),
    ],
  },
  {
    drawVessel: ({ random, glaze }) => drawPlate(random, glaze),
    tiers: [[ORIGIN, ...getRingPoints(6, 156, 15)]],
  },
];

export function drawBalls(dish: Dish): string {
  const { random, toppings, layoutIndex } = dish;
  const dough = getDough(dish);
  const ball: Shape = {
    radius: 1,
    extent: BALL_RADIUS,
    material: 'dough',
    draw: () =>
      drawDough(
        random,
        dough,
        createBlobPath(random, BALL_RADIUS, { irregularity: 0.035 }),
        BALL_RADIUS,
      ),
  };
  const coatings = filterByRole(toppings, 'sprinkle', 'piece', 'dusting', 'herb')
    .map((food) => applyCut(food, 'minced').shape)
    .filter(({ radius }) => radius < 17);
  const { drawVessel, tiers } = getCyclicItem(LAYOUTS, layoutIndex);

  const drawTier = (points: Point[]): string => {
    const centers = points.map(({ x, y }) => ({
      x: x + random.getJitter(5),
      y: y + random.getJitter(5),
    }));
    const coating = centers.flatMap((center, index) =>
      arrangeHeap(random, coatings, createCircularArea(BALL_RADIUS - 2, center), {
        coverage:
          (index % 2 ? 0.022 : 0.042) * Math.min(6, ...coatings.map(({ radius }) => radius)),
        scale: 0.95,
      }),
    );
    return (
      drawPieces(
        centers.map((center) => createPiece(ball, center)),
        random,
      ) +
      drawPieces(coating, random) +
      centers.map((center) => fillCircle(center, BALL_RADIUS, SPHERE_SHADING)).join('')
    );
  };
  return (
    drawVessel(dish) +
    drawPieces(arrangeGarnish(random, toppings, createCircularArea(225)), random) +
    tiers.map(drawTier).join('')
  );
}
