import type { FakeServices } from '../../../../dev/fakes/createFakeServices';
import { readBudget, readBudgetAlert } from '../../../features/ledger/service/budgetRepository';
import { listRecurringExpenses } from '../../../features/ledger/service/recurringExpenseRepository';
import { listMonthlyTotals } from '../../../features/ledger/service/spendingRepository';
import { readBlessingBalance } from '../../../features/steps/service/dailyStepsRepository';
import { resolvePhotoPath } from '../../../features/wardrobe/service/photoDirectory';
import { getWorkoutRecorder } from '../../../features/workout/service/workoutRecorder';
import { readWorkoutTotals } from '../../../features/workout/service/workoutRepository';
import { queryRequiredRow } from '../../../database/queries';
import type { SqlExecutor } from '../../../services/Database';
import { getCurrentDate, toLocalMonth } from '../../../utils/dates';
import { sumNumbers } from '../../../utils/sumNumbers';

const ALL_DATES = { startDate: '2000-01-01', endDate: '2999-12-31' };

/** Returns the rows of `sql`, which selects a key and a value, as one object. */
async function queryRecord<Value = number>(executor: SqlExecutor, sql: string) {
  const { json } = await queryRequiredRow<{ json: string }>(
    executor,
    `WITH entries (key, value) AS (${sql}) SELECT json_group_object(key, value) AS json FROM entries`,
  );
  return JSON.parse(json) as Record<string, Value>;
}

async function readLedgerSummary({ clock, database }: FakeServices) {
  const currentMonth = toLocalMonth(getCurrentDate(clock));
  const monthlyTotals = await listMonthlyTotals(database, ALL_DATES);
  const recurringExpenses = await listRecurringExpenses(database);
  return {
    categories: await queryRecord<string>(
      database,
      "SELECT name, iif(archived, 'archived', 'active') FROM categories",
    ),
    totalCentsByMonth: Object.fromEntries(monthlyTotals.map(row => [row.month, row.totalCents])),
    totalCentsByCategory: await queryRecord(
      database,
      `SELECT name, sum(amountCents) FROM expenses JOIN categories ON categories.id = categoryId
       GROUP BY categoryId`,
    ),
    recurringCents: sumNumbers(recurringExpenses.map(expense => expense.amountCents)),
    limitCents: (await readBudget(database, currentMonth)).limitCents,
    alertLevel: (await readBudgetAlert(database, currentMonth)).alertedLevel,
  };
}

async function readActivitySummary({ database }: FakeServices) {
  return {
    stepsByDate: await queryRecord(database, 'SELECT date, steps FROM dailySteps WHERE steps > 0'),
    pointsByDate: await queryRecord(
      database,
      'SELECT date, sum(points) FROM blessingLedger GROUP BY date',
    ),
    pointBalance: await readBlessingBalance(database),
    ...(await readWorkoutTotals(database, ALL_DATES)),
  };
}

async function readWardrobeSummary({ database, fileSystem }: FakeServices) {
  const photoNames = await queryRecord<string>(
    database,
    'SELECT name, photoPath FROM clothingItems',
  );
  const savedOutfits = await database.queryRows('SELECT 1 FROM outfits WHERE saved = 1');
  const unreferencedPaths = new Set(fileSystem.files.keys());
  const photoContentIdsByName: Record<string, number | 'missing'> = {};

  for (const [itemName, photoName] of Object.entries(photoNames)) {
    const path = resolvePhotoPath(fileSystem, photoName);
    photoContentIdsByName[itemName] = fileSystem.files.get(path)?.at(-1) ?? 'missing';
    unreferencedPaths.delete(path);
  }
  return {
    photoContentIdsByName,
    wearCountsByName: await queryRecord(database, 'SELECT name, wearCount FROM clothingItems'),
    savedOutfitCount: savedOutfits.length,
    orphanedPaths: [...unreferencedPaths].filter(path => path.startsWith(fileSystem.dataDirectory)),
  };
}

/** Reads the figures that `summarizeModel` predicts. */
export async function readAppSummary(services: FakeServices) {
  return {
    ledger: await readLedgerSummary(services),
    activity: await readActivitySummary(services),
    hasSession: getWorkoutRecorder(services).getState().session !== null,
    temperaturesByNote: await queryRecord(services.database, 'SELECT note, tempC FROM readings'),
    wardrobe: await readWardrobeSummary(services),
  };
}

export type AppSummary = Awaited<ReturnType<typeof readAppSummary>>;
