import type { SqlValue } from '../../services/Database';
import type { Timestamp } from '../../types/calendar';
import type { EXPORTED_TABLE_NAMES, SUMMARY_TABLE_NAMES } from './utils/exportFormat';

export type TableName = (typeof EXPORTED_TABLE_NAMES)[number];
export type TableRow = Record<string, SqlValue>;

export interface TableColumn {
  name: string;
  type: 'INTEGER' | 'REAL' | 'TEXT';
}

/** The rows of a file, which are untrusted until `replaceTables` has accepted them. */
export type RowsByTable = Record<TableName, unknown[]>;

export interface ExportDocument {
  exportedAt: Timestamp;
  tables: RowsByTable;
}

export type RecordCounts = Record<(typeof SUMMARY_TABLE_NAMES)[number], number>;
export type DataSummary = RecordCounts & { photos: number };

/** The photos of an extracted ZIP. */
export interface ExtractedPhotos {
  directory: string;
  fileNames: string[];
}

/** A file that has passed every check and waits for the user's confirmation. */
export interface RestorePlan extends ExportDocument {
  fileName: string;
  /** `null` for a JSON file. */
  extractedPhotos: ExtractedPhotos | null;
  fileSummary: DataSummary;
  deviceSummary: DataSummary;
  /** The number of the file's items whose photo is neither in the file nor on the phone. */
  missingPhotoCount: number;
}

/** `unfinished`: the new rows are committed, and the next launch completes the remaining steps. */
export type ReplacementResult = 'finished' | 'unfinished';
