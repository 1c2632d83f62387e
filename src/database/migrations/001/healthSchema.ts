export const HEALTH_SCHEMA = [
  `CREATE TABLE advice (
    id TEXT PRIMARY KEY,
    generatedOn TEXT NOT NULL CHECK (generatedOn IS date(generatedOn)),
    ruleId TEXT NOT NULL,
    text TEXT NOT NULL,
    UNIQUE (generatedOn, ruleId)
  ) STRICT`,

  `CREATE TABLE reports (
    id TEXT PRIMARY KEY,
    period TEXT NOT NULL CHECK (period IN ('week', 'month')),
    periodStart TEXT NOT NULL CHECK (periodStart IS date(periodStart)),
    metrics TEXT NOT NULL CHECK (json_valid(metrics)),
    createdAt TEXT NOT NULL,
    UNIQUE (period, periodStart)
  ) STRICT`,
];
