import type { Recipe, RecipeIngredient } from './recipe';
import { scaleIngredients } from './servings';

export type CookingStep = { text: string; ingredients: RecipeIngredient[] } & (
  { kind: 'preparation'; leadMinutes: number } | { kind: 'method'; stepNumber: number }
);

type CookingRecipe = Pick<Recipe, 'ingredients' | 'servings' | 'advancePreparations' | 'steps'>;

/** Advance preparations come first, the longest lead time first. Amounts make `servings`. */
export function createCookingSteps(recipe: CookingRecipe, servings: number): CookingStep[] {
  const scaledLines = scaleIngredients(recipe, servings);
  const getLines = (ingredientIds: string[]): RecipeIngredient[] =>
    ingredientIds.flatMap((id) => scaledLines.filter(({ ingredientId }) => ingredientId === id));

  const preparationSteps = [...recipe.advancePreparations]
    .sort((first, second) => second.leadMinutes - first.leadMinutes)
    .map<CookingStep>(({ instruction, ingredientId, leadMinutes }) => ({
      kind: 'preparation',
      leadMinutes,
      text: instruction,
      ingredients: getLines([ingredientId]),
    }));
  const methodSteps = recipe.steps.map<CookingStep>(({ text, ingredientIds }, index) => ({
    kind: 'method',
    stepNumber: index + 1,
    text,
    ingredients: getLines(ingredientIds),
  }));
  return [...preparationSteps, ...methodSteps];
}
