import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { announceAlert } from '../../../components/announceAlert';
import { requestConfirmation } from '../../../components/overlays/requestConfirmation';
import { showToast } from '../../../components/toast/showToast';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { useRuntime } from '../../../hooks/useRuntime';
import type { ErrorDescription } from '../../../types/errorDescription';
import { logError } from '../../../utils/logError';
import { prepareRestore } from '../service/prepareRestore';
import { removeExtractedFiles } from '../service/readRestoreFile';
import { restoreData } from '../service/replaceUserData';
import { requestNotificationsIfUsed } from '../service/requestNotificationsIfUsed';
import type { RestorePlan } from '../types';
import { describeRestoreError } from '../utils/describeRestoreError';
import { hasRecords } from '../utils/hasRecords';
import { useProgressTask } from './useProgressTask';
import { useSuccessFeedback } from './useSuccessFeedback';

type RestoreStep =
  | { name: 'intro' }
  | { name: 'rejected'; error: ErrorDescription }
  | { name: 'review'; plan: RestorePlan };

function confirmReplacement(): Promise<boolean> {
  return requestConfirmation({
    title: 'Replace your data?',
    message: "Anything in Cloverpace that isn't in the file will be lost. This can't be undone.",
    confirmLabel: 'Replace',
  });
}

export function useRestoreFlow(isFirstLaunch: boolean) {
  const navigation = useNavigation();
  const runtime = useRuntime();
  const { services } = runtime;
  const { runAction } = useExclusiveAction();
  const showSuccess = useSuccessFeedback();
  const { progress, runTask } = useProgressTask();
  const [step, setStep] = useState<RestoreStep>({ name: 'intro' });
  // After first launch, a phone without records still has its own settings, goals and budgets.
  const hasDeviceData =
    !isFirstLaunch || (step.name === 'review' && hasRecords(step.plan.deviceSummary));

  useEffect(
    () => () => {
      removeExtractedFiles(services.fileSystem).catch(error =>
        logError('removeExtractedFiles', error),
      );
    },
    [services],
  );

  async function pickAndCheckFile() {
    const file = await services.fileSharing.pickFile();
    if (!file) return;
    try {
      const plan = await runTask('Checking the file', onProgress =>
        prepareRestore(services, file, onProgress),
      );
      setStep({ name: 'review', plan });
    } catch (error) {
      logError('prepareRestore', error);
      const description = describeRestoreError(error);
      setStep({ name: 'rejected', error: description });
      announceAlert(description.title);
    }
  }

  async function confirmAndRestore(plan: RestorePlan) {
    if (hasDeviceData && !(await confirmReplacement())) return;
    const result = await runTask('Restoring your data', onProgress =>
      restoreData(runtime, plan, onProgress),
    );
    if (result === 'finished') showSuccess('Your data is restored');
    else showToast({ type: 'error', message: 'Close and reopen Cloverpace to finish restoring.' });
    navigation.goBack();
    await requestNotificationsIfUsed(runtime);
  }

  return {
    step,
    hasDeviceData,
    progress,
    chooseFile: () =>
      runAction(pickAndCheckFile, { errorMessage: "Couldn't open your files. Please try again." }),
    startRestore: (plan: RestorePlan) =>
      runAction(() => confirmAndRestore(plan), {
        errorMessage: "Couldn't restore. Nothing was changed.",
      }),
  };
}
