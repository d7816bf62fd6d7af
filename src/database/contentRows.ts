import type { Article } from '@/domain/article';
import type { EquipmentItem } from '@/domain/equipment';
import type { Ingredient, IngredientsById } from '@/domain/food/ingredient';
import { getRecipeNutrition } from '@/domain/food/nutrition';
import type { DayGuideline } from '@/domain/guideline';
import type { Recipe } from '@/domain/recipe/recipe';

import type { TableRow } from './insertRows';

export interface Content {
  ingredients: readonly Ingredient[];
  recipes: readonly Recipe[];
  retiredRecipes: readonly Recipe[];
  dayGuidelines: readonly DayGuideline[];
  articles: readonly Article[];
  equipmentItems: readonly EquipmentItem[];
}

interface ContentRows {
  ingredient: TableRow[];
  recipe: TableRow[];
  recipe_ingredient: TableRow[];
  day_guideline: TableRow[];
  menu_meal: TableRow[];
  article: TableRow[];
  equipment_item: TableRow[];
}

function createRecipeRow(
  recipe: Recipe,
  isRetired: boolean,
  ingredientsById: IngredientsById,
): TableRow {
  return {
    id: recipe.id,
    title: recipe.title,
    description: recipe.description,
    category: recipe.category,
    prep_minutes: recipe.prepMinutes,
    servings: recipe.servings,
    storage_note: recipe.storageNote,
    slots_json: JSON.stringify(recipe.slots),
    equipment_ids_json: JSON.stringify(recipe.equipmentIds),
    tags_json: JSON.stringify(recipe.tags),
    steps_json: JSON.stringify(recipe.steps),
    advance_preparations_json: JSON.stringify(recipe.advancePreparations),
    nutrition_json: JSON.stringify(getRecipeNutrition(recipe, ingredientsById)),
    is_retired: Number(isRetired),
  };
}

function createRecipeIngredientRows(recipe: Recipe): TableRow[] {
  return recipe.ingredients.map((line, position) => ({
    recipe_id: recipe.id,
    position,
    ingredient_id: line.ingredientId,
    amount: line.amount,
    unit: line.unit,
    preparation: line.preparation ?? null,
    is_optional: Number(line.isOptional ?? false),
  }));
}

export function createContentRows(content: Content): ContentRows {
  const ingredientsById = new Map(content.ingredients.map((item) => [item.id, item]));
  const allRecipes = [...content.recipes, ...content.retiredRecipes];
  return {
    ingredient: content.ingredients.map((ingredient) => ({
      id: ingredient.id,
      definition_json: JSON.stringify(ingredient),
    })),
    recipe: allRecipes.map((recipe) =>
      createRecipeRow(recipe, content.retiredRecipes.includes(recipe), ingredientsById),
    ),
    recipe_ingredient: allRecipes.flatMap(createRecipeIngredientRows),
    day_guideline: content.dayGuidelines.map(({ dayNumber, title, summary, body }) => ({
      day_number: dayNumber,
      title,
      summary,
      body,
    })),
    menu_meal: content.dayGuidelines.flatMap(({ dayNumber, meals }) =>
      meals.map(({ slot, recipeId }, position) => ({
        day_number: dayNumber,
        position,
        slot,
        recipe_id: recipeId,
      })),
    ),
    article: content.articles.map(({ id, section, title, summary, body }, position) => ({
      id,
      position,
      section,
      title,
      summary,
      body,
    })),
    equipment_item: content.equipmentItems.map((item, position) => ({
      id: item.id,
      position,
      name: item.name,
      purpose: item.purpose,
      category: item.category,
      is_essential: Number(item.isEssential),
    })),
  };
}
