import { createTestServices } from '../../../../dev/testing/createTestServices';
import { listColumns } from '../service/tableRepository';
import { EXPORTED_TABLE_NAMES, FORMAT_VERSION } from '../utils/exportFormat';

it('exports every table but deviceState', async () => {
  const { database } = await createTestServices();

  const tables = await database.queryRows<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT GLOB 'sqlite_*'",
  );

  expect(tables.map(({ name }) => name).toSorted()).toEqual(
    [...EXPORTED_TABLE_NAMES, 'deviceState'].toSorted(),
  );
});

it('lists each table after the tables that it refers to', async () => {
  const { database } = await createTestServices();

  for (const [tableIndex, tableName] of EXPORTED_TABLE_NAMES.entries()) {
    const parents = await database.queryRows<{ table: string }>(
      'SELECT * FROM pragma_foreign_key_list(?)',
      [tableName],
    );
    expect(EXPORTED_TABLE_NAMES.slice(0, tableIndex)).toEqual(
      expect.arrayContaining(parents.map(({ table }) => table)),
    );
  }
});

// If this fails, follow "Changing the format" in docs/data-format.md.
it('has the columns that FORMAT_VERSION stands for', async () => {
  const { database } = await createTestServices();

  const columnsByTable: Record<string, string> = {};
  for (const tableName of EXPORTED_TABLE_NAMES) {
    const columns = await listColumns(database, tableName);
    columnsByTable[tableName] = columns.map(({ name, type }) => `${name} ${type}`).join(', ');
  }

  expect(FORMAT_VERSION).toBe(1);
  expect(columnsByTable).toEqual({
    settings:
      'id INTEGER, weightKg REAL, strideCm INTEGER, theme TEXT, currency TEXT, hemisphere TEXT, advicePromptsEnabled INTEGER',
    goals: 'id TEXT, kind TEXT, target INTEGER, active INTEGER, effectiveFrom TEXT, createdAt TEXT',
    readings: 'id TEXT, takenAt TEXT, date TEXT, tempC REAL, feeling TEXT, note TEXT',
    dailySteps: 'date TEXT, steps INTEGER, source TEXT, pointsAwarded INTEGER, updatedAt TEXT',
    blessingLedger: 'id TEXT, date TEXT, points INTEGER, reason TEXT, createdAt TEXT',
    workouts:
      'id TEXT, mode TEXT, source TEXT, date TEXT, startedAt TEXT, endedAt TEXT, activeSeconds INTEGER, steps INTEGER, distanceM INTEGER, routeDistanceM INTEGER, kcal INTEGER, weightKg REAL, note TEXT',
    workoutSplits: 'workoutId TEXT, kilometre INTEGER, activeSeconds INTEGER',
    workoutSteps: 'workoutId TEXT, date TEXT, steps INTEGER',
    categories: 'id TEXT, name TEXT, color TEXT, icon TEXT, sortOrder INTEGER, archived INTEGER',
    recurringExpenses:
      'id TEXT, amountCents INTEGER, categoryId TEXT, note TEXT, frequency TEXT, anchorDate TEXT, nextDueDate TEXT',
    expenses:
      'id TEXT, amountCents INTEGER, categoryId TEXT, date TEXT, note TEXT, searchText TEXT, recurringExpenseId TEXT, createdAt TEXT, updatedAt TEXT',
    budgets: 'scope TEXT, month TEXT, limitCents INTEGER, alertPercent INTEGER',
    budgetAlerts: 'month TEXT, alertedLevel TEXT, dismissed INTEGER',
    clothingItems:
      'id TEXT, name TEXT, type TEXT, seasons TEXT, color TEXT, warmth INTEGER, formality TEXT, notes TEXT, photoPath TEXT, lastWornAt TEXT, wearCount INTEGER, createdAt TEXT',
    outfits: 'id TEXT, itemIds TEXT, season TEXT, saved INTEGER, savedAt TEXT, wornOn TEXT',
    wears: 'itemId TEXT, date TEXT, outfitId TEXT',
    advice: 'id TEXT, generatedOn TEXT, ruleId TEXT, title TEXT, text TEXT',
    reports: 'id TEXT, period TEXT, periodStart TEXT, periodEnd TEXT, createdAt TEXT',
  });
});
