export const WORKOUT_SCHEMA = [
  // Holds saved workouts only. steps is the pedometer's count, and NULL if it measured none.
  `CREATE TABLE workouts (
    id TEXT PRIMARY KEY,
    mode TEXT NOT NULL CHECK (mode IN ('aerobic', 'running', 'cycling', 'walking')),
    date TEXT NOT NULL CHECK (date IS date(date)),
    startedAt TEXT NOT NULL,
    endedAt TEXT NOT NULL,
    activeSeconds INTEGER NOT NULL CHECK (activeSeconds >= 0),
    steps INTEGER CHECK (steps >= 0),
    distanceM INTEGER CHECK (distanceM >= 0),
    kcal INTEGER NOT NULL CHECK (kcal >= 0),
    weightKg REAL NOT NULL CHECK (weightKg > 0),
    note TEXT NOT NULL CHECK (length(note) <= 200)
  ) STRICT`,
  'CREATE INDEX workoutsByDate ON workouts (date, startedAt)',
];
