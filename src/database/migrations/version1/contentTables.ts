export const CONTENT_TABLES_SQL = `
CREATE TABLE content_version (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  version TEXT NOT NULL
) STRICT;

CREATE TABLE ingredient (
  id TEXT PRIMARY KEY,
  definition_json TEXT NOT NULL
) STRICT;

CREATE TABLE recipe (
  id TEXT PRIMARY KEY,
  title TEXT NOT NULL,
  description TEXT NOT NULL,
  category TEXT NOT NULL,
  prep_minutes INTEGER NOT NULL,
  servings INTEGER NOT NULL,
  storage_note TEXT NOT NULL,
  slots_json TEXT NOT NULL,
  equipment_ids_json TEXT NOT NULL,
  tags_json TEXT NOT NULL,
  steps_json TEXT NOT NULL,
  advance_preparations_json TEXT NOT NULL,
  nutrition_json TEXT NOT NULL,
  is_retired INTEGER NOT NULL
) STRICT;

CREATE TABLE recipe_ingredient (
  recipe_id TEXT NOT NULL REFERENCES recipe (id),
  position INTEGER NOT NULL,
  ingredient_id TEXT NOT NULL REFERENCES ingredient (id),
  amount REAL NOT NULL,
  unit TEXT NOT NULL,
  preparation TEXT,
  is_optional INTEGER NOT NULL,
  PRIMARY KEY (recipe_id, position)
) STRICT, WITHOUT ROWID;

CREATE TABLE day_guideline (
  day_number INTEGER PRIMARY KEY,
  title TEXT NOT NULL,
  summary TEXT NOT NULL,
  body TEXT NOT NULL
) STRICT;

CREATE TABLE menu_meal (
  day_number INTEGER NOT NULL REFERENCES day_guideline (day_number),
  position INTEGER NOT NULL,
  slot TEXT NOT NULL,
  recipe_id TEXT NOT NULL REFERENCES recipe (id),
  PRIMARY KEY (day_number, position)
) STRICT, WITHOUT ROWID;

CREATE TABLE article (
  id TEXT PRIMARY KEY,
  position INTEGER NOT NULL,
  section TEXT NOT NULL,
  title TEXT NOT NULL,
  summary TEXT NOT NULL,
  body TEXT NOT NULL
) STRICT;

CREATE TABLE equipment_item (
  id TEXT PRIMARY KEY,
  position INTEGER NOT NULL,
  name TEXT NOT NULL,
  purpose TEXT NOT NULL,
  category TEXT NOT NULL,
  is_essential INTEGER NOT NULL
) STRICT;
`;
