import type { Recipe } from '@/domain/recipe/recipe';

import { getContainerFood, getRecipeFoods, getVisibleFoods } from './dish';
import { getColorDistance, getLuminance } from './graphics/color';
import { createRandom } from './graphics/random';
import { SURFACE_PATTERN_NAMES, type SurfacePattern } from './scene/surfaces';
import type { Glaze } from './scene/vessels';

interface SceneStyle {
  surfaceColor: string;
  surfacePattern: SurfacePattern;
  glaze: Glaze;
  accentColor: string;
  layoutIndex: number;
}

export interface StyledRecipe {
  recipe: Recipe;
  style: SceneStyle;
}

const SURFACE_COLORS = [
  '#B7A2E6',
  '#F2AFC0',
  '#F5C469',
  '#9CD3B8',
  '#8DBFE2',
  '#E28E6C',
  '#4FA5A0',
  '#EEDDC0',
  '#6A74B8',
  '#F7B995',
  '#B4C88C',
  '#8C5C92',
  '#3F6C74',
];
const ACCENT_COLORS = ['#E4574C', '#2F8F83', '#3F63B8', '#E5A11F', '#8A4DE8', '#D94F8C'];

export const GLAZES = {
  cream: { color: '#F7F1E6', trimColor: '#FDFAF3', decoration: 'organic' },
  fluted: { color: '#FAF7F2', trimColor: '#FFFFFF', decoration: 'fluted' },
  enamel: { color: '#F8F7F4', trimColor: '#2F4F9E', decoration: 'bands' },
  painted: { color: '#F6EEDF', trimColor: '#C8623E', decoration: 'dashes' },
  stoneware: { color: '#EAE2D4', trimColor: '#A9825A', decoration: 'organic' },
  charcoal: { color: '#3C3A48', trimColor: '#5A5868', decoration: 'organic' },
  navy: { color: '#2F4A7E', trimColor: '#E9E2D2', decoration: 'dots' },
  teal: { color: '#2E7C80', trimColor: '#58A5A4', decoration: 'fluted' },
  blush: { color: '#F4D3CC', trimColor: '#FBEAE4', decoration: 'fluted' },
  sky: { color: '#C5DEEA', trimColor: '#F4F8F8', decoration: 'dashes' },
  cobalt: { color: '#4A78C0', trimColor: '#86ABE0', decoration: 'plain' },
  terracotta: { color: '#B4533A', trimColor: '#F1DFC8', decoration: 'bands' },
} satisfies Record<string, Glaze>;

const NEIGHBOR_COUNT = 2;
const MIN_COLOR_DISTANCE = 78;
const MAX_DARK_LUMINANCE = 0.58;

/** The first of `candidates` that fails the fewest `checks`. */
function selectCandidate<Candidate>(
  candidates: Candidate[],
  checks: ((candidate: Candidate) => boolean)[],
): Candidate {
  const countFailures = (candidate: Candidate): number =>
    checks.filter((check) => !check(candidate)).length;
  return candidates.reduce((best, candidate) =>
    countFailures(candidate) < countFailures(best) ? candidate : best,
  );
}

function isDistinct(firstColor: string, secondColor: string): boolean {
  return getColorDistance(firstColor, secondColor) >= MIN_COLOR_DISTANCE;
}

function isDark(color: string): boolean {
  return getLuminance(color) < MAX_DARK_LUMINANCE;
}

function createSceneStyle(recipe: Recipe, predecessors: StyledRecipe[]): SceneStyle {
  const random = createRandom(`${recipe.id}/style`);
  const foods = getRecipeFoods(recipe);
  const { pureeColor } = foods;
  const heaviestFood = getVisibleFoods(foods).reduce((heaviest, food) =>
    food.grams > heaviest.grams ? food : heaviest,
  );
  const sameCategory = predecessors.filter((other) => other.recipe.category === recipe.category);
  const neighbors = [
    ...predecessors.slice(-NEIGHBOR_COUNT),
    ...sameCategory.slice(-NEIGHBOR_COUNT),
  ].map(({ style }) => style);

  const surfaceColor = selectCandidate(random.shuffleItems(SURFACE_COLORS), [
    (color) => isDistinct(color, pureeColor),
    (color) => neighbors.every((neighbor) => neighbor.surfaceColor !== color),
    ...neighbors.map(
      (neighbor) => (color: string) =>
        getColorDistance(color, neighbor.surfaceColor) > MIN_COLOR_DISTANCE / 2,
    ),
  ]);
  return {
    surfaceColor,
    surfacePattern: selectCandidate(random.shuffleItems(SURFACE_PATTERN_NAMES), [
      (pattern) => neighbors.every((neighbor) => neighbor.surfacePattern !== pattern),
    ]),
    glaze: selectCandidate<Glaze>(random.shuffleItems(Object.values(GLAZES)), [
      (glaze) => isDistinct(glaze.color, pureeColor),
      (glaze) => isDistinct(glaze.color, getContainerFood(foods).flesh),
      (glaze) => isDistinct(glaze.color, heaviestFood.flesh),
      (glaze) => isDistinct(glaze.color, surfaceColor),
      (glaze) => !isDark(glaze.color) || !isDark(getContainerFood(foods).flesh),
      // Red and orange food needs a larger colour distance to stand out on terracotta.
      (glaze) =>
        glaze !== GLAZES.terracotta ||
        getColorDistance(glaze.color, pureeColor) > MIN_COLOR_DISTANCE * 1.6,
      (glaze) => neighbors.every((neighbor) => neighbor.glaze !== glaze),
    ]),
    accentColor: selectCandidate(random.shuffleItems(ACCENT_COLORS), [
      (color) => isDistinct(color, pureeColor),
      (color) => isDistinct(color, surfaceColor),
    ]),
    layoutIndex: predecessors.filter(
      (other) => other.recipe.illustration.form === recipe.illustration.form,
    ).length,
  };
}

/** Sorts `recipes` by title, and styles each unlike its neighbours in that order and within its category. */
export function assignSceneStyles(recipes: readonly Recipe[]): StyledRecipe[] {
  const styledRecipes: StyledRecipe[] = [];
  for (const recipe of [...recipes].sort((first, second) =>
    first.title.localeCompare(second.title, 'en'),
  )) {
    styledRecipes.push({ recipe, style: createSceneStyle(recipe, styledRecipes) });
  }
  return styledRecipes;
}
