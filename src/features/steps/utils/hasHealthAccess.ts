import type { HealthAccessStatus } from '../types';

export function hasHealthAccess(status: HealthAccessStatus | undefined): boolean {
  return status === 'granted' || status === 'no-steps';
}
