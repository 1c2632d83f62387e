import { showToast } from '../../../components/toast/showToast';
import { useDatabaseMutation } from '../../../hooks/useDatabaseMutation';
import { deleteReading, saveReading } from '../service/readingOperations';
import type { Reading } from '../types';

/** Returns a function that deletes a reading and then offers Undo. */
export function useDeleteReading(onDeleted?: () => void): (reading: Reading) => void {
  const { runMutation: restoreReading } = useDatabaseMutation(saveReading, {
    getErrorMessage: () => "Couldn't bring that reading back.",
    offersRetry: true,
  });
  const { runMutation } = useDatabaseMutation(deleteReading, {
    getErrorMessage: () => "Couldn't delete. Please try again.",
    onSuccess: (_result, reading) => {
      onDeleted?.();
      showToast({
        message: 'Reading deleted',
        action: { label: 'Undo', onPress: () => restoreReading(reading) },
      });
    },
  });
  return runMutation;
}
