export const GROCERY_TABLES_SQL = `
CREATE TABLE grocery_item (
  id TEXT PRIMARY KEY,
  sequence_number INTEGER NOT NULL,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
  quantity TEXT CHECK (length(quantity) >= 1),
  aisle TEXT NOT NULL CHECK (aisle IN ('produce', 'nuts_seeds', 'pantry', 'other')),
  source_recipe_ids_json TEXT NOT NULL CHECK (json_type(source_recipe_ids_json) = 'array'),
  checked INTEGER NOT NULL CHECK (checked IN (0, 1)),
  created_at TEXT NOT NULL
) STRICT;
`;
