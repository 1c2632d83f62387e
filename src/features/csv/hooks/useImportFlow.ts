import { useEffect, useState } from 'react';
import { announceAlert } from '../../../components/announceAlert';
import { useDatabaseMutation } from '../../../hooks/useDatabaseMutation';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { useIsMountedRef } from '../../../hooks/useIsMountedRef';
import { useServices } from '../../../hooks/useServices';
import type { ErrorDescription } from '../../../types/errorDescription';
import { logError } from '../../../utils/logError';
import { createImportPlan, DEFAULT_IMPORT_OPTIONS } from '../service/createImportPlan';
import { importExpenses } from '../service/importOperations';
import { readCsvFile } from '../service/readCsvFile';
import { setImportPlan } from '../store/importStore';
import type { ImportPlan } from '../types';
import { describeFileError } from '../utils/fileErrors';

type ImportStep =
  | { name: 'intro' | 'reading' | 'preview' }
  | { name: 'rejected'; error: ErrorDescription }
  | { name: 'finished'; plan: ImportPlan };

export function useImportFlow() {
  const services = useServices();
  const { runAction } = useExclusiveAction();
  const [step, setStep] = useState<ImportStep>({ name: 'intro' });
  const isMountedRef = useIsMountedRef();

  useEffect(() => () => setImportPlan(null), []);

  async function pickAndReadFile() {
    const pickedFile = await services.fileSharing.pickFile();
    if (!pickedFile) return;
    setStep({ name: 'reading' });
    setImportPlan(null);
    try {
      const file = await readCsvFile(services, pickedFile);
      const plan = await createImportPlan(services, file, DEFAULT_IMPORT_OPTIONS);
      if (isMountedRef.current) setImportPlan(plan);
      setStep({ name: 'preview' });
    } catch (cause) {
      logError('readCsvFile', cause);
      const error = describeFileError(cause);
      setStep({ name: 'rejected', error });
      announceAlert(error.title);
    }
  }

  const { runMutation: startImport, isPending } = useDatabaseMutation(importExpenses, {
    getErrorMessage: () => "Couldn't import. Nothing was added.",
    onSuccess: (_, plan) => {
      setStep({ name: 'finished', plan });
      setImportPlan(null);
      announceAlert('Import finished');
    },
  });

  return {
    step,
    isImporting: isPending && step.name === 'preview',
    chooseFile: () => runAction(pickAndReadFile),
    startImport,
    restartFlow: () => setStep({ name: 'intro' }),
  };
}
