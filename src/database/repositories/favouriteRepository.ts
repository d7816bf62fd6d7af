import type { SqlReader, Transaction } from '../database';

export interface FavouriteChange {
  recipeId: string;
  isFavourite: boolean;
}

export async function selectFavouriteRecipeIds(reader: SqlReader): Promise<ReadonlySet<string>> {
  const rows = await reader.selectRows<{ recipeId: string }>(
    'SELECT recipe_id AS recipeId FROM favourite',
  );
  return new Set(rows.map(({ recipeId }) => recipeId));
}

/** Idempotent: repeating a change keeps the first `created_at`. */
export async function setFavourite(
  transaction: Transaction,
  { recipeId, isFavourite }: FavouriteChange,
  now: Date,
): Promise<void> {
  if (isFavourite) {
    await transaction.runStatement(
      'INSERT INTO favourite (recipe_id, created_at) VALUES (?, ?) ON CONFLICT DO NOTHING',
      [recipeId, now.toISOString()],
    );
  } else {
    await transaction.runStatement('DELETE FROM favourite WHERE recipe_id = ?', [recipeId]);
  }
}
