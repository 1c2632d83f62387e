export const READINGS_SCHEMA = [
  `CREATE TABLE readings (
    id TEXT PRIMARY KEY,
    takenAt TEXT NOT NULL CHECK (takenAt IS strftime('%Y-%m-%dT%H:%M:%fZ', takenAt)),
    date TEXT NOT NULL CHECK (date IS date(date)),
    tempC REAL CHECK (tempC BETWEEN 34.0 AND 43.0),
    feeling TEXT CHECK (feeling IN ('great', 'ok', 'tired', 'unwell')),
    note TEXT NOT NULL CHECK (length(note) <= 200),
    CHECK (tempC IS NOT NULL OR feeling IS NOT NULL)
  ) STRICT`,
  'CREATE INDEX readingsByTakenAt ON readings (takenAt)',
  'CREATE INDEX temperaturesByTakenAt ON readings (takenAt) WHERE tempC IS NOT NULL',
  'CREATE INDEX feelingsByTakenAt ON readings (takenAt) WHERE feeling IS NOT NULL',
  'CREATE INDEX readingsByDate ON readings (date, tempC, feeling)',
];
