export const REMINDER_TABLES_SQL = `
CREATE TABLE reminder (
  kind TEXT PRIMARY KEY CHECK (kind IN ('guideline', 'water', 'preparation')),
  is_enabled INTEGER NOT NULL CHECK (is_enabled IN (0, 1)),
  time TEXT NOT NULL CHECK (time IS strftime('%H:%M', time))
) STRICT;
`;
