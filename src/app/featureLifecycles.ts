import { backupLifecycle } from '../features/backup/lifecycle';
import { healthLifecycle } from '../features/health/lifecycle';
import { ledgerLifecycle } from '../features/ledger/lifecycle';
import { preferencesLifecycle } from '../features/preferences/lifecycle';
import { stepsLifecycle } from '../features/steps/lifecycle';
import { wardrobeLifecycle } from '../features/wardrobe/lifecycle';
import { workoutLifecycle } from '../features/workout/lifecycle';
import type { FeatureLifecycle } from '../types/runtime';

/**
 * In execution order. Backup settles an interrupted restore before any other feature reads data.
 * Ledger precedes the slow step sync, and health builds its reports from the synced steps.
 */
export const FEATURE_LIFECYCLES: readonly FeatureLifecycle[] = [
  backupLifecycle,
  preferencesLifecycle,
  ledgerLifecycle,
  wardrobeLifecycle,
  workoutLifecycle,
  stepsLifecycle,
  healthLifecycle,
];
