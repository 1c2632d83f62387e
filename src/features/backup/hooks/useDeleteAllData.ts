import { requestConfirmation } from '../../../components/overlays/requestConfirmation';
import { showToast } from '../../../components/toast/showToast';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { useRuntime } from '../../../hooks/useRuntime';
import { deleteAllData } from '../service/replaceUserData';
import { useProgressTask } from './useProgressTask';
import { useSuccessFeedback } from './useSuccessFeedback';

/** Separates the two dialogs, so that one double tap cannot answer both. */
const DOUBLE_TAP_TIMEOUT_MS = 300;

async function confirmDeletion(): Promise<boolean> {
  const isConfirmedOnce = await requestConfirmation({
    title: 'Delete all data?',
    message:
      'This removes your steps, blessing points, readings, expenses, clothes, photos, workouts and settings from this phone.',
    confirmLabel: 'Continue',
  });
  if (!isConfirmedOnce) return false;

  await new Promise<void>(resolve => setTimeout(resolve, DOUBLE_TAP_TIMEOUT_MS));
  return requestConfirmation({
    title: "This can't be undone",
    message: 'Only a backup or an export that you saved outside Cloverpace can bring it back.',
    confirmLabel: 'Delete everything',
  });
}

export function useDeleteAllData() {
  const runtime = useRuntime();
  const { runAction } = useExclusiveAction();
  const showSuccess = useSuccessFeedback();
  const { progress, runTask } = useProgressTask();

  async function confirmAndDelete() {
    if (!(await confirmDeletion())) return;
    const result = await runTask('Deleting your data', () => deleteAllData(runtime));
    if (result === 'finished') showSuccess('All data deleted');
    else showToast({ type: 'error', message: 'Close and reopen Cloverpace to finish deleting.' });
  }

  return {
    progress,
    startDeletion: () =>
      runAction(confirmAndDelete, { errorMessage: "Couldn't delete your data. Please try again." }),
  };
}
