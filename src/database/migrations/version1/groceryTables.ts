export const GROCERY_TABLES_SQL = `
-- sequence_number orders items by creation; created_at cannot, as the clock may move back.
-- AUTOINCREMENT keeps the number of a deleted item unused, so that undo restores its position.
CREATE TABLE grocery_item (
  id TEXT NOT NULL UNIQUE,
  sequence_number INTEGER PRIMARY KEY AUTOINCREMENT,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
  quantity TEXT CHECK (length(quantity) >= 1),
  aisle TEXT NOT NULL CHECK (aisle IN ('produce', 'nuts_seeds', 'pantry', 'other')),
  source_recipe_ids_json TEXT NOT NULL CHECK (json_type(source_recipe_ids_json) = 'array'),
  checked INTEGER NOT NULL CHECK (checked IN (0, 1)),
  created_at TEXT NOT NULL
) STRICT;
`;
