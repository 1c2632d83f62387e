import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../../dev/testing/renderApp';
import { enterText, openTab, pressButton } from '../../../../dev/testing/userActions';
import { LIGHT_COLORS } from '../../../constants/colors';
import { launchLedger, submitExpense } from './ledgerActions';
import {
  createBudget,
  createExpense,
  createLedgerServices,
  listAlertTitles,
  listStoredExpenses,
} from './ledgerFixtures';

async function launchAtWarningLevel() {
  const services = await createLedgerServices();
  await createBudget(services, 100_000);
  await createExpense(services, { amountCents: 85_000, note: 'Groceries' });
  await launchLedger(services);
  return services;
}

test('shows the warning banner and notification at 850.00 of a 1,000.00 budget', async () => {
  const services = await renderApp();
  await openTab('Ledger');
  await pressButton('Budget');
  await enterText('Monthly limit', '1,000');
  await pressButton('Save');

  await submitExpense('850.00');

  expect(screen.getByText("You've used 85% of January's budget")).toBeOnTheScreen();
  expect(listAlertTitles(services)).toEqual(['Budget warning']);
});

test('does not repeat the warning for a further 10.00', async () => {
  const services = await launchAtWarningLevel();
  await pressButton('Dismiss');

  await submitExpense('10.00');

  expect(screen.getByText('$140.00 remaining')).toBeOnTheScreen();
  expect(screen.queryByText(/January's budget/)).toBeNull();
  expect(listAlertTitles(services)).toEqual(['Budget warning']);
});

test('shows the over status and −50.00 in red for a further 200.00', async () => {
  await launchAtWarningLevel();

  await submitExpense('200.00');

  expect(screen.getByText('Over budget')).toBeOnTheScreen();
  expect(screen.getByText("You're over January's budget")).toBeOnTheScreen();
  expect(screen.getByText('−$50.00')).toHaveStyle({ color: LIGHT_COLORS.danger });
});

test('blocks Save with "Max 2 decimals" for 12.345', async () => {
  const services = await createLedgerServices();
  await launchLedger(services);

  await submitExpense('12.345');

  expect(screen.getByText('Max 2 decimals')).toBeOnTheScreen();
  expect(await listStoredExpenses(services)).toEqual([]);
});

test('removes a deleted category from the chips and keeps it on old expenses', async () => {
  await launchAtWarningLevel();
  await pressButton('Categories');
  await pressButton('Food');
  await pressButton('Delete');
  await pressButton('Delete');
  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Groceries, Food, $850.00' })).toBeOnTheScreen();
  await pressButton('Add expense');
  expect(screen.getByRole('radio', { name: 'Transport' })).toBeChecked();
  expect(screen.queryByRole('radio', { name: 'Food' })).toBeNull();
});
