import { screen } from '@testing-library/react-native';
import type { FakeServices } from '../../../../dev/fakes/createFakeServices';
import { advanceClock, enterText, pressButton } from '../../../../dev/testing/userActions';
import type { Services } from '../../../services/Services';
import { launchLedger } from './ledgerActions';
import { createBudget, createExpense, createLedgerServices } from './ledgerFixtures';

const TABLE_NAMES = ['categories', 'expenses', 'recurringExpenses', 'budgets', 'budgetAlerts'];

let services: FakeServices;

beforeEach(async () => {
  services = await createLedgerServices();
  await createBudget(services, 100_000);
  await createExpense(services, { note: 'Rent', frequency: 'monthly' });
  await launchLedger(services);
});

function readLedgerTables({ database }: Services) {
  return Promise.all(TABLE_NAMES.map(name => database.queryRows(`SELECT * FROM ${name}`)));
}

test.each([
  { form: 'new expense', buttonNames: ['Add expense'], label: 'Amount' },
  { form: 'edit expense', buttonNames: [/^Rent/], label: 'Amount' },
  { form: 'budget', buttonNames: ['Budget'], label: 'Monthly limit' },
  { form: 'category', buttonNames: ['Categories', 'Add category'], label: 'Name' },
  { form: 'recurring expense', buttonNames: ['Recurring expenses', /^Rent/], label: 'Amount' },
])('a failed commit keeps the $form form and changes no data', async ({ buttonNames, label }) => {
  const expectedTables = await readLedgerTables(services);
  for (const buttonName of buttonNames) await pressButton(buttonName);
  await enterText(label, '900');

  services.database.failNextCommit();
  await pressButton('Save');

  expect(screen.getByText("Couldn't save. Please try again.")).toBeOnTheScreen();
  expect(screen.getByLabelText(label)).toHaveDisplayValue('900');
  expect(await readLedgerTables(services)).toEqual(expectedTables);
});

test('a failed deletion keeps the expense and its form', async () => {
  const expectedTables = await readLedgerTables(services);
  await pressButton(/^Rent/);

  services.database.failNextCommit();
  await pressButton('Delete');

  expect(screen.getByText("Couldn't delete. Please try again.")).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Rent');
  expect(await readLedgerTables(services)).toEqual(expectedTables);
});

test('a failed Undo can be retried after the form has closed', async () => {
  await pressButton(/^Rent/);
  await pressButton('Delete');
  await advanceClock(2_000);
  services.database.failNextCommit();
  await pressButton('Undo');

  await pressButton('Try again');

  expect(screen.getByRole('button', { name: /^Rent/ })).toBeOnTheScreen();
});
