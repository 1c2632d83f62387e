import { requestConfirmation } from '../../../components/overlays/requestConfirmation';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { useRuntime } from '../../../hooks/useRuntime';
import { recordBackup } from '../service/backupHistory';
import { createBackupFile, createExportFile } from '../service/exportFiles';
import { isWithinRestoreLimits } from '../service/restoreLimits';
import { useProgressTask } from './useProgressTask';
import { useSuccessFeedback } from './useSuccessFeedback';

const ERROR_MESSAGE = "Couldn't make the file. Check your free space and try again.";

function confirmOversizedShare(): Promise<boolean> {
  return requestConfirmation({
    title: 'Too large to restore',
    message:
      "Other programs can open this file, but Cloverpace can't restore it. Don't rely on it as a backup.",
    confirmLabel: 'Share anyway',
    isDestructive: false,
  });
}

export function useFileExports() {
  const runtime = useRuntime();
  const { services } = runtime;
  const { runAction } = useExclusiveAction();
  const showSuccess = useSuccessFeedback();
  const { progress, runTask } = useProgressTask();

  /** Resolves with `true` if the user shared a file that can be restored. */
  async function shareFile(path: string, mimeType: string): Promise<boolean> {
    const isRestorable = await isWithinRestoreLimits(services, path);
    if (!isRestorable && !(await confirmOversizedShare())) return false;
    const result = await services.fileSharing.shareFile(path, mimeType);
    return result === 'shared' && isRestorable;
  }

  async function shareExport() {
    const path = await runTask('Exporting your data', onProgress =>
      createExportFile(services, onProgress),
    );
    if (await shareFile(path, 'application/json')) showSuccess('Export shared');
  }

  async function shareBackup() {
    const path = await runTask('Making your backup', onProgress =>
      createBackupFile(services, onProgress),
    );
    if (!(await shareFile(path, 'application/zip'))) return;
    await recordBackup(services);
    showSuccess('Backup shared');
    await runtime.notifyCommit();
  }

  return {
    progress,
    startExport: () => runAction(shareExport, { errorMessage: ERROR_MESSAGE }),
    startBackup: () => runAction(shareBackup, { errorMessage: ERROR_MESSAGE }),
  };
}
