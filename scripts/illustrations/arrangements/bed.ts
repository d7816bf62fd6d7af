import type { Dish } from '../dish';
import { blendColors, darkenColor, lightenColor } from '../graphics/color';
import { ORIGIN } from '../graphics/geometry';
import { applyMoundShading } from '../graphics/lighting';
import { drawPieces } from '../graphics/pieces';
import type { Random } from '../graphics/random';
import { createRadialGradient, fillCircle } from '../graphics/svg';
import { getPureeColor, type Food } from '../ingredients/food';
import { createCrumb } from '../shapes/cuts';
import { arrangeArc, arrangeHeap, createCircularArea } from './patterns';
import { getShapes } from './portions';

const DRESSING_STRENGTH = 0.85;

/** The shaded depth of a pile of `foods`, which shows in the gaps between its top pieces. */
export function drawUnderlay(foods: readonly Food[], radius: number): string {
  const color = darkenColor(getPureeColor(foods), 0.28);
  return fillCircle(
    ORIGIN,
    radius,
    createRadialGradient([
      [0.9, color],
      [1, color, 0],
    ]),
  );
}

/** A full bed of `foods`, with whole leaves pointing outwards around its edge. */
export function drawBed(
  random: Random,
  foods: readonly Food[],
  radius: number,
  scale = 1.15,
): string {
  const shapes = getShapes(foods);
  const leaves = shapes.filter(({ material }) => material === 'leaf');
  const others = shapes.filter((shape) => !leaves.includes(shape));
  const edge = [
    ...arrangeArc(random, leaves, { radius: radius - 60, spacing: 1.2, tilt: 24, scale }),
    ...arrangeArc(random, leaves.length > 0 ? [] : others, {
      radius: radius - 8 - Math.max(...shapes.map((shape) => shape.radius)) * scale,
      spacing: 1.3,
      tilt: 72,
      scale,
    }),
  ];
  const heap = arrangeHeap(
    random,
    shapes,
    createCircularArea(leaves.length > 0 ? radius - 26 : radius),
    { coverage: 1.75, scale },
  );
  return applyMoundShading(
    drawUnderlay(foods, radius - 12) + drawPieces([...random.shuffleItems(edge), ...heap], random),
  );
}

function dressGrain(food: Food, dressingColor: string): Food {
  const pureeColor = blendColors(food.pureeColor, dressingColor, DRESSING_STRENGTH);
  return {
    ...food,
    pureeColor,
    shape: createCrumb({ flesh: lightenColor(pureeColor, 0.22), skin: pureeColor }, 8.5),
  };
}

/** A bed of the bases of `dish`; the grains among them take the colour of its mixture. */
export function drawDressedBed(
  { random, bases, mixture, pureeColor }: Dish,
  radius: number,
): string {
  const leaves = bases.filter(({ shape }) => shape.material === 'leaf');
  const others = bases
    .filter((food) => !leaves.includes(food))
    .map((food) => (mixture ? dressGrain(food, pureeColor) : food));
  return (
    (leaves.length > 0 ? drawBed(random, leaves, radius + 14) : '') +
    (others.length > 0 ? drawBed(random, others, leaves.length > 0 ? radius - 30 : radius) : '')
  );
}
