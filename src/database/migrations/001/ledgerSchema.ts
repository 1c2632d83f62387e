export const LEDGER_SCHEMA = [
  `CREATE TABLE categories (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 12),
    color TEXT NOT NULL CHECK (color GLOB '#[0-9A-F][0-9A-F][0-9A-F][0-9A-F][0-9A-F][0-9A-F]'),
    icon TEXT NOT NULL,
    sortOrder INTEGER NOT NULL,
    archived INTEGER NOT NULL CHECK (archived IN (0, 1))
  ) STRICT`,

  `CREATE TABLE recurringExpenses (
    id TEXT PRIMARY KEY,
    amountCents INTEGER NOT NULL CHECK (amountCents BETWEEN 1 AND 999999999),
    categoryId TEXT NOT NULL REFERENCES categories (id),
    note TEXT NOT NULL CHECK (length(note) <= 100),
    frequency TEXT NOT NULL CHECK (frequency IN ('weekly', 'monthly', 'yearly')),
    anchorDate TEXT NOT NULL CHECK (anchorDate IS date(anchorDate) AND anchorDate >= '1900-01-01'),
    nextDueDate TEXT NOT NULL CHECK (nextDueDate IS date(nextDueDate) AND nextDueDate >= anchorDate)
  ) STRICT`,

  `CREATE TABLE expenses (
    id TEXT PRIMARY KEY,
    amountCents INTEGER NOT NULL CHECK (amountCents BETWEEN 1 AND 999999999),
    categoryId TEXT NOT NULL REFERENCES categories (id),
    date TEXT NOT NULL CHECK (date IS date(date)),
    note TEXT NOT NULL CHECK (length(note) <= 100),
    searchText TEXT NOT NULL DEFAULT '',
    recurringExpenseId TEXT REFERENCES recurringExpenses (id) ON DELETE SET NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX expensesByDate ON expenses (date, createdAt)',
  'CREATE INDEX expensesByCategory ON expenses (categoryId)',
  `CREATE INDEX expensesByRecurringExpense ON expenses (recurringExpenseId)
    WHERE recurringExpenseId IS NOT NULL`,

  // A row of scope 'month' applies to that month alone, and one of scope 'default' from that month on.
  `CREATE TABLE budgets (
    scope TEXT NOT NULL CHECK (scope IN ('month', 'default')),
    month TEXT NOT NULL CHECK (month || '-01' IS date(month || '-01')),
    limitCents INTEGER NOT NULL CHECK (limitCents BETWEEN 0 AND 999999999),
    alertPercent INTEGER NOT NULL CHECK (alertPercent BETWEEN 50 AND 100),
    PRIMARY KEY (scope, month)
  ) STRICT`,

  `CREATE TABLE budgetAlerts (
    month TEXT PRIMARY KEY CHECK (month || '-01' IS date(month || '-01')),
    alertedLevel TEXT NOT NULL CHECK (alertedLevel IN ('none', 'warn', 'over')),
    dismissed INTEGER NOT NULL CHECK (dismissed IN (0, 1))
  ) STRICT`,
];
