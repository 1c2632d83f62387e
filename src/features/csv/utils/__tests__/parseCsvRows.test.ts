import { parseCsvRows } from '../parseCsvRows';

test.each([
  ['commas', 'Date,Amount\n2027-01-05,"4,20"'],
  ['semicolons', 'Date;Amount\n2027-01-05;4,20'],
  ['tabs', 'Date\tAmount\n2027-01-05\t4,20'],
  ['a BOM', '\uFEFF"Date";Amount\n2027-01-05;4,20'],
  ['CRLF', 'Date;"Amount"\r\n2027-01-05;4,20\r\n'],
  ['CR', 'Date;Amount\r2027-01-05;4,20\r'],
  ['mixed line endings', '\r\nDate;Amount\n2027-01-05;4,20\r\n'],
  ['empty rows', '\nDate;Amount\n;\n  \n2027-01-05;4,20\n\n'],
  ['padded cells', 'Date ; Amount\n 2027-01-05 ; 4,20 '],
])('reads the same cells from a file with %s', async (_, text) => {
  const rows = await parseCsvRows(text);

  expect(rows.map(row => row.cells)).toEqual([
    ['Date', 'Amount'],
    ['2027-01-05', '4,20'],
  ]);
});

test('counts empty rows in rowNumber', async () => {
  const rows = await parseCsvRows('Date,Amount\n\n2027-01-05,4.20');

  expect(rows.map(row => row.rowNumber)).toEqual([1, 3]);
});

test('keeps quoted cells whole at every offset of a chunk boundary', async () => {
  const line = '2027-01-05,4.20,"a ""b""\nc"\r\n';
  for (let offset = 0; offset < line.length; offset += 1) {
    const rows = await parseCsvRows(' '.repeat(offset) + line.repeat(5_000));

    expect(rows.filter(row => row.cells.join() === '2027-01-05,4.20,a "b"\nc')).toHaveLength(5_000);
  }
});

test('lets a timer run while it parses a large text', async () => {
  const onTimeout = jest.fn();
  setTimeout(onTimeout, 0);

  await parseCsvRows('2027-01-05,4.20\n'.repeat(20_000));

  expect(onTimeout).toHaveBeenCalled();
});

test('accepts a header and 200,000 rows', async () => {
  const rows = await parseCsvRows(`Date,Amount\n${'2027-01-05,4\n'.repeat(200_000)}`);

  expect(rows.at(-1)?.rowNumber).toBe(200_001);
});

test('rejects 200,001 rows before it reaches an invalid quote in the first chunk', async () => {
  const text = `Date,Amount\n2027-01-05,4\n"a"b"\n${'2027-01-05,4\n'.repeat(199_999)}`;

  await expect(parseCsvRows(text)).rejects.toMatchObject({ code: 'tooManyRows' });
});

test.each([
  ['an empty text', 'noTransactions', ''],
  ['amounts without dates', 'noTransactions', 'Item,Amount\nCar,45000.00'],
  ['a header alone', 'noTransactions', 'Date,Amount\n'],
])('rejects %s with code %s', async (_, code, text) => {
  await expect(parseCsvRows(text)).rejects.toMatchObject({ code });
});

test.each([
  ['46392', 'serialDate'],
  ['46392,5', 'serialDate'],
  ['4. März 2026', 'unknownMonthName'],
  ['04-déc.-26', 'unknownMonthName'],
  ['4 de marzo de 2026', 'unknownMonthName'],
  ['4 марта 2026 г.', 'unknownMonthName'],
])('rejects a file whose dates are like "%s" with code %s and the row', async (dateCell, code) => {
  await expect(parseCsvRows(`Date;Amount\n${dateCell};4,20`)).rejects.toMatchObject({
    code,
    rowNumber: 2,
  });
});

test('rejects serial dates below a balance that has a readable date', async () => {
  await expect(
    parseCsvRows('Balance,2027-01-20,900.00\nDate,Amount\n46392,4.20\n46393,2.80'),
  ).rejects.toMatchObject({ code: 'serialDate', rowNumber: 3 });
});

test('accepts an amount that looks like a serial date', async () => {
  expect(await parseCsvRows('2027-01-05,45000,120000')).toHaveLength(1);
});

test('rejects an unclosed quote with its row number', async () => {
  await expect(
    parseCsvRows('2027-01-05,1,Tea\n2027-01-06,2,"Bus\n2027-01-07,3,Milk'),
  ).rejects.toMatchObject({ code: 'invalidQuotes', rowNumber: 2 });
});
