import { arrangeHeap, createCircularArea } from '../arrangements/patterns';
import { drawComposedBowl } from '../forms/composedBowl';
import { drawJuiceGlass } from '../forms/juiceGlass';
import { drawSmoothieBowl } from '../forms/smoothieBowl';
import { createPiece, drawPieces, getShapeExtent } from '../graphics/pieces';
import { createRandom, type Random } from '../graphics/random';
import { applyTransform, createDocument } from '../graphics/svg';
import { LEARN_SIZE } from '../imageFiles';
import { createFood } from '../ingredients/food';
import { drawRamekin } from '../scene/props';
import { drawSurface } from '../scene/surfaces';
import { drawNapkin } from '../scene/tableware';
import { drawBoard } from '../scene/vessels';
import { GLAZES } from '../sceneStyles';
import { DUMBBELL, GRATER, JOURNAL, KNIFE, PEELER, PENCIL, SLEEP_MASK, STRAINER } from './objects';
import { createPropPiece, createSampleDish } from './sceneParts';

const WATER_COLOR = '#BFE6EA';

function drawEssentialHeader(random: Random): string {
  const bowl = createSampleDish(
    ['spinach', 'butter-lettuce'],
    ['avocado', 'red-cabbage', 'carrot', 'cucumber', 'cherry-tomato', 'mango'],
  );
  return (
    drawSurface(random, '#F5C469', 'windowLight') +
    applyTransform(drawNapkin(random, '#F7F1E6', '#8A4DE8'), { x: -270, y: 120, angle: -20 }) +
    applyTransform(drawComposedBowl(bowl), { x: -130, y: 0, scale: 0.74 }) +
    drawPieces(
      [
        createPiece(JOURNAL, { x: 262, y: 14, angle: 8, scale: 0.95 }),
        createPropPiece('avocado', { x: -400, y: -120, angle: 30 }),
        createPropPiece('lime', { x: 92, y: -172 }),
        createPropPiece('basil', { x: 90, y: 176 }),
      ],
      random,
    ) +
    drawPieces([createPiece(PENCIL, { x: 380, y: 96, angle: -28 })], random)
  );
}

function drawLivingHeader(random: Random): string {
  const bowl = createSampleDish(
    ['raspberry', 'banana'],
    ['banana', 'blueberry', 'kiwi', 'shredded-coconut', 'mint'],
  );
  const objects = [
    createPiece(DUMBBELL, { x: -320, y: -70, angle: -32 }),
    createPiece(DUMBBELL, { x: -300, y: 70, angle: -14 }),
    createPiece(SLEEP_MASK, { x: 312, y: -60, angle: 14 }),
    createPropPiece('green-apple', { x: 262, y: 116 }),
    createPropPiece('strawberry', { x: 384, y: 110, angle: 30 }),
  ];
  return (
    drawSurface(random, '#9CD3B8', 'palmShadow') +
    drawPieces(objects, random) +
    applyTransform(drawSmoothieBowl(bowl), { x: 0, y: 0, scale: 0.68 })
  );
}

function drawDetoxHeader(random: Random): string {
  const water = createSampleDish(['water'], ['cucumber', 'mint'], {
    pureeColor: WATER_COLOR,
    layoutIndex: 1,
  });
  const juice = createSampleDish(['kale', 'green-apple', 'cucumber'], ['kiwi'], {
    accentColor: '#E4574C',
    layoutIndex: 3,
  });
  const props = [
    createPropPiece('lemon', { x: -350, y: -90, scale: 1.2 }),
    createPropPiece('lime', { x: -300, y: -16 }),
    createPropPiece('mint', { x: -350, y: 120, scale: 1.3 }),
    createPropPiece('ginger', { x: 360, y: -100, angle: 40 }),
    createPropPiece('grapefruit', { x: 370, y: 110 }),
  ];
  return (
    drawSurface(random, '#5FA8D3', 'tiles') +
    drawPieces(props, random) +
    applyTransform(drawJuiceGlass(water), { x: -80, y: 0, scale: 0.68 }) +
    applyTransform(drawJuiceGlass(juice), { x: 180, y: 20, scale: 0.54 })
  );
}

/** Each column is one colour of the spectrum, from top to bottom. */
const SPECTRUM_COLUMNS = [
  ['pomegranate', 'strawberry', 'tomato'],
  ['orange', 'almond', 'peach'],
  ['lemon', 'cashew', 'yellow-bell-pepper'],
  ['kiwi', 'pumpkin-seed', 'avocado'],
  ['kale', 'broccoli', 'spinach'],
  ['fig', 'blueberry', 'red-onion'],
];
const RAMEKIN_IDS = ['almond', 'cashew', 'pumpkin-seed', 'blueberry'];

function drawNutrientsHeader(random: Random): string {
  const items = SPECTRUM_COLUMNS.flatMap((ids, columnIndex) =>
    ids.map((id, rowIndex) => {
      const position = {
        x: (columnIndex - 2.5) * 144,
        y: (rowIndex - 1) * 134 + (columnIndex % 2 ? 6 : -6),
      };
      if (RAMEKIN_IDS.includes(id))
        return applyTransform(
          drawRamekin(random, createFood(id, 1).shape, GLAZES.cream, 62),
          position,
        );
      const piece = createPropPiece(id, { ...position, angle: random.getJitter(40) });
      return drawPieces(
        [
          {
            ...piece,
            scale: Math.min(1.6, 56 / piece.shape.radius, 66 / getShapeExtent(piece.shape)),
          },
        ],
        random,
      );
    }),
  );
  return drawSurface(random, '#6A5AAE', 'windowLight') + items.join('');
}

function drawEquipmentHeader(random: Random): string {
  const tools = [
    createPiece(KNIFE, { x: 130, y: 0, angle: 10, scale: 0.9 }),
    createPiece(GRATER, { x: -330, y: 16, angle: -10 }),
    createPiece(STRAINER, { x: 322, y: -84, angle: -24 }),
    createPiece(PEELER, { x: 276, y: 130, angle: 24, scale: 0.9 }),
    createPropPiece('carrot', { x: -140, y: 20, angle: 8, scale: 0.95 }),
  ];
  const cutFoods = [
    ...arrangeHeap(
      random,
      [createFood('cucumber', 1).shape],
      createCircularArea(84, { x: -10, y: -66 }),
      { coverage: 1.1 },
    ),
    ...arrangeHeap(
      random,
      [createFood('carrot', 1).shape],
      createCircularArea(70, { x: -20, y: 88 }),
    ),
  ];
  return (
    drawSurface(random, '#F2AFC0', 'terrazzo') +
    applyTransform(drawBoard(random, 440, 370), { x: -10, y: 0 }) +
    drawPieces([...cutFoods, ...tools], random)
  );
}

const HEADER_PAINTERS = {
  essential: drawEssentialHeader,
  living: drawLivingHeader,
  detox: drawDetoxHeader,
  nutrients: drawNutrientsHeader,
  equipment: drawEquipmentHeader,
};

export function drawLearnHeaders(): { name: string; svg: string }[] {
  return Object.entries(HEADER_PAINTERS).map(([name, drawHeader]) => ({
    name,
    svg: createDocument(drawHeader(createRandom(name)), LEARN_SIZE),
  }));
}
