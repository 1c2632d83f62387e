import type { ProgressListener } from '../../../services/Archiver';
import type { Services } from '../../../services/Services';
import type { Timestamp } from '../../../types/calendar';
import { getCurrentTimestamp } from '../../../utils/dates';
import { sumNumbers } from '../../../utils/sumNumbers';
import {
  APP_NAME,
  ENCODING_CHECK,
  EXPORTED_TABLE_NAMES,
  FORMAT_VERSION,
} from '../utils/exportFormat';
import { countRows, listRows } from './tableRepository';

const PAGE_ROW_COUNT = 2_000;
const FOOTER = '\n  }\n}\n';

function formatHeader(exportedAt: Timestamp): string {
  return `{
  "app": "${APP_NAME}",
  "formatVersion": ${FORMAT_VERSION},
  "encodingCheck": "${ENCODING_CHECK}",
  "exportedAt": "${exportedAt}",
  "tables": {`;
}

/** Returns the text that precedes the element at `index` of a JSON array or object. */
function getSeparator(index: number): string {
  return index === 0 ? '\n' : ',\n';
}

/**
 * Writes the export to `outputPath` with one row per line, holding one page of rows in memory.
 * It reads in one transaction, so a concurrent write cannot leave a broken reference in the file.
 */
export function writeExport(
  { clock, database, fileSystem }: Services,
  outputPath: string,
  onProgress: ProgressListener,
): Promise<void> {
  const appendText = (text: string) => fileSystem.appendText(outputPath, text);

  return database.runTransaction(async transaction => {
    const rowCounts = await countRows(transaction, EXPORTED_TABLE_NAMES);
    const totalRowCount = sumNumbers(Object.values(rowCounts));
    let writtenRowCount = 0;

    await fileSystem.writeText(outputPath, formatHeader(getCurrentTimestamp(clock)));
    for (const [tableIndex, tableName] of EXPORTED_TABLE_NAMES.entries()) {
      await appendText(`${getSeparator(tableIndex)}    "${tableName}": [`);
      for (let offset = 0; offset < rowCounts[tableName]; offset += PAGE_ROW_COUNT) {
        const rows = await listRows(transaction, tableName, { limit: PAGE_ROW_COUNT, offset });
        const lines = rows.map(row => `      ${JSON.stringify(row)}`);
        await appendText(getSeparator(offset) + lines.join(',\n'));
        writtenRowCount += rows.length;
        onProgress(writtenRowCount / totalRowCount);
      }
      await appendText('\n    ]');
    }
    await appendText(FOOTER);
  });
}
