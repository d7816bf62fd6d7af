import { createDish, getVisibleFoods } from './dish';
import { FORMS } from './forms';
import { blendColors, WHITE } from './graphics/color';
import type { Transform } from './graphics/geometry';
import { createPiece, drawPieces } from './graphics/pieces';
import { createRandom } from './graphics/random';
import { applyTransform, createDocument } from './graphics/svg';
import { DETAIL_SIZE } from './imageFiles';
import { drawProps, type PropSlot } from './scene/props';
import { drawSurface } from './scene/surfaces';
import { createUtensil, drawNapkin, UTENSIL_COLORS } from './scene/tableware';
import type { StyledRecipe } from './sceneStyles';

// The top corners stay quiet, because the detail screen puts its buttons there.
const PLATE_PROP_SLOTS: PropSlot[] = [
  { x: -318, y: 205, radius: 76, angle: -28 },
  { x: -362, y: -20, radius: 62, angle: 6 },
  { x: 262, y: -282, radius: 58, angle: -55 },
];
const UTENSIL_POSITION: Transform = { x: 338, y: 80, angle: 6 };
const NO_UTENSIL_PROP_SLOT: PropSlot = { x: 335, y: 185, radius: 66, angle: 24 };

const GLASS_PROP_SLOTS: PropSlot[] = [
  { x: -252, y: 150, radius: 88, angle: -20 },
  { x: 258, y: 165, radius: 80, angle: 24 },
  { x: -296, y: -62, radius: 68, angle: 14 },
  { x: 306, y: -36, radius: 64, angle: -10 },
];

/** The complete SVG document of one recipe. */
export function drawRecipe({ recipe, style }: StyledRecipe): string {
  const { surfaceColor, surfacePattern, glaze, accentColor } = style;
  const { draw, utensil, isGlass } = FORMS[recipe.illustration.form];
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
  const utensils = utensil
    ? [
        createPiece(
          createUtensil(utensil, random.pickItem(UTENSIL_COLORS)),
          mirror(UTENSIL_POSITION),
        ),
      ]
    : [];
  const plateSlots = utensil ? PLATE_PROP_SLOTS : [...PLATE_PROP_SLOTS, NO_UTENSIL_PROP_SLOT];
  const propSlots = (isGlass ? GLASS_PROP_SLOTS : plateSlots).map(mirror);

  return createDocument(
    drawSurface(random, surfaceColor, surfacePattern) +
      napkin +
      drawPieces(utensils, random) +
      drawProps(random, [...getVisibleFoods(dish), ...dish.extras], propSlots, glaze) +
      draw(dish),
    DETAIL_SIZE,
  );
}
