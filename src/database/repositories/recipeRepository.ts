import type { Ingredient, IngredientsById } from '@/domain/food/ingredient';
import type { RecipeIngredient } from '@/domain/recipe/recipe';
import type { RecipeTitlesById, StoredRecipe } from '@/domain/recipe/recipeSummary';

import { selectFirstRow, type SqlReader } from '../database';

interface JsonRow {
  json: string;
}

/** Assembles each recipe as one JSON value, which crosses the native boundary as one string. */
const SELECT_RECIPES = `
  SELECT json_object(
    'id', id, 'title', title, 'description', description, 'category', category,
    'prepMinutes', prep_minutes, 'servings', servings, 'storageNote', storage_note,
    'slots', json(slots_json), 'equipmentIds', json(equipment_ids_json), 'tags', json(tags_json),
    'steps', json(steps_json), 'advancePreparations', json(advance_preparations_json),
    'nutrition', json(nutrition_json),
    'ingredients', (
      SELECT json_group_array(
        json_array(ingredient_id, amount, unit, preparation, is_optional) ORDER BY position
      )
      FROM recipe_ingredient WHERE recipe_id = recipe.id
    )
  ) AS json
  FROM recipe`;

type IngredientTuple = [string, number, RecipeIngredient['unit'], string | null, number];

function parseIngredientTuple(tuple: IngredientTuple): RecipeIngredient {
  const [ingredientId, amount, unit, preparation, isOptional] = tuple;
  return {
    ingredientId,
    amount,
    unit,
    preparation: preparation ?? undefined,
    isOptional: isOptional === 1,
  };
}

function parseRecipe({ json }: JsonRow): StoredRecipe {
  const recipe = JSON.parse(json) as Omit<StoredRecipe, 'ingredients'> & {
    ingredients: IngredientTuple[];
  };
  return { ...recipe, ingredients: recipe.ingredients.map(parseIngredientTuple) };
}

/** Every recipe that is not retired, sorted by title. */
export async function selectRecipes(reader: SqlReader): Promise<StoredRecipe[]> {
  const rows = await reader.selectRows<JsonRow>(
    `${SELECT_RECIPES} WHERE NOT is_retired ORDER BY title COLLATE NOCASE`,
  );
  return rows.map(parseRecipe);
}

/** Also finds a retired recipe. */
export async function selectRecipe(
  reader: SqlReader,
  recipeId: string,
): Promise<StoredRecipe | null> {
  const row = await selectFirstRow<JsonRow>(reader, `${SELECT_RECIPES} WHERE id = ?`, [recipeId]);
  return row && parseRecipe(row);
}

/** Includes retired recipes, which a grocery item may still have as a source. */
export async function selectRecipeTitles(reader: SqlReader): Promise<RecipeTitlesById> {
  const rows = await reader.selectRows<{ id: string; title: string }>(
    'SELECT id, title FROM recipe',
  );
  return new Map(rows.map(({ id, title }) => [id, title]));
}

export async function selectIngredientsById(reader: SqlReader): Promise<IngredientsById> {
  const rows = await reader.selectRows<JsonRow>('SELECT definition_json AS json FROM ingredient');
  const ingredients = rows.map(({ json }) => JSON.parse(json) as Ingredient);
  return new Map(ingredients.map((ingredient) => [ingredient.id, ingredient]));
}
