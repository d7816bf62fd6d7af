import {
  createFlatLeaf,
  createFrond,
  createLeafSprig,
  createSprout,
  createWatercress,
  createWoodySprig,
} from '../shapes/herbs';
import { createLeaf, type LeafOptions } from '../shapes/leaves';
import { createRing, createShred } from '../shapes/strands';
import {
  defineHerb,
  defineLeaf,
  defineUncut,
  type Appearance,
  type AppearancesById,
} from './appearance';

const BASIL: LeafOptions = { color: '#3E9C38', length: 58, width: 38 };
const MINT: LeafOptions = { color: '#4CAE4E', length: 52, width: 34, edge: 'serrated' };
const WATERCRESS = createWatercress('#4CA23A');

function defineCabbage(leaf: LeafOptions, pureeColor: string, tintStrength: number): Appearance {
  const appearance = defineLeaf(leaf, pureeColor, tintStrength);
  const shred = createShred(appearance, 104, 14, 0.3);
  return { ...appearance, role: 'piece', defaultShape: shred, cutShapes: { shredded: shred } };
}

export const GREEN_APPEARANCES: AppearancesById = {
  'alfalfa-sprout': defineUncut('herb', '#B9D486', 1, createSprout('#74B640', 5)),
  arugula: defineLeaf(
    { color: '#4A9434', length: 124, width: 52, edge: 'lobed', stemLength: 16 },
    '#54962E',
    5,
  ),
  'bok-choy': defineLeaf(
    {
      color: '#3A8C38',
      baseColor: '#CDE6A4',
      veinColor: '#EFF6D8',
      length: 124,
      width: 76,
      edge: 'rounded',
      ribWidth: 15,
    },
    '#78B04A',
    2,
  ),
  'butter-lettuce': defineLeaf(
    { color: '#8CC846', baseColor: '#DDEE9E', length: 140, width: 118, edge: 'wavy', ribWidth: 6 },
    '#9CCA58',
    1,
  ),
  'green-cabbage': defineCabbage(
    { color: '#A9D070', baseColor: '#EAF3C6', length: 140, width: 124, edge: 'wavy', ribWidth: 8 },
    '#C8DE94',
    0.8,
  ),
  'red-cabbage': defineCabbage(
    {
      color: '#6E2278',
      baseColor: '#B468B4',
      veinColor: '#E9CDE9',
      length: 140,
      width: 124,
      edge: 'wavy',
      ribWidth: 7,
    },
    '#6C2484',
    5,
  ),
  'napa-cabbage': defineCabbage(
    { color: '#B6D86C', baseColor: '#F5F7D8', length: 150, width: 96, edge: 'curly', ribWidth: 18 },
    '#D6E6A4',
    0.6,
  ),
  chard: defineLeaf(
    { color: '#2E7A34', veinColor: '#D4405C', length: 140, width: 88, edge: 'wavy', ribWidth: 7 },
    '#428A2C',
    6,
  ),
  'collard-leaf': defineLeaf(
    {
      color: '#3A8646',
      veinColor: '#B7DBA2',
      length: 150,
      width: 112,
      edge: 'rounded',
      ribWidth: 6,
    },
    '#42882E',
    5,
  ),
  endive: defineLeaf(
    {
      color: '#DCE478',
      baseColor: '#FCFBEA',
      veinColor: '#FDFCEE',
      length: 132,
      width: 54,
      ribWidth: 12,
    },
    '#E9EDBC',
    0.5,
  ),
  kale: defineLeaf({ color: '#35843A', length: 116, width: 88, edge: 'curly' }, '#38842A', 8),
  radicchio: defineLeaf(
    { color: '#962048', veinColor: '#F8E6EA', length: 112, width: 92, edge: 'wavy', ribWidth: 8 },
    '#8C2C4C',
    2,
  ),
  'romaine-lettuce': defineLeaf(
    {
      color: '#5EAC3A',
      baseColor: '#CFE892',
      veinColor: '#E6F3C0',
      length: 156,
      width: 80,
      edge: 'wavy',
      ribWidth: 10,
    },
    '#7CB846',
    1.4,
  ),
  spinach: defineLeaf(
    { color: '#35892F', length: 104, width: 70, edge: 'rounded', stemLength: 22 },
    '#46982A',
    8,
  ),
  watercress: defineUncut('leaf', '#48962E', 5, WATERCRESS, WATERCRESS),

  basil: defineHerb(BASIL.color, createLeaf(BASIL), createLeafSprig(BASIL)),
  chive: defineUncut(
    'sprinkle',
    '#4A9A34',
    4,
    createShred({ flesh: '#62B040', skin: '#3A862C' }, 20, 5, 0),
  ),
  cilantro: defineHerb('#4EA43A', createFlatLeaf('#4EA43A', 4)),
  dill: defineUncut('herb', '#4C963E', 5, createFrond('#3F8C38'), createFrond('#3F8C38')),
  lemongrass: defineUncut(
    'sprinkle',
    '#DDE2A0',
    1,
    createRing({ flesh: '#F4F2CE', skin: '#CCD484' }, 6, 4),
  ),
  mint: defineHerb(MINT.color, createLeaf(MINT), createLeafSprig(MINT)),
  parsley: defineHerb('#368C30', createFlatLeaf('#368C30', 10)),
  rosemary: defineHerb('#4E7E4C', createWoodySprig('#4E7E4C', 24, 4.5)),
  thyme: defineHerb('#5C8C42', createWoodySprig('#5C8C42', 12, 6.5)),
};
