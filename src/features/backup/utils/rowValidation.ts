import type { TableColumn, TableRow } from '../types';
import { isValidColumnText } from './isValidColumnText';
import { InvalidRowError, type RowErrorCode, type RowLocation } from './restoreErrors';

/** A STRICT table would convert "12" to 12 and 12 to "12" instead of rejecting them. */
const VALUE_VALIDATORS: Record<
  TableColumn['type'],
  (value: unknown, columnName: string) => boolean
> = {
  INTEGER: Number.isSafeInteger,
  REAL: Number.isFinite,
  TEXT: (value, columnName) => typeof value === 'string' && isValidColumnText(value, columnName),
};

/** The phone's driver reports no error codes, so SQLite's messages identify the violation. */
const VIOLATION_PATTERNS: readonly (readonly [RowErrorCode, RegExp])[] = [
  ['broken-reference', /FOREIGN KEY constraint failed/],
  ['duplicate', /UNIQUE constraint failed/],
  ['missing-value', /NOT NULL constraint failed/],
  ['invalid-value', /CHECK constraint failed|non-deterministic use of/],
];

/**
 * Returns `value` as a row whose keys are the names of `columns`, so that no key from a file
 * reaches SQL text. A missing key becomes `null`.
 */
export function parseRow(
  value: unknown,
  columns: readonly TableColumn[],
  location: RowLocation,
): TableRow {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) {
    throw new InvalidRowError('invalid-value', location);
  }

  const row: TableRow = {};
  for (const { name, type } of columns) {
    const columnValue = (value as Partial<TableRow>)[name] ?? null;
    if (columnValue !== null && !VALUE_VALIDATORS[type](columnValue, name)) {
      throw new InvalidRowError('invalid-value', location, name);
    }
    row[name] = columnValue;
  }

  const unknownKey = Object.keys(value).find(key => !Object.hasOwn(row, key));
  if (unknownKey !== undefined) throw new InvalidRowError('unknown-column', location, unknownKey);
  return row;
}

/** Returns `null` if the row is not the cause of `error`, as when the disk is full. */
export function classifyInsertError(error: unknown): RowErrorCode | null {
  return VIOLATION_PATTERNS.find(([, pattern]) => pattern.test(String(error)))?.[0] ?? null;
}

/** Returns the first column that the violated constraint in the message of `error` mentions. */
export function findViolatedColumnName(error: unknown, row: TableRow): string | undefined {
  const [, constraintText = ''] = String(error).split('constraint failed:');
  return constraintText.split(/\W+/).find(word => Object.hasOwn(row, word));
}
