import { fireEvent, screen } from '@testing-library/react-native';
import type { FakeServices } from '../../../../dev/fakes/createFakeServices';
import { renderApp, restartApp } from '../../../../dev/testing/renderApp';
import {
  openTab,
  pressButton,
  pressControl,
  runDeviceEvent,
} from '../../../../dev/testing/userActions';
import { importLines, listStoredExpenses } from './csvTestData';

const STATEMENT = [
  'Date,Description,Category,Amount',
  '2026-12-05,Corner shop,Groceries,-43.90',
  '2026-12-06,Bus fare,Transport,-2.80',
  '2026-12-07,Salary,,2000.00',
];

let services: FakeServices;

beforeEach(async () => {
  services = await renderApp();
});

async function openImport() {
  await pressButton('Settings');
  await pressButton('Import from a CSV file');
}

async function chooseFile(lines: string[]) {
  services.fileSharing.fileToPick = {
    name: 'bank.csv',
    bytes: new TextEncoder().encode(lines.join('\n')),
  };
  await pressButton('Choose a file');
}

async function openPreview(lines: string[]) {
  await openImport();
  await chooseFile(lines);
}

test('an empty Ledger imports a file and then shows its latest month', async () => {
  await openTab('Ledger');
  await pressButton('Import from a CSV file');
  await chooseFile(STATEMENT);
  expect(screen.getByText('$46.70')).toBeOnTheScreen();

  await pressButton('Import 2 expenses');
  await pressButton('Open Ledger');

  expect(screen.getByRole('button', { name: 'December 2026' })).toBeOnTheScreen();
});

test('a double tap imports once', async () => {
  await openPreview(STATEMENT);
  const button = screen.getByRole('button', { name: 'Import 2 expenses' });

  await runDeviceEvent(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(await listStoredExpenses(services)).toHaveLength(2);
});

test('an ambiguous date must be answered before the import', async () => {
  await openPreview(['Date,Amount', '03/04/2026,4.20']);
  expect(screen.queryByRole('button', { name: 'Import 1 expense' })).toBeNull();

  await pressControl('radio', '4 March 2026');
  await pressButton('Import 1 expense');

  expect(await listStoredExpenses(services)).toMatchObject([{ date: '2026-03-04' }]);
});

test('correcting a guess updates the total', async () => {
  await openPreview(STATEMENT);

  await pressButton('Columns and formats');
  await pressButton('Expenses are, Negative');
  await pressControl('radio', 'All amounts');

  expect(screen.getByText('$2,046.70')).toBeOnTheScreen();
});

test('an unknown category can be mapped to an existing one', async () => {
  await openPreview(STATEMENT);

  await pressButton('Categories, 1 new');
  await pressButton(/^Groceries/);
  await pressControl('radio', 'Food');
  await pressButton('Back');
  await pressButton('Import 2 expenses');

  expect(await listStoredExpenses(services)).toMatchObject([
    { categoryName: 'Food' },
    { categoryName: 'Transport' },
  ]);
});

test('a skipped row is listed with its reason', async () => {
  await openPreview(STATEMENT);

  await pressButton('Skipped rows, 1');

  expect(screen.getByText('Row 4')).toBeOnTheScreen();
  expect(screen.getByText('Income')).toBeOnTheScreen();
});

test('the preview says when a note was shortened', async () => {
  await openPreview([`2027-01-05,4.20,${'a'.repeat(101)}`]);

  expect(screen.getByText('1 note shortened')).toBeOnTheScreen();
});

test('a second import adds nothing until the user overrides it', async () => {
  await importLines(services, STATEMENT);
  await openPreview(STATEMENT);
  expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();

  await runDeviceEvent(() =>
    fireEvent(screen.getByLabelText('Include already recorded'), 'valueChange', true),
  );
  await pressButton('Import 2 expenses');

  expect(await listStoredExpenses(services)).toHaveLength(4);
});

test('a failed import keeps the preview and stores nothing', async () => {
  await openPreview(STATEMENT);
  services.database.failNextCommit();

  await pressButton('Import 2 expenses');

  expect(screen.getByText("Couldn't import. Nothing was added.")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import 2 expenses' })).toBeEnabled();
  expect(await listStoredExpenses(services)).toEqual([]);
});

test('the result offers Undo', async () => {
  await openPreview(STATEMENT);
  await pressButton('Import 2 expenses');

  await pressButton('Undo import');
  await pressButton('Remove');

  expect(await listStoredExpenses(services)).toEqual([]);
});

test('the last import can be undone after a restart', async () => {
  await importLines(services, STATEMENT);
  await restartApp(services);
  await openImport();

  await pressButton('Undo import');
  await pressButton('Remove');

  expect(await listStoredExpenses(services)).toEqual([]);
});

test('leaving a changed preview asks first', async () => {
  await openPreview(['03/04/2026,4.20']);
  await pressControl('radio', '4 March 2026');

  await pressButton('Back');
  await pressButton('Discard');

  expect(screen.getByRole('button', { name: 'Export expenses as CSV' })).toBeOnTheScreen();
});

test('a file that is not UTF-8 is refused with advice', async () => {
  const latin1Bytes = Uint8Array.from('2027-01-05,4.20,Café', character => character.charCodeAt(0));
  services.fileSharing.fileToPick = { name: 'bank.csv', bytes: latin1Bytes };
  await openImport();

  await pressButton('Choose a file');

  expect(screen.getByText(/save it as “CSV UTF-8”/)).toBeOnTheScreen();
});

test('Settings shares the expenses as a CSV file', async () => {
  await importLines(services, STATEMENT);
  await pressButton('Settings');

  await pressButton('Export expenses as CSV');

  expect(services.fileSharing.lastSharedFile).toMatchObject({
    name: 'cloverpace-expenses-2027-01-21.csv',
    mimeType: 'text/csv',
  });
});

test('an export without free space shows an error', async () => {
  await importLines(services, STATEMENT);
  services.fileSystem.freeSpaceBytes = 0;
  await pressButton('Settings');

  await pressButton('Export expenses as CSV');

  expect(
    screen.getByText("Couldn't export. Check your free space and try again."),
  ).toBeOnTheScreen();
});
