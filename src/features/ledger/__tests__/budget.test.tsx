import { screen } from '@testing-library/react-native';
import type { FakeServices } from '../../../../dev/fakes/createFakeServices';
import {
  advanceClock,
  enterText,
  pressButton,
  pressControl,
} from '../../../../dev/testing/userActions';
import { readBudget } from '../service/budgetRepository';
import { launchLedger } from './ledgerActions';
import { createBudget, createExpense, createLedgerServices } from './ledgerFixtures';

let services: FakeServices;

beforeEach(async () => {
  services = await createLedgerServices();
  await createBudget(services, 100_000, { month: '2026-12', scope: 'default' });
});

async function removeBudget() {
  await pressButton('Budget');
  await pressButton('Remove');
  await pressButton('Remove');
}

test('offers "Set a budget" after the default budget is removed', async () => {
  await launchLedger(services);

  await removeBudget();

  expect(screen.getByRole('button', { name: 'Set a budget' })).toBeOnTheScreen();
});

test("falls back to the default after the month's own budget is removed", async () => {
  await createBudget(services, 50_000, { scope: 'month' });
  await launchLedger(services);

  await removeBudget();

  expect(screen.getByText('spent of $1,000.00')).toBeOnTheScreen();
});

test('saves to the month that the form was opened for, after that month has ended', async () => {
  jest.setSystemTime(new Date('2027-01-31T23:58:00'));
  await launchLedger(services);
  await pressButton('Budget');
  await pressControl('radio', 'This month only');
  await enterText('Monthly limit', '1400');

  await advanceClock(4 * 60_000);
  await pressButton('Save');

  expect(await readBudget(services.database, '2027-01')).toMatchObject({ limitCents: 140_000 });
});

test('shows no warning for a finished month that stayed within its limit', async () => {
  await createExpense(services, { amountCents: 89_000, date: '2026-12-05' });
  await launchLedger(services);

  await pressButton('Previous month');

  expect(screen.getByText('In budget')).toBeOnTheScreen();
  expect(screen.queryByText(/December's budget/)).toBeNull();
});

test('shows the banner for a finished month that exceeded its limit', async () => {
  await createExpense(services, { amountCents: 100_001, date: '2026-12-05' });
  await launchLedger(services);

  await pressButton('Previous month');

  expect(screen.getByText("You went over December's budget")).toBeOnTheScreen();
});
