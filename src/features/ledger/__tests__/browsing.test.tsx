import { screen } from '@testing-library/react-native';
import type { FakeServices } from '../../../../dev/fakes/createFakeServices';
import { restartApp } from '../../../../dev/testing/renderApp';
import {
  advanceClock,
  enterText,
  openTab,
  pressButton,
  pressControl,
  runDeviceEvent,
  selectChartValue,
} from '../../../../dev/testing/userActions';
import { SEARCH_DEBOUNCE_MS } from '../hooks/useDebouncedSearchText';
import { removeExpense } from '../service/expenseRemoval';
import { launchLedger, startExpense } from './ledgerActions';
import { createBudget, createExpense, createLedgerServices } from './ledgerFixtures';

let services: FakeServices;

beforeEach(async () => {
  services = await createLedgerServices();
});

describe('an empty month', () => {
  test('offers the CSV import when the ledger has no expenses', async () => {
    await launchLedger(services);

    expect(screen.getByRole('button', { name: 'Import from a CSV file' })).toBeOnTheScreen();
  });

  test('omits the CSV import when another month has an expense', async () => {
    await createExpense(services, { date: '2026-12-01' });
    await launchLedger(services);

    expect(screen.getByText('No expenses this month')).toBeOnTheScreen();
    expect(screen.queryByText('Import from a CSV file')).toBeNull();
  });

  test('omits the CSV import after the only expense is deleted', async () => {
    await removeExpense(services, (await createExpense(services)).id);
    await launchLedger(services);

    expect(screen.getByText('No expenses this month')).toBeOnTheScreen();
    expect(screen.queryByText('Import from a CSV file')).toBeNull();
  });

  test('shows all that remains as the amount for its last day', async () => {
    jest.setSystemTime(new Date('2027-01-31T09:00:00'));
    await createBudget(services, 100_000);
    await launchLedger(services);

    expect(screen.getByText('$1,000.00 for today')).toBeOnTheScreen();
  });
});

describe('a ledger with history', () => {
  beforeEach(async () => {
    await createExpense(services, { note: 'Café', amountCents: 450, date: '2026-10-05' });
    await createExpense(services, { note: 'Cafe latte', amountCents: 420, date: '2027-01-20' });
    await createExpense(services, { note: 'Bus', categoryName: 'Transport', date: '2027-01-21' });
    await launchLedger(services);
  });

  test('filters the list by the pressed bar', async () => {
    await selectChartValue('20 January: $4.20');

    expect(screen.getByText('Cafe latte')).toBeOnTheScreen();
    expect(screen.queryByText('Bus')).toBeNull();
  });

  test('filters the list by a category until the filter is removed', async () => {
    await pressButton('Show spending by category');
    await pressButton(/^Transport, 1 expense/);
    expect(screen.queryByText('Cafe latte')).toBeNull();

    await pressButton('Remove filter: Transport');

    expect(screen.getByText('Cafe latte')).toBeOnTheScreen();
  });

  test('says that no expense matches the bar of a day without spending', async () => {
    await selectChartValue('19 January: $0.00');

    expect(screen.getByText('No matching expenses')).toBeOnTheScreen();
  });

  test('returns to the current month for a pressed budget notification', async () => {
    await pressButton('Previous month');
    await openTab('Steps');

    await runDeviceEvent(() => services.notifications.pressNotification('budget'));

    expect(screen.getByRole('button', { name: 'January 2027' })).toBeOnTheScreen();
  });

  test('jumps to a month from the twelve-month chart', async () => {
    await pressButton('January 2027');
    await selectChartValue('October 2026: $4.50');
    await pressButton('Go to October 2026');

    expect(screen.getByRole('heading', { name: '5 October 2026' })).toBeOnTheScreen();
  });

  test('shows an empty state for twelve months without expenses', async () => {
    await pressButton('January 2027');

    await pressButton('Previous year');

    expect(screen.getByText('These months have no expenses.')).toBeOnTheScreen();
  });

  test('runs no search query while typing continues', async () => {
    await pressButton('Search');
    const querySpy = jest.spyOn(services.database, 'queryRows');

    for (const text of ['c', 'ca', 'caf']) {
      await enterText('Search expenses', text);
      await advanceClock(SEARCH_DEBOUNCE_MS / 2);
    }

    expect(querySpy).not.toHaveBeenCalled();
  });

  test('offers a new search when nothing matches', async () => {
    await pressButton('Search');
    await enterText('Search expenses', 'piano');
    await advanceClock(SEARCH_DEBOUNCE_MS);

    await pressButton('New search');

    expect(screen.getByLabelText('Search expenses')).toHaveDisplayValue('');
  });

  test('totals the search results of all months', async () => {
    await pressButton('Search');
    await enterText('Search expenses', 'CAFE');
    await advanceClock(SEARCH_DEBOUNCE_MS);

    expect(screen.getByText('Total $8.70')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Café, Food, $4.50, 5 Oct 2026' })).toBeOnTheScreen();
  });
});

describe('a recurring expense', () => {
  test('posts at the first launch after its due date', async () => {
    await launchLedger(services);
    await startExpense('30');
    await pressButton('Repeat: never');
    await pressControl('radio', 'Weekly');
    await pressButton('Save');

    await restartApp(services, 7 * 24 * 3_600_000);
    await openTab('Ledger');

    expect(screen.getAllByRole('button', { name: 'Food, Recurring, $30.00' })).toHaveLength(2);
  });

  test('lowers the amount left per day until it is stopped', async () => {
    await createBudget(services, 132_000);
    await createExpense(services, { note: 'Rent', amountCents: 22_000, frequency: 'weekly' });
    await launchLedger(services);
    expect(screen.getByText('$80.00 a day for 11 days')).toBeOnTheScreen();

    await pressButton('Recurring expenses');
    await pressButton(/^Rent, Food · Weekly/);
    await pressButton('Stop repeating');
    await pressButton('Stop');
    await pressButton('Back');

    expect(screen.getByText('$100.00 a day for 11 days')).toBeOnTheScreen();
  });

  test('stays monthly after "Save & add another" in the recurring list', async () => {
    await createExpense(services, { frequency: 'weekly' });
    await launchLedger(services);
    await pressButton('Recurring expenses');
    await pressButton('Add a recurring expense');
    await enterText('Amount', '9.99');

    await pressButton('Save & add another');

    expect(screen.getByRole('button', { name: 'Repeat: monthly' })).toBeOnTheScreen();
  });

  test('can be added from the recurring list', async () => {
    await createExpense(services, { frequency: 'weekly' });
    await launchLedger(services);
    await pressButton('Recurring expenses');

    await pressButton('Add a recurring expense');
    await enterText('Amount', '9.99');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Food, Monthly, $9.99, 21 Feb' })).toBeOnTheScreen();
  });
});
