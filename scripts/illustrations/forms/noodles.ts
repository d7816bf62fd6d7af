import { createCircularArea } from '../arrangements/patterns';
import { arrangeGarnish, arrangeTossed } from '../arrangements/portions';
import { drawUnderlay } from '../arrangements/underlay';
import { getFillingColor, type Dish } from '../dish';
import { blendColors, shadeColor } from '../graphics/color';
import { createArcPath, getRandomPoint, ORIGIN } from '../graphics/geometry';
import { applyMaterial } from '../graphics/lighting';
import { createPiece, drawPieces } from '../graphics/pieces';
import { drawRepeated, strokePath } from '../graphics/svg';
import { filterByRole, type Food } from '../ingredients/food';
import { createDollop } from '../scene/puree';
import { drawBowl, drawPlate } from '../scene/vessels';

const NEST_RADIUS = 218;
const TIER_COUNT = 7;

function drawNest(dish: Dish, noodleFoods: Food[]): string {
  const { random } = dish;
  const sauceColor = getFillingColor(dish);
  const drawNoodle = (outerRadius: number): string => {
    const { flesh, skin, shape, cutShapes } = random.pickItem(noodleFoods);
    const width = shape === cutShapes.ribbon ? 21 : 10.5;
    const radius = outerRadius * random.getNumber(0.3, 0.95);
    const startAngle = random.getNumber(0, 360);
    const line = createArcPath(
      radius,
      startAngle,
      startAngle + random.getNumber(110, 230),
      getRandomPoint(random, outerRadius - radius),
    );
    const color = shadeColor(
      blendColors(flesh, sauceColor, random.getNumber(0, 0.4)),
      random.getJitter(0.06),
    );
    return (
      strokePath(line, random.getBoolean(0.3) ? skin : shadeColor(color, -0.16), width) +
      strokePath(line, color, width - 3.5)
    );
  };
  return drawRepeated(TIER_COUNT, (tierIndex) =>
    applyMaterial(
      drawRepeated(34 - tierIndex * 4, () => drawNoodle(NEST_RADIUS - tierIndex * 9)),
      'strand',
    ),
  );
}

export function drawNoodles(dish: Dish): string {
  const { random, glaze, bases, toppings, variantIndex } = dish;
  const noodleFoods = bases.filter(
    (food, index) =>
      index === 0 || [food.cutShapes.shredded, food.cutShapes.ribbon].includes(food.shape),
  );
  const sauceFoods = bases.filter((food) => !noodleFoods.includes(food));
  const sauce =
    sauceFoods.length > 0
      ? [
          createPiece(
            createDollop(
              getFillingColor({ ...dish, bases: [...bases.slice(0, 1), ...sauceFoods] }),
              98,
            ),
            ORIGIN,
          ),
        ]
      : [];
  return (
    (variantIndex % 2 ? drawPlate(random, glaze) : drawBowl(random, glaze)) +
    drawUnderlay(noodleFoods, NEST_RADIUS) +
    drawNest(dish, noodleFoods) +
    drawPieces(sauce, random) +
    drawPieces(
      [
        ...arrangeTossed(random, toppings, createCircularArea(200), 0.3),
        ...arrangeGarnish(
          random,
          filterByRole(toppings, 'sprinkle', 'dusting'),
          createCircularArea(150),
        ),
        ...arrangeGarnish(random, filterByRole(toppings, 'herb'), createCircularArea(60), 1.25),
      ],
      random,
    )
  );
}
