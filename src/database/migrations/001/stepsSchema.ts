export const STEPS_SCHEMA = [
  // A goal applies from effectiveFrom until the next row of the same kind.
  `CREATE TABLE goals (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL CHECK (kind IN ('daily_steps', 'weekly_workouts', 'weekly_active_min')),
    target INTEGER NOT NULL CHECK (target > 0),
    active INTEGER NOT NULL CHECK (active IN (0, 1)),
    effectiveFrom TEXT NOT NULL CHECK (effectiveFrom IS date(effectiveFrom)),
    createdAt TEXT NOT NULL,
    UNIQUE (kind, effectiveFrom)
  ) STRICT`,

  `CREATE TABLE dailySteps (
    date TEXT PRIMARY KEY CHECK (date IS date(date)),
    steps INTEGER NOT NULL CHECK (steps BETWEEN 0 AND 200000),
    source TEXT NOT NULL CHECK (source IN ('health', 'workout')),
    pointsAwarded INTEGER NOT NULL CHECK (pointsAwarded >= 0),
    updatedAt TEXT NOT NULL
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE blessingLedger (
    id TEXT PRIMARY KEY,
    date TEXT NOT NULL REFERENCES dailySteps (date),
    points INTEGER NOT NULL CHECK (points > 0),
    reason TEXT NOT NULL CHECK (reason IN ('steps_tier', 'goal_met', 'workout')),
    createdAt TEXT NOT NULL,
    UNIQUE (date, reason)
  ) STRICT`,
];
