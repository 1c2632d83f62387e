export const HEALTH_SCHEMA = [
  // Holds the current advice only. Each evaluation with a different result replaces every row.
  `CREATE TABLE advice (
    id TEXT PRIMARY KEY,
    generatedOn TEXT NOT NULL CHECK (generatedOn IS date(generatedOn)),
    ruleId TEXT NOT NULL UNIQUE
      CHECK (ruleId IN ('rest', 'near_goal', 'low_average', 'no_workout', 'goal_praise')),
    title TEXT NOT NULL,
    text TEXT NOT NULL
  ) STRICT`,

  // A report's metrics are calculated when it is read, so that late data cannot leave them stale.
  `CREATE TABLE reports (
    id TEXT PRIMARY KEY,
    period TEXT NOT NULL CHECK (period IN ('week', 'month')),
    periodStart TEXT NOT NULL CHECK (periodStart IS CASE period
      WHEN 'week' THEN date(periodStart, 'weekday 1')
      ELSE date(periodStart, 'start of month') END),
    periodEnd TEXT NOT NULL CHECK (periodEnd IS CASE period
      WHEN 'week' THEN date(periodStart, '+6 days')
      ELSE date(periodStart, '+1 month', '-1 day') END),
    createdAt TEXT NOT NULL,
    UNIQUE (periodEnd, period)
  ) STRICT`,
];
