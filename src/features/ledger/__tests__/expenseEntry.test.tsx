import { fireEvent, screen } from '@testing-library/react-native';
import type { FakeServices } from '../../../../dev/fakes/createFakeServices';
import {
  advanceClock,
  enterText,
  pickDateTime,
  pressButton,
  pressControl,
  runDeviceEvent,
} from '../../../../dev/testing/userActions';
import { removeCategory } from '../service/categoryOperations';
import { launchLedger, startExpense } from './ledgerActions';
import {
  createExpense,
  createLedgerServices,
  readCategoryByName,
  listStoredExpenses,
} from './ledgerFixtures';

let services: FakeServices;

beforeEach(async () => {
  services = await createLedgerServices();
});

test('"Save & add another" clears the amount and keeps the category', async () => {
  await launchLedger(services);
  await startExpense('4.20');
  await pressControl('radio', 'Kids');

  await pressButton('Save & add another');

  expect(await listStoredExpenses(services)).toMatchObject([{ amountCents: 420 }]);
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
  expect(screen.getByRole('radio', { name: 'Kids' })).toBeChecked();
});

test('writes one row for a double tap on Save', async () => {
  await launchLedger(services);
  await startExpense('5');
  const saveButton = screen.getByRole('button', { name: 'Save' });

  await runDeviceEvent(() => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(await listStoredExpenses(services)).toHaveLength(1);
});

test('asks before closing a changed form', async () => {
  await launchLedger(services);
  await startExpense('5');

  await pressButton('Close');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('saves the new date from a form that was open at midnight', async () => {
  jest.setSystemTime(new Date('2027-01-31T23:58:00'));
  await launchLedger(services);
  await startExpense('5');

  await advanceClock(4 * 60_000);
  await pressButton('Save');

  expect(await listStoredExpenses(services)).toMatchObject([{ date: '2027-02-01' }]);
});

test('shows the month of a backdated expense after saving it', async () => {
  await launchLedger(services);
  await startExpense('5');
  await pickDateTime('Date', '2026-12-24T12:00:00');

  await pressButton('Save');

  expect(screen.getByRole('heading', { name: '24 December 2026' })).toBeOnTheScreen();
});

test('limits the date picker to today', async () => {
  await launchLedger(services);
  await startExpense('5');
  await pickDateTime('Date', '2027-01-22T12:00:00');

  await pressButton('Save');

  expect(await listStoredExpenses(services)).toMatchObject([{ date: '2027-01-21' }]);
});

test('fills the note, the category and the amount from a frequent expense', async () => {
  await createExpense(services, { note: 'Bus', categoryName: 'Transport', amountCents: 280 });
  await createExpense(services, { note: 'Bus', categoryName: 'Transport', amountCents: 280 });
  await createExpense(services, { categoryName: 'Food' });
  await launchLedger(services);
  await pressButton('Add expense');

  await pressButton('Bus $2.80');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Bus');
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('2.80');
  expect(screen.getByRole('radio', { name: 'Transport' })).toBeChecked();
});

test('shows an edited amount in the list', async () => {
  await createExpense(services, { note: 'Lunch', amountCents: 1_000 });
  await launchLedger(services);
  await pressButton('Lunch, Food, $10.00');

  await enterText('Amount', '11,5');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Lunch, Food, $11.50' })).toBeOnTheScreen();
});

test('wraps a long note in the edit form', async () => {
  await createExpense(services, { note: 'Birthday presents for the twins, with wrapping paper' });
  await launchLedger(services);

  await pressButton(/^Birthday/);

  expect(screen.getByLabelText('Note')).toHaveProp('multiline', true);
});

test('saves an unchanged date that is later than today', async () => {
  await createExpense(services, { note: 'Lunch', date: '2027-01-22' });
  await launchLedger(services);
  await pressButton(/^Lunch/);

  await enterText('Amount', '12');
  await pressButton('Save');

  expect(await listStoredExpenses(services)).toMatchObject([
    { amountCents: 1_200, date: '2027-01-22' },
  ]);
});

test('keeps the archived category of an edited expense selectable', async () => {
  await createExpense(services, { note: 'Lunch', categoryName: 'Food' });
  await removeCategory(services, await readCategoryByName(services, 'Food'));
  await launchLedger(services);
  await pressButton(/^Lunch/);

  await pressControl('radio', 'Other');

  expect(screen.getByRole('radio', { name: 'Food' })).toBeOnTheScreen();
});

test('restores a deleted expense on Undo', async () => {
  await createExpense(services, { note: 'Lunch' });
  await launchLedger(services);
  await pressButton(/^Lunch/);
  await pressButton('Delete');
  await advanceClock(2_000);
  expect(screen.getByText('No expenses this month')).toBeOnTheScreen();

  await pressButton('Undo');

  expect(screen.getByRole('button', { name: /^Lunch/ })).toBeOnTheScreen();
});
