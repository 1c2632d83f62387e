import type { OperationKinds } from '../types';
import { BACKUP_OPERATIONS } from './backupOperations';
import { EXPENSE_OPERATIONS } from './expenseOperations';
import { LEDGER_SETUP_OPERATIONS } from './ledgerSetupOperations';
import { LIFECYCLE_OPERATIONS } from './lifecycleOperations';
import { READING_OPERATIONS } from './readingOperations';
import { STEP_OPERATIONS } from './stepOperations';
import { WARDROBE_OPERATIONS } from './wardrobeOperations';
import { WORKOUT_OPERATIONS } from './workoutOperations';

export const OPERATION_KINDS: OperationKinds = {
  ...BACKUP_OPERATIONS,
  ...EXPENSE_OPERATIONS,
  ...LEDGER_SETUP_OPERATIONS,
  ...LIFECYCLE_OPERATIONS,
  ...READING_OPERATIONS,
  ...STEP_OPERATIONS,
  ...WARDROBE_OPERATIONS,
  ...WORKOUT_OPERATIONS,

  undoDeletion: {
    weight: 20,
    createOperation(simulation) {
      const { undoOperation } = simulation;
      simulation.undoOperation = null;
      return undoOperation;
    },
  },
};
