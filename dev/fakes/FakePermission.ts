import type { PermissionControl, PermissionStatus } from '../../src/services/Permission';

export type PermissionAnswer = 'granted' | 'denied';

export class FakePermission implements PermissionControl {
  permissionStatus: PermissionStatus = 'undetermined';
  /** What the user chooses in the system prompt. */
  permissionAnswer: PermissionAnswer = 'granted';

  async getPermission(): Promise<PermissionStatus> {
    return this.permissionStatus;
  }

  async requestPermission(): Promise<PermissionStatus> {
    if (this.permissionStatus === 'undetermined') this.permissionStatus = this.permissionAnswer;
    return this.permissionStatus;
  }
}
