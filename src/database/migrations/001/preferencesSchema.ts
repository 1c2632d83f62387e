export const PREFERENCES_SCHEMA = [
  `CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    weightKg REAL CHECK (weightKg BETWEEN 20 AND 300),
    strideCm INTEGER NOT NULL CHECK (strideCm BETWEEN 30 AND 200),
    theme TEXT NOT NULL CHECK (theme IN ('system', 'light', 'dark')),
    currency TEXT NOT NULL CHECK (length(currency) BETWEEN 1 AND 5),
    hemisphere TEXT NOT NULL CHECK (hemisphere IN ('northern', 'southern')),
    advicePromptsEnabled INTEGER NOT NULL CHECK (advicePromptsEnabled IN (0, 1))
  ) STRICT`,

  `CREATE TABLE deviceState (
    key TEXT PRIMARY KEY,
    value TEXT NOT NULL CHECK (json_valid(value))
  ) STRICT, WITHOUT ROWID`,
];
