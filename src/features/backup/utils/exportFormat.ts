export const APP_NAME = 'Cloverpace';

/** Increases with each change to an exported table. docs/data-format.md describes the format. */
export const FORMAT_VERSION = 1;

/** Every export holds this character, which no encoding but Unicode's can preserve. */
export const ENCODING_CHECK = '🍀';

/** Every table but deviceState. A table follows the tables that its foreign keys refer to. */
export const EXPORTED_TABLE_NAMES = [
  'settings',
  'goals',
  'readings',
  'dailySteps',
  'blessingLedger',
  'workouts',
  'workoutSplits',
  'workoutSteps',
  'categories',
  'recurringExpenses',
  'expenses',
  'budgets',
  'budgetAlerts',
  'clothingItems',
  'outfits',
  'wears',
  'advice',
  'reports',
] as const;

/** The tables whose row counts tell the user how much data there is. */
export const SUMMARY_TABLE_NAMES = [
  'dailySteps',
  'readings',
  'expenses',
  'workouts',
  'clothingItems',
] as const;

export const MAX_JSON_BYTES = 100_000_000;
export const MAX_ARCHIVE_BYTES = 4_000_000_000;
export const MAX_ARCHIVE_ENTRY_COUNT = 20_000;
