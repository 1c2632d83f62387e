import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { useRuntime } from '../../../hooks/useRuntime';
import type { LabeledAction } from '../../../types/action';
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
  isError: boolean;
  refetch: () => unknown;
  /** Connects, installs or opens settings. `undefined` if `status` leaves the user nothing to do. */
  action: LabeledAction | undefined;
}

export function useHealthAccess(): HealthAccess {
  const runtime = useRuntime();
  const {
    data: status,
    isError,
    refetch,
  } = useDatabaseQuery(['healthAccessStatus'], readHealthAccessStatus);
  const { runAction } = useExclusiveAction();

  function changeHealthAccess() {
    runAction(
      () =>
        status === 'not-requested'
          ? connectHealthData(runtime)
          : runtime.services.healthStore.openSettings(),
      { errorMessage: `Couldn't open ${HEALTH_STORE_NAME}. Please try again.` },
    );
  }

  const label = status && ACTION_LABELS[status];
  return {
    status,
    isError,
    refetch,
    action: label ? { label, onPress: changeHealthAccess } : undefined,
  };
}
