import { showToast } from '../../../components/toast/showToast';
import { useDatabaseMutation } from '../../../hooks/useDatabaseMutation';
import { removeExpense, restoreExpense } from '../service/expenseRemoval';

/** Returns a function that deletes an expense and offers Undo in a toast. */
export function useRemoveExpense(onRemoved: () => void): (id: string) => void {
  const restoreMutation = useDatabaseMutation(restoreExpense, {
    getErrorMessage: () => "Couldn't bring the expense back.",
    offersRetry: true,
  });
  const removeMutation = useDatabaseMutation(removeExpense, {
    getErrorMessage: () => "Couldn't delete. Please try again.",
    onSuccess: snapshot => {
      onRemoved();
      showToast({
        message: 'Expense deleted',
        action: { label: 'Undo', onPress: () => restoreMutation.runMutation(snapshot) },
      });
    },
  });
  return removeMutation.runMutation;
}
