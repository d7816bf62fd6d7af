import type { Shape } from '../graphics/pieces';
import {
  BLUEBERRY,
  createAggregateBerry,
  createKernel,
  createSphere,
  PASSION_FRUIT_PULP,
  WHOLE_STRAWBERRY,
} from '../shapes/berries';
import { createCitrusSegment, createCitrusWedge, createCitrusWheel } from '../shapes/citrus';
import { createCrescent, createCube } from '../shapes/cuts';
import { AVOCADO_HALF, createPearHalf, MANGO_CHEEK } from '../shapes/fruitHalves';
import type { ProduceColors } from '../shapes/shading';
import { createTriangle, STRAWBERRY_HALF } from '../shapes/shapedSlices';
import { createRoundSlice } from '../shapes/slices';
import { BANANA, createRoundFruit } from '../shapes/wholeFruit';
import { defineProduce, defineUncut, type Appearance, type AppearancesById } from './appearance';

const APPLE = { flesh: '#FAF0C8', skin: '#D62F35' };
const GREEN_APPLE = { flesh: '#F3F4C6', skin: '#8CC435' };
const AVOCADO = { flesh: '#BCD65E', skin: '#5E9A2E' };
const BANANA_FLESH = { flesh: '#FAEDBC', skin: '#EFD98E' };
const FIG = { flesh: '#C94A56', skin: '#56284E' };
const KIWI = { flesh: '#8CC63A', skin: '#6E9A2A' };
const PAPAYA = { flesh: '#FB7F3C', skin: '#B9B236' };
const PASSION_FRUIT_HALF = createRoundSlice(
  { flesh: '#F6B21B', skin: '#5C2440' },
  42,
  'passionFruit',
);
const PEAR = { flesh: '#F8F2CE', skin: '#B4BE42' };
const PERSIMMON = { flesh: '#FB9A26', skin: '#EE6612' };
const PINEAPPLE = { flesh: '#FBDA4C', skin: '#C79C2C' };
const STRAWBERRY = { flesh: '#F5655C', skin: '#D81B2E' };
const WATERMELON = { flesh: '#F54E5A', skin: '#2F7F3A' };

function defineSweetCitrus(colors: ProduceColors, radius: number): Appearance {
  const segment = createCitrusSegment(colors.flesh, radius * 1.8);
  return defineProduce(colors, {
    isPeeled: true,
    defaultCut: 'wedge',
    wedge: segment,
    shredded: segment,
    sliced: createCitrusWheel(colors, radius),
    prop: createCitrusWheel(colors, radius * 1.3),
  });
}

function defineSourCitrus(colors: ProduceColors, juiceColor: string): Appearance {
  return {
    ...defineUncut(
      'wedge',
      juiceColor,
      0.3,
      createCitrusWedge(colors, 52),
      createCitrusWheel(colors, 52),
    ),
    ...colors,
  };
}

function defineApple(colors: ProduceColors, pureeColor: string): Appearance {
  return defineProduce(colors, {
    pureeColor,
    tintStrength: 0.5,
    sliced: createCrescent(colors),
    prop: createRoundFruit(colors.skin, 64, 'stalk'),
  });
}

function defineStoneFruit(
  colors: ProduceColors,
  radius: number,
  pureeColor = colors.flesh,
): Appearance {
  return defineProduce(colors, {
    pureeColor,
    sliced: createCrescent(colors, radius * 1.3 + 30),
    prop: createRoundSlice(colors, radius, 'stone'),
  });
}

function defineMelon(colors: ProduceColors): Appearance {
  return defineProduce(colors, {
    isPeeled: true,
    defaultCut: 'diced',
    sliced: createCrescent(colors, 130),
    prop: createRoundSlice(colors, 80, 'seedCavity'),
  });
}

function defineBerry(pureeColor: string, tintStrength: number, shape: Shape): Appearance {
  return defineUncut('piece', pureeColor, tintStrength, shape, shape);
}

export const FRUIT_APPEARANCES: AppearancesById = {
  apple: defineApple(APPLE, '#EDD592'),
  'green-apple': defineApple(GREEN_APPLE, '#CFDF7E'),
  apricot: defineStoneFruit({ flesh: '#FCAE3E', skin: '#F2802A' }, 42),
  avocado: defineProduce(
    { ...AVOCADO, flesh: '#CBDD70' },
    {
      pureeColor: '#B4CF62',
      tintStrength: 1.3,
      sliced: createCrescent(AVOCADO, 124, '#F1EFA0'),
      diced: createCube({ flesh: '#C6DB68', skin: '#86B63E' }),
      prop: AVOCADO_HALF,
    },
  ),
  banana: defineProduce(BANANA_FLESH, {
    pureeColor: '#F5E6B4',
    tintStrength: 0.8,
    sliced: createRoundSlice(BANANA_FLESH, 33, 'banana'),
    diced: createRoundSlice(BANANA_FLESH, 28, 'banana'),
    prop: BANANA,
  }),
  blackberry: defineBerry('#561444', 3.4, createAggregateBerry('#39203F')),
  blueberry: defineBerry('#5E2A76', 2.6, BLUEBERRY),
  cantaloupe: defineMelon({ flesh: '#FCAB5C', skin: '#A9B56C' }),
  cherry: defineBerry('#8E1234', 2.8, createSphere('#B0122E', 22)),
  fig: defineProduce(FIG, {
    pureeColor: '#B47268',
    sliced: createRoundSlice(FIG, 36, 'fig'),
    wedge: createRoundSlice(FIG, 34, 'fig'),
    prop: createRoundSlice(FIG, 44, 'fig'),
  }),
  grape: defineBerry('#8C3A66', 1, createSphere('#8A3062', 19, 1.22)),
  grapefruit: defineSweetCitrus({ flesh: '#F8705E', skin: '#F9A648' }, 54),
  'honeydew-melon': defineMelon({ flesh: '#CDE79A', skin: '#E4E08A' }),
  kiwi: defineProduce(KIWI, {
    pureeColor: '#97C243',
    sliced: createRoundSlice(KIWI, 38, 'kiwi'),
    prop: createRoundSlice({ ...KIWI, skin: '#7A5A30' }, 48, 'kiwi'),
  }),
  lemon: defineSourCitrus({ flesh: '#FAE25E', skin: '#F8CE1E' }, '#F8EC9A'),
  lime: defineSourCitrus({ flesh: '#B7DA5A', skin: '#4FA02C' }, '#DCEA9C'),
  mango: defineProduce(
    { flesh: '#FFBA28', skin: '#F79C16' },
    {
      tintStrength: 1.4,
      defaultCut: 'diced',
      sliced: createCrescent({ flesh: '#FFBA28', skin: '#F79C16' }),
      prop: MANGO_CHEEK,
    },
  ),
  orange: {
    ...defineSweetCitrus({ flesh: '#FD9F22', skin: '#F57F14' }, 47),
    pureeColor: '#FFAE26',
  },
  papaya: defineProduce(PAPAYA, {
    isPeeled: true,
    tintStrength: 1.3,
    defaultCut: 'diced',
    sliced: createCrescent(PAPAYA),
    prop: createPearHalf(PAPAYA, '#2A1C16', 34),
  }),
  'passion-fruit': {
    ...defineUncut('piece', '#F6B21B', 1.5, PASSION_FRUIT_PULP, PASSION_FRUIT_HALF),
    cutShapes: { halved: PASSION_FRUIT_HALF },
  },
  peach: defineStoneFruit({ flesh: '#FDBF55', skin: '#E4503A' }, 58, '#FBB45C'),
  pear: defineProduce(PEAR, {
    pureeColor: '#E6E0A2',
    tintStrength: 0.5,
    sliced: createCrescent(PEAR, 120),
    prop: createPearHalf(PEAR),
  }),
  persimmon: defineProduce(PERSIMMON, {
    tintStrength: 1.3,
    sliced: createCrescent(PERSIMMON, 100),
    prop: createRoundFruit(PERSIMMON.skin, 56, 'calyx'),
  }),
  pineapple: defineProduce(PINEAPPLE, {
    isPeeled: true,
    defaultCut: 'wedge',
    wedge: createTriangle({ ...PINEAPPLE, skin: '#EDBE2E' }, 66),
    sliced: createTriangle(PINEAPPLE, 84),
    prop: createRoundSlice(PINEAPPLE, 74, 'pineapple'),
  }),
  plum: defineStoneFruit({ flesh: '#F4A844', skin: '#701C44' }, 44, '#BC4254'),
  pomegranate: defineUncut(
    'sprinkle',
    '#B01438',
    2.4,
    createKernel('#CC1638'),
    createRoundSlice({ flesh: '#CC1638', skin: '#B82434' }, 66, 'pomegranate'),
  ),
  raspberry: defineBerry('#D81E56', 2.6, createAggregateBerry('#E42A58')),
  strawberry: defineProduce(STRAWBERRY, {
    pureeColor: '#EC3C52',
    tintStrength: 1.6,
    sliced: STRAWBERRY_HALF,
    wedge: STRAWBERRY_HALF,
    prop: WHOLE_STRAWBERRY,
  }),
  tangerine: defineSweetCitrus({ flesh: '#FD931E', skin: '#F2700F' }, 38),
  watermelon: defineProduce(WATERMELON, {
    isPeeled: true,
    tintStrength: 1.2,
    defaultCut: 'diced',
    diced: createCube({ ...WATERMELON, skin: WATERMELON.flesh }, 40),
    sliced: createTriangle(WATERMELON, 104, '#33191A'),
    wedge: createTriangle(WATERMELON, 104, '#33191A'),
    prop: createTriangle(WATERMELON, 160, '#33191A'),
  }),
};
