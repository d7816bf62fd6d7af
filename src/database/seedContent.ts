import { createContentRows, type Content } from './contentRows';
import { selectFirstRow, type SqlReader, type Transaction } from './database';
import { insertRows } from './insertRows';

export async function selectContentVersion(reader: SqlReader): Promise<string | null> {
  const row = await selectFirstRow<{ version: string }>(
    reader,
    'SELECT version FROM content_version',
  );
  return row?.version ?? null;
}

/**
 * Replaces the content tables. User rows refer to recipes, so a stored recipe that `content` omits,
 * as after an app downgrade, is marked as retired and keeps its ingredients.
 */
export async function seedContent(
  transaction: Transaction,
  content: Content,
  version: string,
): Promise<void> {
  const rows = createContentRows(content);
  await transaction.runStatement('UPDATE recipe SET is_retired = 1');
  await insertRows(transaction, 'ingredient', rows.ingredient, 'id');
  await insertRows(transaction, 'recipe', rows.recipe, 'id');
  await transaction.runStatement(
    'DELETE FROM recipe_ingredient WHERE recipe_id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(rows.recipe.map(({ id }) => id))],
  );
  await transaction.executeScript(`
    DELETE FROM menu_meal;
    DELETE FROM day_guideline;
    DELETE FROM article;
    DELETE FROM equipment_item;
  `);
  await insertRows(transaction, 'recipe_ingredient', rows.recipe_ingredient);
  await insertRows(transaction, 'day_guideline', rows.day_guideline);
  await insertRows(transaction, 'menu_meal', rows.menu_meal);
  await insertRows(transaction, 'article', rows.article);
  await insertRows(transaction, 'equipment_item', rows.equipment_item);
  await insertRows(transaction, 'content_version', [{ id: 1, version }], 'id');
}
