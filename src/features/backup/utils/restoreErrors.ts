import type { TableName } from '../types';

export type FileErrorCode =
  | 'empty'
  | 'foreign'
  | 'malformed-json'
  | 'malformed-archive'
  | 'wrong-encoding'
  | 'newer-format'
  | 'json-too-large'
  | 'archive-too-large'
  | 'too-many-entries'
  | 'multiple-exports'
  | 'path-in-name'
  | 'insufficient-space';

export type RowErrorCode =
  'missing-value' | 'invalid-value' | 'unknown-column' | 'duplicate' | 'broken-reference';

export interface RowLocation {
  tableName: TableName;
  rowIndex: number;
}

/** The file as a whole cannot be restored. */
export class InvalidFileError extends Error {
  constructor(readonly code: FileErrorCode) {
    super(`File rejected with code ${code}`);
  }
}

/** A header field or a table is missing, unknown or of the wrong type. */
export class InvalidSectionError extends Error {
  constructor(
    readonly code: 'invalid-section' | 'unknown-section',
    readonly sectionName: string,
  ) {
    super(`Section ${sectionName} rejected with code ${code}`);
  }
}

/** One row violates its table's schema. */
export class InvalidRowError extends Error {
  constructor(
    readonly code: RowErrorCode,
    readonly location: RowLocation,
    readonly columnName?: string,
  ) {
    super(`${location.tableName}[${location.rowIndex}] rejected with code ${code}`);
  }
}
