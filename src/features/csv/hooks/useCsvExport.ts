import { useMutation } from '@tanstack/react-query';
import { showToast } from '../../../components/toast/showToast';
import { useServices } from '../../../hooks/useServices';
import { logError } from '../../../utils/logError';
import { exportExpenses } from '../service/exportExpenses';

export function useCsvExport() {
  const services = useServices();
  const { mutate, isPending } = useMutation({
    mutationFn: () => exportExpenses(services),
    onSuccess: result => {
      if (result === 'shared') showToast({ message: 'Expenses shared' });
      if (result === 'empty') showToast({ type: 'error', message: 'No expenses to export yet' });
    },
    onError: error => {
      logError('exportExpenses', error);
      showToast({
        type: 'error',
        message: "Couldn't export. Check your free space and try again.",
      });
    },
  });

  function startExport(): void {
    if (!isPending) mutate();
  }

  return { startExport, isExporting: isPending };
}
