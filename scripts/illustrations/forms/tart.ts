import { arrangeTopping } from '../arrangements/garnish';
import { arrangeArc, createCircularArea } from '../arrangements/patterns';
import { createDough, getFillingColor, type Dish } from '../dish';
import { createSectorPath, getPolarPoint, ORIGIN } from '../graphics/geometry';
import { applyMaterial, drawCastShadow } from '../graphics/lighting';
import { drawPieces } from '../graphics/pieces';
import { applyClip, applyTransform } from '../graphics/svg';
import { filterByRole } from '../ingredients/food';
import { drawPuree } from '../scene/puree';
import { drawPlate, drawWallShadow } from '../scene/vessels';
import { drawCrust } from '../shapes/dough';

const CRUST_RADIUS = 226;
const FILLING_RADIUS = 192;
const SLICE_SWEEP = 52;

function drawWholeTart(dish: Dish): string {
  const { random, bases, toppings } = dish;
  const slices = filterByRole(toppings, 'piece').find(({ shape }) => shape.isShingled);
  const rosette = slices
    ? [138, 54].flatMap((radius) =>
        arrangeArc(random, [slices.shape], { radius, scale: 1.1, spacing: 2.2 }),
      )
    : [];
  return (
    applyMaterial(drawCrust(random, createDough(bases), CRUST_RADIUS), 'dough') +
    drawPuree(random, getFillingColor(dish), FILLING_RADIUS, 'thick') +
    drawWallShadow(FILLING_RADIUS) +
    drawPieces(
      [
        ...rosette,
        ...arrangeTopping(
          random,
          toppings.filter((food) => food !== slices),
          createCircularArea(176),
          slices ? 0.13 : 0.6,
          1,
        ),
      ],
      random,
    )
  );
}

/** A tart with one slice pulled out. */
export function drawTart(dish: Dish): string {
  const sliceAngle = dish.random.getNumber(10, 120);
  const tart = drawWholeTart(dish);
  const drawSector = (startAngle: number, endAngle: number): string =>
    drawCastShadow(createSectorPath(CRUST_RADIUS - 6, startAngle, endAngle), 9) +
    applyClip(tart, createSectorPath(CRUST_RADIUS + 30, startAngle, endAngle));
  return (
    drawPlate(dish.random, dish.glaze) +
    applyTransform(
      drawSector(sliceAngle + SLICE_SWEEP, sliceAngle + 360),
      getPolarPoint(-8, sliceAngle + SLICE_SWEEP / 2, ORIGIN),
    ) +
    applyTransform(
      drawSector(sliceAngle, sliceAngle + SLICE_SWEEP),
      getPolarPoint(34, sliceAngle + SLICE_SWEEP / 2),
    )
  );
}
