export const PLAN_TABLES_SQL = `
-- A NULL cleanse_id stands for the next cleanse, which takes over those rows when it starts.
-- A day with no rows has its authored menu from menu_meal.
-- A NULL recipe_id means that no recipe fits the food preferences.
CREATE TABLE planned_meal (
  cleanse_id TEXT REFERENCES cleanse (id),
  day_number INTEGER NOT NULL CHECK (day_number BETWEEN 1 AND 28),
  position INTEGER NOT NULL CHECK (position >= 0),
  slot TEXT NOT NULL CHECK (slot IN ('breakfast', 'lunch', 'dinner', 'snack')),
  recipe_id TEXT REFERENCES recipe (id),
  is_user_choice INTEGER NOT NULL CHECK (is_user_choice IN (0, 1))
) STRICT;
CREATE UNIQUE INDEX planned_meal_by_cleanse_day ON planned_meal (cleanse_id, day_number, position);
CREATE UNIQUE INDEX planned_meal_of_next_cleanse ON planned_meal (day_number, position)
  WHERE cleanse_id IS NULL;
`;
