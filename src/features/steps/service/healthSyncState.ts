import { defineDeviceState } from '../../../database/deviceState';
import type { SqlExecutor } from '../../../services/Database';
import type { LocalDate } from '../../../types/calendar';
import type { HealthAccessStatus } from '../types';

/** Whether the user has asked to connect the health store. Nothing is read before that. */
export const healthAccessRequestedState = defineDeviceState('healthAccessRequested', false);

/** The health store's last answer. It is stored so that no screen has to wait for the next one. */
export const lastAccessStatusState = defineDeviceState<HealthAccessStatus>(
  'lastHealthAccessStatus',
  'granted',
);

export const lastSyncDateState = defineDeviceState<LocalDate | null>('lastHealthSyncDate', null);

export async function readHealthAccessStatus(executor: SqlExecutor): Promise<HealthAccessStatus> {
  const status = await lastAccessStatusState.readValue(executor);
  if (status === 'install-required' || status === 'unsupported') return status;
  return (await healthAccessRequestedState.readValue(executor)) ? status : 'not-requested';
}
