import { drawUnderlay } from '../arrangements/bed';
import { arrangeGarnish } from '../arrangements/garnish';
import { createCircularArea } from '../arrangements/patterns';
import { arrangeTossed } from '../arrangements/portions';
import { getFillingColor, type Dish } from '../dish';
import { blendColors, lightenColor, shadeColor } from '../graphics/color';
import { createArcPath, getRandomPoint, ORIGIN } from '../graphics/geometry';
import { applyMaterial, applyMoundShading } from '../graphics/lighting';
import { createPiece, drawPieces } from '../graphics/pieces';
import { drawRepeated, strokePath } from '../graphics/svg';
import { filterByRole, type Food } from '../ingredients/food';
import { createDollop } from '../scene/puree';
import { drawBowl, drawPlate } from '../scene/vessels';

const NEST_RADIUS = 232;
const TIER_COUNT = 7;

function drawNest(dish: Dish, noodleFoods: Food[]): string {
  const { random } = dish;
  const sauceColor = getFillingColor(dish);
  const drawNoodle = (outerRadius: number): string => {
    const { flesh, skin, shape, cutShapes } = random.pickItem(noodleFoods);
    const width = shape === cutShapes.ribbon ? 23 : 13;
    const radius = outerRadius * random.getNumber(0.22, 0.85);
    const startAngle = random.getNumber(0, 360);
    const line = createArcPath(
      radius,
      startAngle,
      startAngle + random.getNumber(110, 230),
      getRandomPoint(random, outerRadius - radius),
    );
    const color = shadeColor(
      blendColors(flesh, sauceColor, random.getNumber(0, 0.3)),
      random.getJitter(0.12),
    );
    return (
      strokePath(line, random.getBoolean(0.3) ? skin : shadeColor(color, -0.18), width) +
      strokePath(line, color, width - 4) +
      strokePath(line, lightenColor(color, 0.4), width * 0.3, 0.5)
    );
  };
  return drawRepeated(TIER_COUNT, (tierIndex) =>
    applyMaterial(
      drawRepeated(30 - tierIndex * 4, () => drawNoodle(NEST_RADIUS - tierIndex * 9)),
      'strand',
    ),
  );
}

export function drawNoodles(dish: Dish): string {
  const { random, glaze, bases, toppings, layoutIndex } = dish;
  const noodleFoods = bases.filter(
    (food, index) =>
      index === 0 || [food.cutShapes.shredded, food.cutShapes.ribbon].includes(food.shape),
  );
  const sauce = dish.mixture ? [createPiece(createDollop(dish.pureeColor, 86), ORIGIN)] : [];
  return (
    (layoutIndex % 2 ? drawPlate(random, glaze) : drawBowl(random, glaze)) +
    applyMoundShading(drawUnderlay(noodleFoods, NEST_RADIUS - 16) + drawNest(dish, noodleFoods)) +
    drawPieces(sauce, random) +
    drawPieces(
      [
        ...arrangeTossed(random, toppings, createCircularArea(200), 0.32, 1.22),
        ...arrangeGarnish(
          random,
          filterByRole(toppings, 'sprinkle', 'dusting'),
          createCircularArea(150),
          1.25,
        ),
        ...arrangeGarnish(random, filterByRole(toppings, 'herb'), createCircularArea(60), 1.6),
      ],
      random,
    )
  );
}
