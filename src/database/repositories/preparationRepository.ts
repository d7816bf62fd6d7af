import { getCleanseDayDate, type Cleanse } from '@/domain/cleanse';
import type { Ingredient } from '@/domain/food/ingredient';
import {
  getPreparationTasks,
  type PreparationTask,
  type RecipePreparation,
} from '@/domain/plan/preparation';

import type { SqlReader, Transaction } from '../database';
import { selectPlanMeals, selectPlannedMeals } from './planRepository';

interface PreparationRow extends Omit<
  RecipePreparation,
  'mealDate' | 'ingredient' | 'isCompleted'
> {
  ingredientJson: string;
  isCompleted: number;
}

const SELECT_PREPARATIONS = `
  SELECT recipe.id AS recipeId, recipe.title AS recipeTitle,
    task.value ->> 'method' AS method, task.value ->> 'instruction' AS instruction,
    ingredient.definition_json AS ingredientJson,
    line.amount / recipe.servings AS amountPerServing, line.unit,
    EXISTS (
      SELECT 1 FROM completed_preparation
      WHERE date = ? AND recipe_id = recipe.id AND ingredient_id = ingredient.id
    ) AS isCompleted
  FROM recipe
  JOIN json_each(recipe.advance_preparations_json) AS task
  JOIN recipe_ingredient AS line
    ON line.recipe_id = recipe.id AND line.ingredient_id = task.value ->> 'ingredientId'
  JOIN ingredient ON ingredient.id = line.ingredient_id
  WHERE recipe.id IN (SELECT value FROM json_each(?))
  ORDER BY task.key`;

/** Returns what the meals of `dayNumber` need soaked or frozen on the evening before. */
export async function selectPreparationTasks(
  reader: SqlReader,
  cleanse: Pick<Cleanse, 'id' | 'startDate'>,
  dayNumber: number,
): Promise<PreparationTask[]> {
  const mealDate = getCleanseDayDate(cleanse.startDate, dayNumber);
  const meals = await selectPlannedMeals(reader, cleanse.id, dayNumber);
  const recipeIds = meals.flatMap(({ recipe }) => recipe?.id ?? []);
  const rows = await reader.selectRows<PreparationRow>(SELECT_PREPARATIONS, [
    mealDate,
    JSON.stringify(recipeIds),
  ]);
  const preparations = rows.map(({ ingredientJson, isCompleted, ...fields }) => ({
    ...fields,
    mealDate,
    ingredient: JSON.parse(ingredientJson) as Ingredient,
    isCompleted: isCompleted === 1,
  }));
  return getPreparationTasks(recipeIds, preparations);
}

/** Stores `task.isCompleted`. */
export function savePreparationCompletion(
  transaction: Transaction,
  task: PreparationTask,
): Promise<void> {
  const statement = task.isCompleted
    ? `INSERT INTO completed_preparation (date, recipe_id, ingredient_id) VALUES (?, ?, ?)
       ON CONFLICT DO NOTHING`
    : 'DELETE FROM completed_preparation WHERE date = ? AND recipe_id = ? AND ingredient_id = ?';
  return transaction.runStatement(statement, [task.mealDate, task.recipeId, task.ingredient.id]);
}

/**
 * Returns the days for which `selectPreparationTasks` has an incomplete task, in two statements
 * for the whole cleanse.
 */
export async function selectUnpreparedDayNumbers(
  reader: SqlReader,
  cleanse: Cleanse,
): Promise<number[]> {
  const meals = (await selectPlanMeals(reader, cleanse.id)).map(({ dayNumber, recipeId }) => ({
    dayNumber,
    recipeId,
    date: getCleanseDayDate(cleanse.startDate, dayNumber),
  }));
  const rows = await reader.selectRows<{ dayNumber: number }>(
    `SELECT DISTINCT meal.value ->> 'dayNumber' AS dayNumber
     FROM json_each(?) AS meal
     JOIN recipe ON recipe.id = meal.value ->> 'recipeId'
     JOIN json_each(recipe.advance_preparations_json) AS task
     WHERE NOT EXISTS (
       SELECT 1 FROM completed_preparation
       WHERE date = meal.value ->> 'date' AND recipe_id = recipe.id
         AND ingredient_id = task.value ->> 'ingredientId'
     )
     ORDER BY dayNumber`,
    [JSON.stringify(meals)],
  );
  return rows.map(({ dayNumber }) => dayNumber);
}
