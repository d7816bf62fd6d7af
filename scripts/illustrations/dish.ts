import { ingredientsById } from '@/content/ingredients';
import { getIngredientGrams } from '@/domain/quantity/quantity';
import type { Recipe } from '@/domain/recipe/recipe';

import { createRandom, getCyclicItem, type Random } from './graphics/random';
import { createFood, filterByRole, getPureeColor, type Food } from './ingredients/food';
import { PRESENTATIONS } from './presentations';
import type { Glaze } from './scene/vessels';
import type { Dough } from './shapes/dough';

export interface RecipeFoods {
  bases: Food[];
  toppings: Food[];
  /** Ingredients that are neither a base nor a topping: dressings, seasonings and liquids. */
  extras: Food[];
  /** The foods of `Presentation.mixtureIds`. */
  mixture?: Food[];
  /** The colour of the mixture, or else of the bases and the extras blended together. */
  pureeColor: string;
}

/** Everything that a form needs to draw one recipe. */
export interface Dish extends RecipeFoods {
  random: Random;
  title: string;
  glaze: Glaze;
  accentColor: string;
  /** The index among recipes of the same form; a form cycles through its layouts with it. */
  layoutIndex: number;
}

const FINISHING_SEED_IDS = [
  'pumpkin-seed',
  'sunflower-seed',
  'hemp-seed',
  'shredded-coconut',
  'oat',
];
const FINISHING_SPICE_IDS = [
  'cinnamon',
  'smoked-paprika',
  'chilli-powder',
  'cayenne',
  'black-pepper',
  'nutmeg',
  'cardamom',
  'cacao-powder',
];

export function getRecipeFoods({ id: recipeId, ingredients, illustration }: Recipe): RecipeFoods {
  const { mixtureIds, preparations } = PRESENTATIONS[recipeId] ?? {};
  const foods = ingredients.map(({ ingredientId, amount, unit, preparation }) => {
    const ingredient = ingredientsById.get(ingredientId);
    if (!ingredient)
      throw new Error(`ingredientsById has no entry for ingredientId ${ingredientId}`);
    return createFood(
      ingredientId,
      getIngredientGrams(ingredient, amount, unit),
      preparations?.[ingredientId] ?? preparation,
    );
  });
  const bases = selectFoods(foods, illustration.baseIngredientIds);
  const toppings = selectFoods(foods, illustration.toppingIngredientIds);
  const extras = foods.filter((food) => !bases.includes(food) && !toppings.includes(food));
  const mixture = mixtureIds && selectFoods(foods, mixtureIds);
  return {
    bases,
    toppings,
    extras,
    mixture,
    pureeColor: getPureeColor(mixture ?? [...bases, ...extras]),
  };
}

function selectFoods(foods: readonly Food[], ids: readonly string[]): Food[] {
  return ids.flatMap((id) => foods.filter((food) => food.id === id));
}

export function createDish(
  recipe: Recipe,
  style: Pick<Dish, 'glaze' | 'accentColor' | 'layoutIndex'>,
): Dish {
  return {
    ...getRecipeFoods(recipe),
    ...style,
    title: recipe.title,
    random: createRandom(recipe.id),
  };
}

/** The bases, then the toppings, with each ingredient once. */
export function getVisibleFoods({ bases, toppings }: RecipeFoods): Food[] {
  return [...new Set([...bases, ...toppings])];
}

/** The toppings, and `finishGrams` of one seed and one spice from the recipe if they include none. */
export function getFinishedToppings(
  { bases, toppings, extras }: RecipeFoods,
  finishGrams = 1,
): Food[] {
  const selectFinish = (ids: string[]): Food[] =>
    selectFoods(toppings, ids).length > 0
      ? []
      : selectFoods([...bases, ...extras], ids)
          .slice(0, 1)
          .map((food) => ({ ...food, grams: finishGrams }));
  return [...toppings, ...selectFinish(FINISHING_SEED_IDS), ...selectFinish(FINISHING_SPICE_IDS)];
}

/** The colour of what is served in or on the first base, such as a filling or a sauce. */
export function getFillingColor({ bases, extras, mixture, pureeColor }: RecipeFoods): string {
  const foods = [...bases.slice(1), ...extras].filter(({ tintStrength }) => tintStrength > 0);
  return mixture || foods.length === 0 ? pureeColor : getPureeColor(foods);
}

/** `foods` ground together. */
export function createDough(foods: readonly Food[]): Dough {
  const solids = filterByRole(foods, 'piece', 'sprinkle').filter(({ grams }) => grams >= 15);
  return { color: getPureeColor(foods), fleckColors: solids.map(({ flesh }) => flesh) };
}

export function getDough({ bases, extras, mixture }: RecipeFoods): Dough {
  return createDough(mixture ?? [...bases, ...extras]);
}

/** The base that holds the others: a wrapper, a shell or a slice. */
export function getContainerFood({ bases }: RecipeFoods): Food {
  return getCyclicItem(bases, 0);
}
