export const WORKOUT_SCHEMA = [
  // Holds saved workouts only. steps is the pedometer's count, and NULL if it measured none.
  // routeDistanceM is the part of distanceM that GPS measured, and NULL without GPS.
  `CREATE TABLE workouts (
    id TEXT PRIMARY KEY,
    mode TEXT NOT NULL CHECK (mode IN ('aerobic', 'running', 'cycling', 'walking')),
    source TEXT NOT NULL DEFAULT 'recorded' CHECK (source IN ('recorded', 'manual')),
    date TEXT NOT NULL CHECK (date IS date(date)),
    startedAt TEXT NOT NULL CHECK (startedAt IS strftime('%Y-%m-%dT%H:%M:%fZ', startedAt)),
    endedAt TEXT NOT NULL CHECK (endedAt IS strftime('%Y-%m-%dT%H:%M:%fZ', endedAt)),
    activeSeconds INTEGER NOT NULL CHECK (activeSeconds >= 0),
    steps INTEGER CHECK (steps >= 0),
    distanceM INTEGER CHECK (distanceM >= 0),
    routeDistanceM INTEGER CHECK (routeDistanceM >= 0),
    kcal INTEGER NOT NULL CHECK (kcal >= 0),
    weightKg REAL NOT NULL CHECK (weightKg > 0),
    note TEXT NOT NULL CHECK (length(note) <= 200)
  ) STRICT`,
  'CREATE INDEX workoutsByDate ON workouts (date, startedAt)',
  'CREATE INDEX workoutsByDistance ON workouts (mode, distanceM)',
  'CREATE INDEX workoutsByDuration ON workouts (mode, activeSeconds)',
  `CREATE INDEX workoutsBySpeed ON workouts (mode, 1.0 * distanceM / activeSeconds)
    WHERE distanceM >= 1000`,

  // One row per completed kilometre, numbered from 1.
  `CREATE TABLE workoutSplits (
    workoutId TEXT NOT NULL REFERENCES workouts (id) ON DELETE CASCADE,
    kilometre INTEGER NOT NULL CHECK (kilometre > 0),
    activeSeconds INTEGER NOT NULL CHECK (activeSeconds > 0),
    PRIMARY KEY (workoutId, kilometre)
  ) STRICT, WITHOUT ROWID`,

  // Divides a workout's steps among the dates on which the pedometer measured them.
  `CREATE TABLE workoutSteps (
    workoutId TEXT NOT NULL REFERENCES workouts (id) ON DELETE CASCADE,
    date TEXT NOT NULL CHECK (date IS date(date)),
    steps INTEGER NOT NULL CHECK (steps > 0),
    PRIMARY KEY (workoutId, date)
  ) STRICT, WITHOUT ROWID`,
  'CREATE INDEX workoutStepsByDate ON workoutSteps (date)',
];
