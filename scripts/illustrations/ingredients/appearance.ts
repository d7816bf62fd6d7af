import { blendColors, lightenColor } from '../graphics/color';
import type { Shape } from '../graphics/pieces';
import { createBaton, createCrescent, createCrumb, createCube } from '../shapes/cuts';
import { createLeaf, type LeafOptions } from '../shapes/leaves';
import { createDusting, createNutFlake } from '../shapes/nuts';
import type { ProduceColors } from '../shapes/shading';
import { createRoundSlice } from '../shapes/slices';
import { createFlake, createRibbon, createShred } from '../shapes/strands';
import type { Cut } from './cut';

/** Decides where an arrangement puts an ingredient, and how much of it. */
export type Role = 'piece' | 'leaf' | 'herb' | 'sprinkle' | 'dusting' | 'liquid' | 'wedge';

export interface Appearance extends ProduceColors {
  role: Role;
  pureeColor: string;
  /** How strongly a gram colours a purée, relative to a gram of pale fruit. */
  tintStrength: number;
  /** Used when the recipe names no cut, or one that is missing from `cutShapes`. */
  defaultShape: Shape;
  cutShapes: Partial<Record<Cut, Shape>>;
  /** The uncut ingredient, shown beside the dish. */
  prop?: Shape;
  leaf?: LeafOptions;
}

export type AppearancesById = Record<string, Appearance>;

/** A halved fruit keeps its default shape unless its appearance says otherwise. */
type KnifeCut = Exclude<Cut, 'halved'>;

interface ProduceOptions extends Partial<Record<KnifeCut, Shape>> {
  pureeColor?: string;
  tintStrength?: number;
  defaultCut?: KnifeCut;
  prop?: Shape;
  /** The skin is removed before cutting. */
  isPeeled?: boolean;
}

/** A fruit or vegetable that takes every knife cut; `options` replaces the generic shape of a cut. */
export function defineProduce(colors: ProduceColors, options: ProduceOptions): Appearance {
  const {
    pureeColor = colors.flesh,
    tintStrength = 1,
    defaultCut = 'sliced',
    prop,
    isPeeled,
    ...shapes
  } = options;
  const cutColors = isPeeled ? { flesh: colors.flesh, skin: colors.flesh } : colors;
  const cutShapes: Record<KnifeCut, Shape> = {
    diced: createCube(cutColors),
    minced: createCube(cutColors, 20),
    shredded: createShred({
      ...cutColors,
      skin: blendColors(cutColors.flesh, cutColors.skin, 0.3),
    }),
    ribbon: createRibbon(cutColors),
    baton: createBaton(cutColors, 96, 17),
    wedge: createCrescent(cutColors),
    sliced: createRoundSlice(cutColors, 34),
    ...shapes,
  };
  return {
    ...cutColors,
    role: 'piece',
    pureeColor,
    tintStrength,
    defaultShape: cutShapes[defaultCut],
    cutShapes,
    prop,
  };
}

/** An ingredient that looks the same however the recipe prepares it. */
export function defineUncut(
  role: Role,
  pureeColor: string,
  tintStrength: number,
  shape: Shape,
  prop?: Shape,
): Appearance {
  return {
    flesh: pureeColor,
    skin: pureeColor,
    role,
    pureeColor,
    tintStrength,
    defaultShape: shape,
    cutShapes: {},
    prop,
  };
}

export function defineLeaf(
  leaf: LeafOptions,
  pureeColor: string,
  tintStrength: number,
): Appearance {
  const colors = { flesh: leaf.baseColor ?? lightenColor(leaf.color, 0.2), skin: leaf.color };
  const shred = createShred(colors, 96, 21, 0.26);
  const chopped = createLeaf({
    ...leaf,
    length: 70,
    width: Math.min(leaf.width, 58),
    stemLength: 0,
  });
  return {
    ...colors,
    role: 'leaf',
    pureeColor,
    tintStrength,
    defaultShape: createLeaf(leaf),
    cutShapes: {
      shredded: shred,
      ribbon: shred,
      sliced: shred,
      diced: chopped,
      minced: createFlake(leaf.color, 30, 16),
    },
    prop: createLeaf(leaf),
    leaf,
  };
}

export function defineHerb(color: string, shape: Shape, prop = shape): Appearance {
  const fleck = createFlake(color, 20, 12);
  return {
    ...defineUncut('herb', color, 5, shape, prop),
    cutShapes: { minced: fleck, diced: fleck },
  };
}

export function defineNut(colors: ProduceColors, shape: Shape): Appearance {
  const crumb = createCrumb(colors, 10);
  return {
    ...defineUncut('piece', blendColors(colors.flesh, colors.skin, 0.14), 1.4, shape, shape),
    ...colors,
    cutShapes: { diced: crumb, minced: crumb, sliced: createNutFlake(colors) },
  };
}

export function defineSpice(color: string, tintStrength: number, prop?: Shape): Appearance {
  return defineUncut('dusting', color, tintStrength, createDusting(color), prop);
}

export function defineLiquid(color: string, tintStrength: number): Appearance {
  return defineUncut('liquid', color, tintStrength, createCrumb({ flesh: color, skin: color }));
}
