import { lightenColor } from '../graphics/color';
import { createDriedFruit, createSphere } from '../shapes/berries';
import { createCrumb, createCube } from '../shapes/cuts';
import {
  ALMOND,
  CASHEW,
  CINNAMON_STICK,
  createLobedNut,
  createRoundNut,
  createSeed,
  OAT_FLAKE,
} from '../shapes/nuts';
import { createRoundSlice } from '../shapes/slices';
import { createFlake, createRing, createShred } from '../shapes/strands';
import {
  defineLiquid,
  defineNut,
  defineSpice,
  defineUncut,
  type Appearance,
  type AppearancesById,
} from './appearance';

const DRIED_FIG_SLICE = {
  ...createRoundSlice({ flesh: '#D9A45A', skin: '#8A5630' }, 21, 'driedFig'),
  isShingled: false,
};

function defineSeed(
  pureeColor: string,
  colors: string[],
  length: number,
  width: number,
): Appearance {
  return defineUncut('sprinkle', pureeColor, 1.4, createSeed(colors, length, width));
}

function defineDriedFruit(color: string, pureeColor: string, radius: number): Appearance {
  const whole = createDriedFruit(color, radius);
  const chopped = createCube({ flesh: color, skin: color }, 19);
  return {
    ...defineUncut('piece', pureeColor, 1.8, whole),
    cutShapes: { diced: chopped, minced: chopped, sliced: chopped },
  };
}

function defineOlive(color: string): Appearance {
  const ring = createRing({ flesh: lightenColor(color, 0.15), skin: color }, 10, 9);
  return {
    ...defineUncut('piece', color, 2, createSphere(color, 15, 1.3)),
    cutShapes: { sliced: ring, diced: ring, minced: ring },
  };
}

export const PANTRY_APPEARANCES: AppearancesById = {
  almond: defineNut({ flesh: '#F6E9CC', skin: '#B9733A' }, ALMOND),
  'almond-butter': defineLiquid('#C8975A', 2),
  'brazil-nut': defineNut(
    { flesh: '#F5E9CC', skin: '#8A5A34' },
    createRoundNut('#EEDDB4', '#7E502C', 15, 1.9),
  ),
  cashew: defineNut({ flesh: '#F7ECD0', skin: '#E6CC98' }, CASHEW),
  hazelnut: defineNut(
    { flesh: '#F0DDB4', skin: '#9A5A2C' },
    createRoundNut('#B06E36', '#E9CF9C', 15),
  ),
  macadamia: defineNut(
    { flesh: '#F9F0D6', skin: '#EBD6A4' },
    createRoundNut('#F4E4BA', '#E6CB92', 16),
  ),
  pecan: defineNut({ flesh: '#DDBA84', skin: '#8E4A24' }, createLobedNut('#9C5428', 16)),
  'pine-nut': defineSeed('#F2E4BC', ['#F5E4B4', '#EED8A0'], 22, 10),
  pistachio: defineNut(
    { flesh: '#B4D052', skin: '#8C8A44' },
    createRoundNut('#AECC4E', '#A88A66', 11, 1.6),
  ),
  walnut: defineNut({ flesh: '#E3C898', skin: '#A26C38' }, createLobedNut('#CE9650', 22)),
  'chia-seed': {
    ...defineSeed('#D6D0C4', ['#38322E', '#5A5048', '#8E8478'], 6, 4.4),
    tintStrength: 0.6,
  },
  flaxseed: defineSeed('#B8925C', ['#96602C', '#B8844A'], 8, 5),
  'hemp-seed': defineSeed('#ECE8CE', ['#F6F0D4', '#EDE4BC', '#F6F0D4', '#8C9A54'], 9, 7),
  'poppy-seed': defineSeed('#8A8A94', ['#343848', '#4A4E62'], 4.6, 4.2),
  'pumpkin-seed': defineSeed('#BCC084', ['#6E8C3A', '#84A046', '#5E7A34'], 26, 14),
  'sesame-seed': defineSeed('#EBDDB8', ['#FAF0D2', '#EEDBAA'], 10, 5.6),
  'sunflower-seed': defineSeed('#EBE3CA', ['#DDCEA8', '#CDBB92', '#E8DCBC'], 21, 10),
  'sunflower-seed-butter': defineLiquid('#C9A873', 2),
  tahini: defineLiquid('#EAD8AC', 2),

  buckwheat: defineSeed('#E8D8B2', ['#E6CC98', '#D4B078', '#EBDFB2'], 15, 14),
  oat: defineUncut('sprinkle', '#F0E4C6', 1.4, OAT_FLAKE),
  date: { ...defineDriedFruit('#733616', '#A66C38', 21), tintStrength: 1.1 },
  'dried-apricot': defineDriedFruit('#EE8C24', '#E8962E', 20),
  'dried-fig': {
    ...defineDriedFruit('#96663A', '#8E6238', 21),
    cutShapes: { sliced: DRIED_FIG_SLICE, diced: DRIED_FIG_SLICE },
  },
  'goji-berry': defineUncut('sprinkle', '#E45A28', 3, createDriedFruit('#DC4420', 6.5, 2)),
  prune: defineDriedFruit('#3A1E26', '#54302A', 18),
  raisin: defineDriedFruit('#52282A', '#764632', 9),
  'sun-dried-tomato': { ...defineDriedFruit('#A42C1A', '#B4361C', 17), tintStrength: 7 },
  'shredded-coconut': defineUncut('sprinkle', '#FBF7EC', 1.6, createFlake('#FDFAF0', 28, 7)),
  'coconut-milk': defineLiquid('#FDFAF2', 1.3),
  'coconut-water': defineLiquid('#F4F2E0', 0.12),
  'cacao-powder': defineSpice('#4A2616', 40),
  'nori-sheet': defineUncut(
    'sprinkle',
    '#26341F',
    3,
    createShred({ flesh: '#2C3E28', skin: '#1A2618' }, 42, 8, 0.04),
  ),
  'black-olive': defineOlive('#352A34'),
  'green-olive': defineOlive('#929C38'),
  caper: defineUncut('sprinkle', '#7A8440', 1.5, createSphere('#6A7834', 7.5)),
  sauerkraut: defineUncut(
    'piece',
    '#E6DEA8',
    0.8,
    createShred({ flesh: '#F2ECC2', skin: '#DCD292' }, 70, 6, 0.4),
  ),
  miso: defineLiquid('#C89C54', 3),
  tamari: defineLiquid('#603418', 3),
  'dijon-mustard': defineLiquid('#D9B840', 2),
  'maple-syrup': defineLiquid('#C27E2A', 0.8),
  'olive-oil': defineLiquid('#DCC83E', 0.6),
  'coconut-oil': defineLiquid('#FAF6EA', 0.4),
  'sesame-oil': defineLiquid('#D9A23E', 0.6),
  'cider-vinegar': defineLiquid('#E9C87A', 0.1),
  'balsamic-vinegar': defineLiquid('#421E1A', 3),
  'red-wine-vinegar': defineLiquid('#B04450', 0.4),
  'rice-vinegar': defineLiquid('#F4ECC8', 0.1),
  water: defineLiquid('#F8F8F0', 0.06),

  salt: defineSpice('#FFFFFF', 0),
  'black-pepper': defineSpice('#352A24', 3),
  allspice: defineSpice('#6A4226', 8),
  'caraway-seed': defineUncut('sprinkle', '#7A5630', 3, createFlake('#6E4A26', 13, 4)),
  cardamom: defineSpice('#8E8662', 4),
  cayenne: defineSpice('#CC3C16', 16),
  'chilli-powder': defineSpice('#A82E16', 18),
  cinnamon: defineSpice('#9C5A2A', 7, CINNAMON_STICK),
  'ground-coriander': defineSpice('#A88A4E', 4),
  cumin: defineSpice('#8E6A34', 7),
  'curry-powder': defineSpice('#DC9E1A', 36),
  'fennel-seed': defineUncut(
    'sprinkle',
    '#A4A262',
    2,
    createCrumb({ flesh: '#A8A862', skin: '#84843E' }, 4),
  ),
  'ground-ginger': defineSpice('#D4AE62', 5),
  nutmeg: defineSpice('#8E5E34', 6),
  oregano: defineSpice('#66743A', 5),
  'smoked-paprika': defineSpice('#BC3614', 26),
  turmeric: defineSpice('#F7B40C', 90),
  'vanilla-extract': defineLiquid('#7A4A22', 1.5),
};
