import { useMutation } from '@tanstack/react-query';
import { showToast } from '../../../components/toast/showToast';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useRuntime } from '../../../hooks/useRuntime';
import type { LabeledAction } from '../../../types/action';
import { logError } from '../../../utils/logError';
import { connectHealthData } from '../service/healthSync';
import { readHealthAccessStatus } from '../service/healthSyncState';
import type { HealthAccessStatus } from '../types';
import { HEALTH_STORE_NAME } from '../utils/healthStoreName';

const ACTION_LABELS: Partial<Record<HealthAccessStatus, string>> = {
  'not-requested': 'Connect health data',
  'install-required': 'Get Health Connect',
  'no-steps': `Open ${HEALTH_STORE_NAME}`,
  denied: 'Open settings',
};

interface HealthAccess {
  /** `undefined` while it loads. */
  status: HealthAccessStatus | undefined;
  /** Connects, installs or opens settings. `undefined` if `status` leaves the user nothing to do. */
  action: LabeledAction | undefined;
}

export function useHealthAccess(): HealthAccess {
  const runtime = useRuntime();
  const { data: status } = useDatabaseQuery(['healthAccessStatus'], readHealthAccessStatus);

  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      if (status === 'not-requested') await connectHealthData(runtime);
      else await runtime.services.healthStore.openSettings();
    },
    onError: error => {
      logError('changeHealthAccess', error);
      showToast({
        type: 'error',
        message: `Couldn't open ${HEALTH_STORE_NAME}. Please try again.`,
      });
    },
  });

  function changeHealthAccess() {
    if (!isPending) mutate();
  }

  const label = status && ACTION_LABELS[status];
  return { status, action: label ? { label, onPress: changeHealthAccess } : undefined };
}
