import type { FakeServices } from '../../../../../dev/fakes/createFakeServices';
import {
  createBudget,
  createExpense,
  createLedgerServices,
  listAlertTitles,
  listStoredExpenses,
} from '../../__tests__/ledgerFixtures';
import { dismissBudgetAlert } from '../budgetOperations';
import { readBudget, readBudgetAlert } from '../budgetRepository';
import { editExpense } from '../expenseOperations';

let services: FakeServices;

beforeEach(async () => {
  services = await createLedgerServices();
});

async function readLimitCents(month: string) {
  return (await readBudget(services.database, month)).limitCents;
}

async function readAlertedLevel(month: string) {
  return (await readBudgetAlert(services.database, month)).alertedLevel;
}

describe('saveBudget', () => {
  test('applies a month budget to that month and the default to the next', async () => {
    await createBudget(services, 100_000, { scope: 'default' });
    await createBudget(services, 50_000, { scope: 'month' });

    expect(await readLimitCents('2027-01')).toBe(50_000);
    expect(await readLimitCents('2027-02')).toBe(100_000);
  });

  test("replaces the month's own limit with a new default", async () => {
    await createBudget(services, 50_000, { scope: 'month' });
    await createBudget(services, 100_000, { scope: 'default' });

    expect(await readLimitCents('2027-01')).toBe(100_000);
  });

  test('leaves finished months unchanged for a new default', async () => {
    await createBudget(services, 80_000, { month: '2026-11' });
    await createBudget(services, 100_000, { month: '2027-01' });

    expect(await readLimitCents('2026-10')).toBe(0);
    expect(await readLimitCents('2026-12')).toBe(80_000);
  });

  test('evaluates the current month for a default that starts in the month before', async () => {
    await createExpense(services, { amountCents: 90_000 });

    await createBudget(services, 100_000, { month: '2026-12', scope: 'default' });

    expect(await readAlertedLevel('2027-01')).toBe('warn');
  });

  test('requests notification permission in time for an immediate alert', async () => {
    services.notifications.permissionStatus = 'undetermined';
    await createExpense(services, { amountCents: 90_000 });

    await createBudget(services, 100_000);

    expect(listAlertTitles(services)).toEqual(['Budget warning']);
  });
});

describe('alerts for a limit of 1,000.00 at 80%', () => {
  beforeEach(() => createBudget(services, 100_000));

  test('posts each level once', async () => {
    for (const amountCents of [85_000, 1_000, 20_000, 1_000]) {
      await createExpense(services, { amountCents });
    }

    expect(listAlertTitles(services)).toEqual(['Budget warning', 'Over budget']);
  });

  test('posts only "over", without an amount, for a jump past the limit', async () => {
    await createExpense(services, { amountCents: 120_000 });

    expect(services.notifications.displayed).toMatchObject([
      { title: 'Over budget', body: "You're over January's budget." },
    ]);
  });

  test('posts a level again after an edit lowered it', async () => {
    const expense = await createExpense(services, { amountCents: 85_000 });
    await editExpense(services, { ...expense, frequency: null, amountCents: 8_500 });

    await createExpense(services, { amountCents: 80_000 });

    expect(listAlertTitles(services)).toEqual(['Budget warning', 'Budget warning']);
  });

  test('re-evaluates both months when an expense moves', async () => {
    await createBudget(services, 100_000, { month: '2026-12', scope: 'month' });
    const expense = await createExpense(services, { amountCents: 85_000 });

    await editExpense(services, { ...expense, frequency: null, date: '2026-12-31' });

    expect(await readAlertedLevel('2026-12')).toBe('warn');
    expect(await readAlertedLevel('2027-01')).toBe('none');
  });

  test('posts no notification for a finished month', async () => {
    jest.setSystemTime(new Date('2027-02-02T10:00:00'));

    await createExpense(services, { amountCents: 120_000, date: '2027-01-31' });

    expect(listAlertTitles(services)).toEqual([]);
  });

  test('keeps a separate level for each month of a default budget', async () => {
    await createExpense(services, { amountCents: 85_000 });
    jest.setSystemTime(new Date('2027-02-02T10:00:00'));

    await createExpense(services, { amountCents: 85_000 });

    expect(listAlertTitles(services)).toEqual(['Budget warning', 'Budget warning']);
  });

  test('lowers the level when the budget is removed', async () => {
    await createExpense(services, { amountCents: 120_000 });

    await createBudget(services, 0);

    expect(await readAlertedLevel('2027-01')).toBe('none');
  });

  test('shows a dismissed banner again at the next level', async () => {
    await createExpense(services, { amountCents: 85_000 });
    await dismissBudgetAlert(services, '2027-01');

    await createExpense(services, { amountCents: 20_000 });

    expect(await readBudgetAlert(services.database, '2027-01')).toMatchObject({ dismissed: 0 });
  });

  test('stores the level for the banner when notifications are denied', async () => {
    services.notifications.permissionStatus = 'denied';

    await createExpense(services, { amountCents: 85_000 });

    expect(await readAlertedLevel('2027-01')).toBe('warn');
  });

  test('posts nothing when the commit fails', async () => {
    services.database.failNextCommit();

    await expect(createExpense(services, { amountCents: 85_000 })).rejects.toThrow(
      'disk I/O error',
    );

    expect(listAlertTitles(services)).toEqual([]);
  });

  test('resolves the save when the notification fails', async () => {
    jest.spyOn(console, 'info').mockImplementationOnce(() => {});
    jest
      .spyOn(services.notifications, 'displayNotification')
      .mockRejectedValue(new Error('failed'));

    await createExpense(services, { amountCents: 85_000 });

    expect(await listStoredExpenses(services)).toHaveLength(1);
  });
});
