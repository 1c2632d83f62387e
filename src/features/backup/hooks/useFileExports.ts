import { useRuntime } from '../../../hooks/useRuntime';
import { recordBackup } from '../service/backupHistory';
import { createBackupFile, createExportFile } from '../service/exportFiles';
import { useExclusiveAction } from './useExclusiveAction';
import { useProgressTask } from './useProgressTask';
import { useSuccessFeedback } from './useSuccessFeedback';

const ERROR_MESSAGE = "Couldn't make the file. Check your free space and try again.";

export function useFileExports() {
  const runtime = useRuntime();
  const { services } = runtime;
  const runAction = useExclusiveAction();
  const showSuccess = useSuccessFeedback();
  const { progress, runTask } = useProgressTask();

  async function shareExport() {
    const path = await runTask('Exporting your data', onProgress =>
      createExportFile(services, onProgress),
    );
    if ((await services.fileSharing.shareFile(path, 'application/json')) === 'cancelled') return;
    showSuccess('Export shared');
  }

  async function shareBackup() {
    const path = await runTask('Making your backup', onProgress =>
      createBackupFile(services, onProgress),
    );
    if ((await services.fileSharing.shareFile(path, 'application/zip')) === 'cancelled') return;
    await recordBackup(services);
    showSuccess('Backup shared');
    await runtime.notifyCommit();
  }

  return {
    progress,
    startExport: () => runAction(ERROR_MESSAGE, shareExport),
    startBackup: () => runAction(ERROR_MESSAGE, shareBackup),
  };
}
