export const KITCHEN_TABLES_SQL = `
CREATE TABLE food_preferences (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  allergens_json TEXT NOT NULL CHECK (json_type(allergens_json) = 'array'),
  disliked_ingredient_ids_json TEXT NOT NULL CHECK (json_type(disliked_ingredient_ids_json) = 'array'),
  equipment_ids_json TEXT NOT NULL CHECK (json_type(equipment_ids_json) = 'array'),
  household_size INTEGER NOT NULL CHECK (household_size BETWEEN 1 AND 6)
) STRICT;

-- A NULL cleanse_id stands for the next cleanse, as in planned_meal.
-- servings_json maps a recipe id to the servings whose ingredients were added to the grocery list.
CREATE TABLE shopped_day (
  cleanse_id TEXT REFERENCES cleanse (id),
  day_number INTEGER NOT NULL CHECK (day_number BETWEEN 1 AND 28),
  servings_json TEXT NOT NULL CHECK (json_type(servings_json) = 'object')
) STRICT;
CREATE UNIQUE INDEX shopped_day_by_cleanse_day ON shopped_day (cleanse_id, day_number);
CREATE UNIQUE INDEX shopped_day_of_next_cleanse ON shopped_day (day_number) WHERE cleanse_id IS NULL;

-- date is the date on which the recipe is eaten.
CREATE TABLE completed_preparation (
  date TEXT NOT NULL CHECK (date IS date(date)),
  recipe_id TEXT NOT NULL REFERENCES recipe (id),
  ingredient_id TEXT NOT NULL REFERENCES ingredient (id),
  PRIMARY KEY (date, recipe_id, ingredient_id)
) STRICT, WITHOUT ROWID;
`;
