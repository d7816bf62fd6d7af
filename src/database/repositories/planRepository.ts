import type { PlannedMeal } from '@/domain/plannedMeal';

import type { SqlReader } from '../database';
import {
  parseRecipeSummary,
  RECIPE_SUMMARY_COLUMN,
  type RecipeSummaryColumn,
} from './recipeSummaryColumn';

export async function selectPlannedMeals(
  reader: SqlReader,
  _cleanseId: string | null,
  dayNumber: number,
): Promise<PlannedMeal[]> {
  const rows = await reader.selectRows<Omit<PlannedMeal, 'recipe'> & RecipeSummaryColumn>(
    `SELECT position, slot, ${RECIPE_SUMMARY_COLUMN}
     FROM menu_meal JOIN recipe ON recipe.id = recipe_id
     WHERE day_number = ? ORDER BY position`,
    [dayNumber],
  );
  return rows.map(({ recipeJson, ...meal }) => ({
    ...meal,
    recipe: parseRecipeSummary(recipeJson),
  }));
}
