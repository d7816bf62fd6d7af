import { arrangeCitrus } from './arrangements/garnish';
import { createDish, getVisibleFoods } from './dish';
import { FORMS } from './forms';
import { VARIANTS } from './forms/variants';
import { blendColors, WHITE } from './graphics/color';
import type { Transform } from './graphics/geometry';
import { createPiece, drawPieces } from './graphics/pieces';
import { createRandom } from './graphics/random';
import { applyTransform, createDocument } from './graphics/svg';
import { DETAIL_SIZE } from './imageFiles';
import { PRESENTATIONS } from './presentations';
import { drawProps, type PropSlot } from './scene/props';
import { drawSurface } from './scene/surfaces';
import { createUtensil, drawNapkin, UTENSIL_COLORS } from './scene/tableware';
import type { StyledRecipe } from './sceneStyles';

// The top corners stay quiet, because the detail screen puts its buttons there.
const PLATE_PROP_SLOTS: PropSlot[] = [
  { x: -338, y: 232, radius: 74, angle: -14 },
  { x: -362, y: -50, radius: 60, angle: 6 },
  { x: 300, y: -290, radius: 58, angle: -55 },
];
const UTENSIL_POSITION: Transform = { x: 338, y: 80, angle: 6 };
const NO_UTENSIL_PROP_SLOT: PropSlot = { x: 352, y: 190, radius: 62, angle: 14 };

const GLASS_PROP_SLOTS: PropSlot[] = [
  { x: -256, y: 196, radius: 86, angle: -34 },
  { x: 262, y: 204, radius: 78, angle: 38 },
  { x: -320, y: -70, radius: 66, angle: 4 },
  { x: 326, y: -56, radius: 62, angle: -4 },
];

const EAST_ASIAN_TAG_PATTERN = /^(chinese|japanese|korean|malaysian|sichuan|thai)/;

/** The complete SVG document of one recipe. */
export function drawRecipe({ recipe, style }: StyledRecipe): string {
  const { surfaceColor, surfacePattern, glaze, accentColor } = style;
  const { draw, utensil, isGlass = false } = FORMS[recipe.illustration.form];
  const variant = PRESENTATIONS[recipe.id]?.variant;
  const dish = createDish(recipe, style);
  const random = createRandom(`${recipe.id}/scene`);
  const side = random.pickItem([-1, 1]);
  const mirror = <Placement extends Transform>(placement: Placement): Placement => ({
    ...placement,
    x: placement.x * side,
    angle: (placement.angle ?? 0) * side,
  });

  const hasNapkin = surfacePattern !== 'gingham' && random.getBoolean(isGlass ? 0.35 : 0.8);
  const napkinColor = random.pickItem(['#F7F1E6', blendColors(surfaceColor, WHITE, 0.6)]);
  const napkin = hasNapkin
    ? applyTransform(
        drawNapkin(random, napkinColor, accentColor),
        mirror({ x: 255, y: 170, angle: random.getNumber(8, 30) }),
      )
    : '';
  const isEastAsian = recipe.tags.some((tag) => EAST_ASIAN_TAG_PATTERN.test(tag));
  const utensils = utensil
    ? [
        createPiece(
          createUtensil(
            utensil === 'fork' && isEastAsian ? 'chopsticks' : utensil,
            random.pickItem(UTENSIL_COLORS),
          ),
          mirror(UTENSIL_POSITION),
        ),
      ]
    : [];
  const plateSlots = utensil ? PLATE_PROP_SLOTS : [...PLATE_PROP_SLOTS, NO_UTENSIL_PROP_SLOT];
  const propSlots = (isGlass ? GLASS_PROP_SLOTS : plateSlots).map(mirror);

  return createDocument(
    drawSurface(random, surfaceColor, surfacePattern) +
      napkin +
      (variant ? VARIANTS[variant] : draw)(dish) +
      drawPieces(
        [...utensils, ...arrangeCitrus(dish.toppings, isGlass, dish.layoutIndex % 2 ? -1 : 1)],
        random,
      ) +
      drawProps(random, [...getVisibleFoods(dish), ...dish.extras], propSlots, glaze),
    DETAIL_SIZE,
  );
}
