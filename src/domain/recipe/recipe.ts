import type { MealSlot } from '@/domain/meal/mealSlot';
import type { Unit } from '@/domain/quantity/quantity';

export const RECIPE_CATEGORIES = ['soup', 'entree', 'snack', 'salad', 'smoothie', 'juice'] as const;
export type RecipeCategory = (typeof RECIPE_CATEGORIES)[number];

/** Equipment that a recipe can require. A knife, board, bowl and strainer are not optional kit. */
export const RECIPE_EQUIPMENT_IDS = [
  'knife',
  'grater',
  'peeler',
  'strainer',
  'blender',
  'food-processor',
  'spiraliser',
  'mandoline',
] as const;
export type RecipeEquipmentId = (typeof RECIPE_EQUIPMENT_IDS)[number];

export const ILLUSTRATION_FORMS = [
  'soup',
  'smoothie-bowl',
  'smoothie-glass',
  'juice-glass',
  'pudding-jar',
  'muesli-bowl',
  'composed-bowl',
  'leaf-salad',
  'chopped-salad',
  'slaw',
  'platter',
  'noodles',
  'wraps',
  'rolls',
  'boats',
  'stuffed',
  'stack',
  'tart',
  'bars',
  'balls',
  'rounds',
  'dip',
  'mix',
  'skewers',
] as const;
export type IllustrationForm = (typeof ILLUSTRATION_FORMS)[number];

export interface RecipeIngredient {
  ingredientId: string;
  /** For the whole recipe, which makes `Recipe.servings` servings. */
  amount: number;
  unit: Unit;
  preparation?: string;
  isOptional?: boolean;
}

interface RecipeStep {
  text: string;
  /** The ingredients that this step adds; cooking mode shows their amounts. */
  ingredientIds: string[];
}

export interface AdvancePreparation {
  ingredientId: string;
  method: 'soak' | 'freeze';
  instruction: string;
  leadMinutes: number;
}

interface RecipeIllustration {
  form: IllustrationForm;
  /** The ingredients that make the body of the dish: the purée, leaf bed, noodles or wrapper. */
  baseIngredientIds: string[];
  /** The ingredients that are visible as pieces from above, most prominent first. */
  toppingIngredientIds: string[];
}

export interface Recipe {
  id: string;
  title: string;
  description: string;
  category: RecipeCategory;
  slots: MealSlot[];
  prepMinutes: number;
  servings: number;
  equipmentIds: RecipeEquipmentId[];
  tags: string[];
  ingredients: RecipeIngredient[];
  advancePreparations: AdvancePreparation[];
  steps: RecipeStep[];
  storageNote: string;
  illustration: RecipeIllustration;
}

const BASIC_EQUIPMENT_IDS: readonly RecipeEquipmentId[] = [
  'knife',
  'grater',
  'peeler',
  'strainer',
  'blender',
];

export function needsOnlyBasicEquipment(recipe: Pick<Recipe, 'equipmentIds'>): boolean {
  return recipe.equipmentIds.every((equipmentId) => BASIC_EQUIPMENT_IDS.includes(equipmentId));
}

export function isDrink(recipe: Pick<Recipe, 'category'>): boolean {
  return recipe.category === 'smoothie' || recipe.category === 'juice';
}

export function hasIngredient(
  recipe: Pick<Recipe, 'ingredients'>,
  ingredientIds: readonly string[],
): boolean {
  return recipe.ingredients.some(({ ingredientId }) => ingredientIds.includes(ingredientId));
}
