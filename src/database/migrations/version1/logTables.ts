export const LOG_TABLES_SQL = `
CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  unit_system TEXT NOT NULL CHECK (unit_system IN ('standard', 'metric')),
  water_goal_glasses INTEGER NOT NULL CHECK (water_goal_glasses BETWEEN 1 AND 20),
  onboarded INTEGER NOT NULL CHECK (onboarded IN (0, 1)),
  theme TEXT NOT NULL CHECK (theme IN ('system', 'light', 'dark')),
  last_backup_at TEXT
) STRICT;

-- sequence_number orders cleanses by creation; created_at cannot, as the clock may move back.
CREATE TABLE cleanse (
  id TEXT PRIMARY KEY,
  sequence_number INTEGER NOT NULL UNIQUE,
  start_date TEXT NOT NULL CHECK (start_date IS date(start_date)),
  status TEXT NOT NULL CHECK (status IN ('planned', 'active', 'completed', 'abandoned')),
  created_at TEXT NOT NULL,
  ended_at TEXT CHECK ((ended_at IS NULL) = (status IN ('planned', 'active'))),
  abandoned_date TEXT CHECK (abandoned_date IS date(abandoned_date)),
  CHECK ((abandoned_date IS NOT NULL) = (status = 'abandoned'))
) STRICT;
CREATE UNIQUE INDEX cleanse_single_open ON cleanse ((1)) WHERE status IN ('planned', 'active');

CREATE TABLE meal_entry (
  id TEXT PRIMARY KEY,
  cleanse_id TEXT NOT NULL REFERENCES cleanse (id),
  date TEXT NOT NULL CHECK (date IS date(date)),
  slot TEXT NOT NULL CHECK (slot IN ('breakfast', 'lunch', 'dinner', 'snack')),
  recipe_id TEXT REFERENCES recipe (id),
  free_text TEXT CHECK (length(free_text) BETWEEN 1 AND 80),
  time TEXT NOT NULL CHECK (time IS strftime('%H:%M', time)),
  eaten INTEGER NOT NULL CHECK (eaten IN (0, 1)),
  CHECK ((recipe_id IS NULL) <> (free_text IS NULL))
) STRICT;
CREATE INDEX meal_entry_by_cleanse_date ON meal_entry (cleanse_id, date, time);

CREATE TABLE workout_entry (
  id TEXT PRIMARY KEY,
  sequence_number INTEGER NOT NULL,
  cleanse_id TEXT NOT NULL REFERENCES cleanse (id),
  date TEXT NOT NULL CHECK (date IS date(date)),
  type TEXT NOT NULL CHECK (type IN ('walk', 'run', 'yoga', 'strength', 'cycling', 'other')),
  minutes INTEGER NOT NULL CHECK (minutes BETWEEN 1 AND 600),
  note TEXT CHECK (length(note) BETWEEN 1 AND 500)
) STRICT;
CREATE INDEX workout_entry_by_cleanse_date ON workout_entry (cleanse_id, date);
CREATE INDEX workout_entry_by_sequence ON workout_entry (sequence_number);

CREATE TABLE water_log (
  date TEXT PRIMARY KEY CHECK (date IS date(date)),
  glasses INTEGER NOT NULL CHECK (glasses BETWEEN 0 AND 40)
) STRICT, WITHOUT ROWID;

-- The lower bound admits 44 lb, which is 19.958 kg.
CREATE TABLE weight_entry (
  id TEXT PRIMARY KEY,
  date TEXT NOT NULL UNIQUE CHECK (date IS date(date)),
  weight_kg REAL NOT NULL CHECK (weight_kg BETWEEN 19.958 AND 300),
  note TEXT CHECK (length(note) BETWEEN 1 AND 500)
) STRICT;

CREATE TABLE check_in (
  date TEXT PRIMARY KEY CHECK (date IS date(date)),
  energy_level INTEGER NOT NULL CHECK (energy_level BETWEEN 1 AND 5),
  note TEXT CHECK (length(note) BETWEEN 1 AND 500)
) STRICT, WITHOUT ROWID;
`;
