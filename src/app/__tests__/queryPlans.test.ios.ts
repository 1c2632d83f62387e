import { loadScenario } from '../../../dev/sampleData/loadScenario';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { launchApp } from '../../../dev/testing/renderApp';
import { getWorkoutRecorder } from '../../features/workout/service/workoutRecorder';
import { hasFullScan } from './queryPlans/hasFullScan';
import { recordQueryPlans, type QueryPlan } from './queryPlans/recordQueryPlans';
import { visitEveryScreen } from './queryPlans/visitEveryScreen';

const PERMITTED_FULL_SCANS = [
  // The blessing balance covers every date, at 365 short rows a year.
  /sum\(pointsAwarded\).* FROM dailySteps$/,
  // Each commit checks that no report is missing, at 64 rows a year. Only a gap lists them.
  /count\(\*\) FROM reports\)/,
  /^SELECT periodStart FROM reports WHERE period = \?$/,
  // The total of a substring search covers every expense, and no index finds a substring.
  /AS expenseCount FROM expenses WHERE \(instr\(searchText/,
  // The wardrobe grows with the clothes that the user owns, and not with time.
  /^SELECT count\(\*\) AS itemCount FROM clothingItems$/,
  /^SELECT \* FROM clothingItems ORDER BY rowid$/,
];

describe('launching the app and opening every screen', () => {
  let plans: QueryPlan[];
  let fullScanQueries: string[];
  let tableNames: string[];

  beforeAll(async () => {
    const services = await createTestServices({ isFirstLaunch: true });
    const { database } = services;
    await loadScenario(services, 'sample');
    // With a finished workout, LiveWorkout shows the summary and reads the personal bests.
    const recorder = getWorkoutRecorder(services);
    recorder.startWorkout({ mode: 'running', weightKg: 70, strideCm: 70 });
    recorder.finishWorkout();

    plans = await recordQueryPlans(database.connection, async () => {
      await launchApp(services);
      await visitEveryScreen(database.connection);
    });
    fullScanQueries = plans.filter(hasFullScan).map(plan => plan.sql);
    const tables = await database.queryRows<{ name: string }>(
      "SELECT name FROM sqlite_schema WHERE type = 'table'",
    );
    tableNames = tables.map(table => table.name);
  });

  it('scans or sorts a whole growing table only where permitted', () => {
    expect(
      fullScanQueries.filter(sql => !PERMITTED_FULL_SCANS.some(pattern => pattern.test(sql))),
    ).toEqual([]);
  });

  it('needs every entry of PERMITTED_FULL_SCANS', () => {
    expect(
      PERMITTED_FULL_SCANS.filter(pattern => !fullScanQueries.some(sql => pattern.test(sql))),
    ).toEqual([]);
  });

  it('queries every table', () => {
    const queriedNames = plans.flatMap(plan => plan.steps.map(step => step.split(' ')[1]));

    expect(tableNames.filter(name => !queriedNames.includes(name))).toEqual([]);
  });
});

describe('hasFullScan', () => {
  it.each([
    [true, "SELECT * FROM expenses WHERE note = 'Lunch'"],
    [true, "SELECT * FROM expenses WHERE note = 'Lunch' LIMIT 1"],
    [true, 'SELECT * FROM expenses ORDER BY date'],
    [true, 'SELECT * FROM expenses ORDER BY amountCents LIMIT 20'],
    [true, 'SELECT max(amountCents) FROM expenses'],
    [false, 'SELECT max(date) FROM expenses'],
    [false, 'SELECT * FROM expenses ORDER BY date LIMIT 20'],
    [false, "SELECT * FROM expenses WHERE date = '2027-01-21' ORDER BY amountCents"],
    [false, 'SELECT * FROM categories ORDER BY name'],
  ])('returns %s for %s', async (expectedResult, sql) => {
    const { database } = await createTestServices();

    const plans = await recordQueryPlans(database.connection, () => database.queryRows(sql));

    expect(plans.map(hasFullScan)).toEqual([expectedResult]);
  });
});
