import type { FakeServices } from '../../../../dev/fakes/createFakeServices';
import { createImportPlan, DEFAULT_IMPORT_OPTIONS } from '../service/createImportPlan';
import { importExpenses } from '../service/importOperations';
import { readCsvFile } from '../service/readCsvFile';
import type { ImportOptions } from '../types';

export async function planImport(
  services: FakeServices,
  lines: string[],
  options: Partial<ImportOptions> = {},
) {
  const bytes = new TextEncoder().encode(lines.join('\n'));
  const file = await readCsvFile(services, {
    name: 'bank.csv',
    sizeBytes: bytes.length,
    copyToCache: async () => services.fileSystem.writeTemporaryFile('bank.csv', bytes),
  });
  return createImportPlan(services, file, { ...DEFAULT_IMPORT_OPTIONS, ...options });
}

export async function importLines(
  services: FakeServices,
  lines: string[],
  options?: Partial<ImportOptions>,
) {
  await importExpenses(services, await planImport(services, lines, options));
}

export function listStoredExpenses({ database }: FakeServices) {
  return database.queryRows(
    `SELECT date, amountCents, name AS categoryName, note
     FROM expenses JOIN categories ON categories.id = categoryId
     ORDER BY date, expenses.rowid`,
  );
}
