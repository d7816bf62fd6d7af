import { ingredientsById } from '@/content/ingredients';
import { getIngredientGrams } from '@/domain/quantity';
import type { Recipe, RecipeIngredient } from '@/domain/recipe';

import { createRandom, getCyclicItem, type Random } from './graphics/random';
import { createFood, filterByRole, getPureeColor, type Food } from './ingredients/food';
import type { Glaze } from './scene/vessels';
import type { Dough } from './shapes/dough';

export interface RecipeFoods {
  bases: Food[];
  toppings: Food[];
  /** Ingredients that are neither a base nor a topping: dressings, seasonings and liquids. */
  extras: Food[];
  /** The colour of the bases and the extras blended together. */
  pureeColor: string;
}

/** Everything that a form needs to draw one recipe. */
export interface Dish extends RecipeFoods {
  random: Random;
  title: string;
  glaze: Glaze;
  accentColor: string;
  /** The position among recipes of the same form; a form cycles through its layouts with it. */
  variantIndex: number;
}

function createRecipeFood({ ingredientId, amount, unit, preparation }: RecipeIngredient): Food {
  const ingredient = ingredientsById.get(ingredientId);
  if (!ingredient) throw new Error(`ingredientsById has no entry for ingredientId ${ingredientId}`);
  return createFood(ingredientId, getIngredientGrams(ingredient, amount, unit), preparation);
}

export function getRecipeFoods({ ingredients, illustration }: Recipe): RecipeFoods {
  const foods = ingredients.map(createRecipeFood);
  const selectFoods = (ids: string[]): Food[] =>
    ids.flatMap((id) => foods.filter((food) => food.id === id));
  const bases = selectFoods(illustration.baseIngredientIds);
  const toppings = selectFoods(illustration.toppingIngredientIds);
  const extras = foods.filter((food) => !bases.includes(food) && !toppings.includes(food));
  return { bases, toppings, extras, pureeColor: getPureeColor([...bases, ...extras]) };
}

export function createDish(
  recipe: Recipe,
  style: Pick<Dish, 'glaze' | 'accentColor' | 'variantIndex'>,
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

/** The colour of what is served in or on the first base, such as a filling or a sauce. */
export function getFillingColor({ bases, extras, pureeColor }: RecipeFoods): string {
  const foods = [...bases.slice(1), ...extras].filter(({ tintStrength }) => tintStrength > 0);
  return foods.length > 0 ? getPureeColor(foods) : pureeColor;
}

/** The bases and the extras ground together. */
export function getDough({ bases, extras, pureeColor }: RecipeFoods): Dough {
  const solids = filterByRole([...bases, ...extras], 'piece', 'sprinkle');
  return {
    color: pureeColor,
    fleckColors: solids.filter(({ grams }) => grams >= 15).map(({ flesh }) => flesh),
  };
}

/** The base that holds the others: a wrapper, a shell or a slice. */
export function getContainerFood({ bases }: RecipeFoods): Food {
  return getCyclicItem(bases, 0);
}
