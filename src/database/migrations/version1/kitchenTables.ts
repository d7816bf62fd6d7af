export const KITCHEN_TABLES_SQL = `
CREATE TABLE food_preferences (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  allergens_json TEXT NOT NULL CHECK (json_type(allergens_json) = 'array'),
  disliked_ingredient_ids_json TEXT NOT NULL CHECK (json_type(disliked_ingredient_ids_json) = 'array'),
  equipment_ids_json TEXT NOT NULL CHECK (json_type(equipment_ids_json) = 'array'),
  household_size INTEGER NOT NULL CHECK (household_size BETWEEN 1 AND 6)
) STRICT;

-- A NULL cleanse_id stands for the next cleanse, as in planned_meal.
CREATE TABLE shopped_day (
  cleanse_id TEXT REFERENCES cleanse (id),
  day_number INTEGER NOT NULL CHECK (day_number BETWEEN 1 AND 28)
) STRICT;
CREATE UNIQUE INDEX shopped_day_by_cleanse_day ON shopped_day (cleanse_id, day_number);

CREATE TABLE completed_preparation (
  date TEXT NOT NULL CHECK (date IS date(date)),
  recipe_id TEXT NOT NULL REFERENCES recipe (id),
  ingredient_id TEXT NOT NULL REFERENCES ingredient (id),
  PRIMARY KEY (date, recipe_id, ingredient_id)
) STRICT, WITHOUT ROWID;
`;
