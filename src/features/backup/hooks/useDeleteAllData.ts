import { requestConfirmation } from '../../../components/overlays/requestConfirmation';
import { showToast } from '../../../components/toast/showToast';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { useRuntime } from '../../../hooks/useRuntime';
import { deleteAllData } from '../service/replaceUserData';
import { useProgressTask } from './useProgressTask';
import { useSuccessFeedback } from './useSuccessFeedback';

async function confirmDeletion(): Promise<boolean> {
  const isConfirmedOnce = await requestConfirmation({
    title: 'Delete all data?',
    message:
      'This removes your steps, blessing points, readings, expenses, clothes, photos, workouts and settings from this phone.',
    confirmLabel: 'Continue',
  });
  if (!isConfirmedOnce) return false;

  return requestConfirmation({
    title: "This can't be undone",
    message:
      'Only a backup or an export that you saved outside Cloverpace can bring your data back.',
    // A longer label would widen the button into the position of Continue.
    confirmLabel: 'Delete',
    isConfirmFirst: true,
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
