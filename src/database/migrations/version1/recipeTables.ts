export const RECIPE_TABLES_SQL = `
CREATE TABLE favourite (
  recipe_id TEXT PRIMARY KEY REFERENCES recipe (id),
  created_at TEXT NOT NULL
) STRICT;

CREATE TABLE fruit_facts_cache (
  fruit_key TEXT PRIMARY KEY,
  payload TEXT NOT NULL CHECK (json_valid(payload)),
  fetched_at TEXT NOT NULL
) STRICT;
`;
