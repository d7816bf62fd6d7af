import { blendColors, darkenColor, lightenColor } from '../graphics/color';
import { createKernel } from '../shapes/berries';
import { createBaton, createCrescent, createCrumb, createCube } from '../shapes/cuts';
import { createFloret } from '../shapes/herbs';
import type { ProduceColors } from '../shapes/shading';
import { createTriangle, MUSHROOM_SLICE } from '../shapes/shapedSlices';
import { createRoundSlice } from '../shapes/slices';
import { createArc, createRing, createShred } from '../shapes/strands';
import { createBellPepper, createChilli, createRoundFruit } from '../shapes/wholeFruit';
import {
  BEETROOT,
  CELERY_STALK,
  createCucumber,
  createTaproot,
  FENNEL_BULB,
  GARLIC_BULB,
  GINGER_ROOT,
} from '../shapes/wholeProduce';
import { defineProduce, defineUncut, type Appearance, type AppearancesById } from './appearance';

const ASPARAGUS = { flesh: '#B5D470', skin: '#5C9A36' };
const BEET = { flesh: '#A3164F', skin: '#6E0E36' };
const BRUSSELS_SPROUT = { flesh: '#DCE8A0', skin: '#6BA83E' };
const CARROT_COLORS = { flesh: '#FA8C22', skin: '#EE7414' };
const CELERY = { flesh: '#D3E8A0', skin: '#93C254' };
const CUCUMBER = { flesh: '#D9EDB2', skin: '#2F7434' };
const FENNEL = { flesh: '#F6F8E2', skin: '#CFE2A4' };
const RADISH = { flesh: '#FDF6F2', skin: '#E02858' };
const TOMATO = { flesh: '#F04A30', skin: '#D6261C' };
const ZUCCHINI = { flesh: '#EEF0BC', skin: '#3D7A30' };

function defineBellPepper(color: string): Appearance {
  const colors = { flesh: lightenColor(color, 0.1), skin: color };
  const strip = createArc(colors, 74, 14, 66);
  return defineProduce(colors, {
    pureeColor: color,
    tintStrength: 1.4,
    sliced: strip,
    shredded: strip,
    diced: createCube(colors, 26),
    wedge: createCrescent(colors, 124),
    prop: createBellPepper(color),
  });
}

function defineChilli(color: string): Appearance {
  return defineUncut(
    'sprinkle',
    color,
    1,
    createRing({ flesh: lightenColor(color, 0.4), skin: color }, 9, 5.5),
    createChilli(color),
  );
}

function defineOnion(colors: ProduceColors, radius: number): Appearance {
  const sliver = createArc(colors, radius, 6.5, 200);
  return defineProduce(colors, {
    tintStrength: 0.5,
    sliced: sliver,
    shredded: sliver,
    diced: createCube(colors, 15),
    prop: createRoundSlice(colors, radius * 1.5, 'onion'),
  });
}

function definePaleRoot(flesh: string, skin: string): Appearance {
  return defineProduce(
    { flesh, skin },
    {
      defaultCut: 'shredded',
      tintStrength: 0.8,
      minced: createCrumb({ flesh, skin }),
      wedge: createTriangle(
        { flesh: blendColors(flesh, skin, 0.5), skin: darkenColor(skin, 0.3) },
        96,
      ),
    },
  );
}

function defineBrassica(color: string, stemColor: string, pureeColor: string): Appearance {
  const floret = createFloret(color, stemColor);
  const crumb = createCrumb({ flesh: color, skin: stemColor }, 8.5);
  return {
    ...defineUncut('piece', pureeColor, 1, floret, floret),
    cutShapes: { minced: crumb, shredded: crumb },
  };
}

export const VEGETABLE_APPEARANCES: AppearancesById = {
  asparagus: defineProduce(ASPARAGUS, {
    pureeColor: '#8FB850',
    defaultCut: 'ribbon',
    sliced: createBaton(ASPARAGUS, 56, 15),
  }),
  beet: defineProduce(BEET, {
    pureeColor: '#9A0C48',
    tintStrength: 12,
    sliced: createRoundSlice(BEET, 46, 'rings'),
    prop: BEETROOT,
  }),
  'red-bell-pepper': defineBellPepper('#E2341E'),
  'yellow-bell-pepper': defineBellPepper('#FAC41C'),
  'green-bell-pepper': defineBellPepper('#58A032'),
  broccoli: defineBrassica('#458A34', '#A9CE72', '#74A644'),
  'brussels-sprout': defineProduce(BRUSSELS_SPROUT, {
    pureeColor: '#A6C66A',
    sliced: createArc(BRUSSELS_SPROUT, 22, 10, 200),
    shredded: createShred(BRUSSELS_SPROUT, 64, 20, 0.42),
    prop: createRoundSlice(BRUSSELS_SPROUT, 32, 'onion'),
  }),
  carrot: defineProduce(CARROT_COLORS, {
    pureeColor: '#F9801A',
    tintStrength: 2.2,
    defaultCut: 'shredded',
    sliced: createRoundSlice(CARROT_COLORS, 30, 'rings'),
    diced: createCube(CARROT_COLORS, 24),
    minced: createCrumb(CARROT_COLORS),
    prop: createTaproot('#F58220'),
  }),
  cauliflower: defineBrassica('#F8F1DA', '#E6E2BA', '#F3EDD6'),
  celeriac: definePaleRoot('#F4EBCD', '#E0D0A4'),
  'celery-stalk': defineProduce(CELERY, {
    pureeColor: '#B6D67A',
    tintStrength: 0.8,
    sliced: createArc(CELERY, 14, 12, 170),
    diced: createCube(CELERY, 20),
    prop: CELERY_STALK,
  }),
  'corn-cob': defineUncut('piece', '#F9D652', 1.4, createKernel('#FBD038')),
  cucumber: defineProduce(CUCUMBER, {
    pureeColor: '#A8D278',
    tintStrength: 0.6,
    sliced: createRoundSlice(CUCUMBER, 37, 'cucumber'),
    prop: createCucumber(CUCUMBER.skin),
  }),
  daikon: definePaleRoot('#FBFAF0', '#E6E6D2'),
  'fennel-bulb': defineProduce(FENNEL, {
    pureeColor: '#DEE9B6',
    tintStrength: 0.6,
    sliced: createArc(FENNEL, 38, 10),
    shredded: createArc(FENNEL, 38, 8),
    prop: FENNEL_BULB,
  }),
  'garlic-clove': defineUncut(
    'sprinkle',
    '#F3EBCB',
    1,
    createCrumb({ flesh: '#F6EFD2', skin: '#E9DDB2' }, 4),
    GARLIC_BULB,
  ),
  ginger: defineUncut(
    'sprinkle',
    '#E9CF74',
    1.5,
    createShred({ flesh: '#F6E08A', skin: '#E3C262' }, 30, 4),
    GINGER_ROOT,
  ),
  jalapeno: defineChilli('#3F8A2C'),
  'red-chilli': defineChilli('#DE2218'),
  kohlrabi: definePaleRoot('#F1F5D8', '#C4DC94'),
  mushroom: defineProduce(
    { flesh: '#E2CCA8', skin: '#96683F' },
    {
      pureeColor: '#A88C6C',
      tintStrength: 1.8,
      sliced: MUSHROOM_SLICE,
      wedge: MUSHROOM_SLICE,
      prop: MUSHROOM_SLICE,
    },
  ),
  parsnip: { ...definePaleRoot('#F7EDCA', '#E6D29E'), prop: createTaproot('#F0E0B0') },
  radish: defineProduce(RADISH, {
    pureeColor: '#F2C4CC',
    sliced: createRoundSlice(RADISH, 26),
    diced: createCube(RADISH, 20),
    prop: createRoundSlice(RADISH, 28),
  }),
  'red-onion': defineOnion({ flesh: '#F3DDEA', skin: '#962C72' }, 30),
  shallot: defineOnion({ flesh: '#F6E6EA', skin: '#B8688E' }, 18),
  'spring-onion': defineUncut(
    'sprinkle',
    '#9CC866',
    1,
    createRing({ flesh: '#DDF0B4', skin: '#62AC38' }, 8, 5),
  ),
  tomato: defineProduce(TOMATO, {
    pureeColor: '#E8442C',
    tintStrength: 1.6,
    defaultCut: 'diced',
    sliced: createRoundSlice(TOMATO, 50, 'tomato'),
    wedge: createCrescent(TOMATO, 88, '#F58A48'),
    prop: createRoundFruit('#E5301F', 56, 'calyx'),
  }),
  'cherry-tomato': defineUncut(
    'piece',
    '#EA482A',
    1.6,
    { ...createRoundSlice(TOMATO, 27, 'tomato'), isShingled: false },
    createRoundFruit('#E5301F', 27, 'calyx'),
  ),
  zucchini: defineProduce(ZUCCHINI, {
    pureeColor: '#C6DA90',
    tintStrength: 0.7,
    sliced: createRoundSlice(ZUCCHINI, 38, 'seedCavity'),
    prop: createCucumber('#35682A'),
  }),
};
