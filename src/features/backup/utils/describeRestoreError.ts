import type { ErrorDescription } from '../../../types/errorDescription';
import { truncateCodePoints } from '../../../utils/text';
import type { TableName } from '../types';
import {
  InvalidFileError,
  InvalidRowError,
  InvalidSectionError,
  type FileErrorCode,
} from './restoreErrors';

/** An unknown key comes from the file, so it can have any length. */
const MAX_QUOTED_KEY_LENGTH = 30;

const INVALID_CONTENT_TITLE = 'This file has a mistake in it';

const FILE_ERROR_DESCRIPTIONS: Record<FileErrorCode, ErrorDescription> = {
  empty: {
    title: 'This file is empty',
    message: 'It may not have finished downloading. Copy it to this phone again.',
  },
  foreign: {
    title: "This isn't a Cloverpace file",
    message: 'Choose a file made with “Back up with photos” or “Export all data”.',
  },
  'malformed-json': {
    title: 'This file is incomplete or damaged',
    message: 'It was cut short, or an edit broke it. Copy the original to this phone again.',
  },
  'malformed-archive': {
    title: "This ZIP file can't be opened",
    message: 'It is incomplete, damaged or has a password. Copy the original to this phone again.',
  },
  'wrong-encoding': {
    title: 'This file has the wrong text encoding',
    message: 'Accents and emoji would be garbled. Use the original, or save your edits as UTF-8.',
  },
  'newer-format': {
    title: 'This file is from a newer Cloverpace',
    message: 'Update the app, then restore it again.',
  },
  'json-too-large': {
    title: 'This file is too large',
    message: 'An export can be up to 100 MB, and a backup ending in .zip up to 4 GB.',
  },
  'archive-too-large': {
    title: 'This ZIP file is too large',
    message: 'A backup with photos can be up to 4 GB.',
  },
  'too-many-entries': {
    title: 'This ZIP file holds too many files',
    message: 'A backup with photos can hold up to 20,000.',
  },
  'multiple-exports': {
    title: 'This ZIP file holds more than one export',
    message: 'Choose the original backup, or zip just one export with its photos.',
  },
  'path-in-name': {
    title: 'A name in this ZIP file has a path in it',
    message: 'Photos must be in the same folder as the export. Choose the original backup.',
  },
  'insufficient-space': {
    title: 'Not enough space on this phone',
    message: 'Free up some storage, then choose the file again.',
  },
};

const ROW_LABELS: Record<TableName, string> = {
  settings: 'Settings entry',
  goals: 'Goal',
  readings: 'Reading',
  dailySteps: 'Step count',
  blessingLedger: 'Blessing',
  workouts: 'Workout',
  workoutSplits: 'Workout split',
  workoutSteps: 'Workout step count',
  categories: 'Category',
  recurringExpenses: 'Repeating expense',
  expenses: 'Expense',
  budgets: 'Budget',
  budgetAlerts: 'Budget alert',
  clothingItems: 'Clothing item',
  outfits: 'Outfit',
  wears: 'Wear record',
  advice: 'Advice entry',
  reports: 'Report',
};

function quoteKey(key: string): string {
  return `“${truncateCodePoints(key, MAX_QUOTED_KEY_LENGTH)}”`;
}

function describeSectionError({ code, sectionName }: InvalidSectionError): string {
  return code === 'unknown-section'
    ? `It has a section that Cloverpace doesn't know: ${quoteKey(sectionName)}.`
    : `Its ${quoteKey(sectionName)} section is missing or isn't valid.`;
}

function describeRowError({ code, location, columnName }: InvalidRowError): string {
  const rowLabel = `${ROW_LABELS[location.tableName]} ${location.rowIndex + 1}`;
  if (code === 'duplicate') return `${rowLabel} repeats an earlier one.`;
  if (code === 'broken-reference') return `${rowLabel} refers to something that isn't in the file.`;
  if (columnName === undefined) return `${rowLabel} isn't valid.`;

  const fieldLabel = quoteKey(columnName);
  if (code === 'unknown-column') return `${rowLabel} has an unknown field, ${fieldLabel}.`;
  if (code === 'missing-value') return `${rowLabel} has no ${fieldLabel}.`;
  return columnName === 'photoPath'
    ? `${rowLabel} needs a plain .jpg photo name, with no path in it.`
    : `${rowLabel} has a value for ${fieldLabel} that isn't allowed.`;
}

/** Names the cause of an `error` from `prepareRestore`, in the user's words. */
export function describeRestoreError(error: unknown): ErrorDescription {
  if (error instanceof InvalidFileError) return FILE_ERROR_DESCRIPTIONS[error.code];
  if (error instanceof InvalidSectionError) {
    return { title: INVALID_CONTENT_TITLE, message: describeSectionError(error) };
  }
  if (error instanceof InvalidRowError) {
    return { title: INVALID_CONTENT_TITLE, message: describeRowError(error) };
  }
  return {
    title: "Couldn't read this file",
    message: 'Check that it is saved on this phone and that there is free space, then try again.',
  };
}
