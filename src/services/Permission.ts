/**
 * `undetermined`: a request can show the system prompt. `denied`: only system settings can grant it.
 * `unavailable`: the device lacks the capability or has it switched off.
 */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'unavailable';

export interface PermissionControl {
  getPermission(): Promise<PermissionStatus>;
  /** Shows the system prompt if the status is `undetermined`. Never resolves with that status. */
  requestPermission(): Promise<PermissionStatus>;
}
