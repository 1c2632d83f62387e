import { showToast } from '../../../components/toast/showToast';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { useServices } from '../../../hooks/useServices';
import { exportExpenses } from '../service/exportExpenses';

const ERROR_MESSAGE = "Couldn't export. Check your free space and try again.";

export function useCsvExport() {
  const services = useServices();
  const { runAction, isPending } = useExclusiveAction();

  async function shareExpenses() {
    const result = await exportExpenses(services);
    if (result === 'shared') showToast({ message: 'Expenses shared' });
    if (result === 'empty') showToast({ type: 'error', message: 'No expenses to export yet' });
  }

  return {
    startExport: () => runAction(shareExpenses, { errorMessage: ERROR_MESSAGE }),
    isExporting: isPending,
  };
}
