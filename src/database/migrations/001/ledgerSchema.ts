export const LEDGER_SCHEMA = [
  `CREATE TABLE categories (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 12),
    color TEXT NOT NULL CHECK (color GLOB '#[0-9A-F][0-9A-F][0-9A-F][0-9A-F][0-9A-F][0-9A-F]'),
    icon TEXT NOT NULL,
    sortOrder INTEGER NOT NULL,
    archived INTEGER NOT NULL CHECK (archived IN (0, 1))
  ) STRICT`,

  `CREATE TABLE expenses (
    id TEXT PRIMARY KEY,
    amountCents INTEGER NOT NULL CHECK (amountCents BETWEEN 1 AND 999999999),
    categoryId TEXT NOT NULL REFERENCES categories (id),
    date TEXT NOT NULL CHECK (date IS date(date)),
    note TEXT NOT NULL CHECK (length(note) <= 100),
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX expensesByDate ON expenses (date, createdAt)',
  'CREATE INDEX expensesByCategory ON expenses (categoryId)',
];
