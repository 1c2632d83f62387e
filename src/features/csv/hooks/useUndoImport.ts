import { requestConfirmation } from '../../../components/overlays/requestConfirmation';
import { useDatabaseMutation } from '../../../hooks/useDatabaseMutation';
import { useServices } from '../../../hooks/useServices';
import { formatExpenseCount } from '../../ledger/utils/spendingFormats';
import { undoLastImport } from '../service/importOperations';

export function useUndoImport(expenseCount: number, onSuccess?: () => void) {
  const { region } = useServices();
  const { runMutation, isPending } = useDatabaseMutation(undoLastImport, {
    successMessage: 'Import undone',
    getErrorMessage: () => "Couldn't undo the import. Please try again.",
    onSuccess,
  });

  async function confirmUndo() {
    const isConfirmed = await requestConfirmation({
      title: 'Undo this import?',
      message: `This removes the ${formatExpenseCount(expenseCount, region)} it added, including any you've edited since.`,
      confirmLabel: 'Remove',
    });
    if (isConfirmed) runMutation();
  }

  return { confirmUndo, isUndoing: isPending };
}
