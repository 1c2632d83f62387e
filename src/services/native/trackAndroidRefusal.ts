import { Platform } from 'react-native';
import { logError } from '../../utils/logError';
import type { PermissionControl, PermissionStatus } from '../Permission';
import { fileSystem } from './fileSystem';

type PermissionName = 'camera' | 'location' | 'motion' | 'notifications';

function getMarkerPath(permissionName: PermissionName): string {
  return `${fileSystem.dataDirectory}/${permissionName}-permission-refused`;
}

async function recordRefusal(permissionName: PermissionName, isRefused: boolean): Promise<void> {
  const markerPath = getMarkerPath(permissionName);
  try {
    await (isRefused ? fileSystem.writeText(markerPath, '') : fileSystem.removePath(markerPath));
  } catch (error) {
    logError('recordRefusal', error);
  }
}

/** Android's settings offer "Ask every time" for these permissions, which reads like a refusal. */
export async function clearOneTimePermissionRefusals(): Promise<void> {
  await recordRefusal('camera', false);
  await recordRefusal('location', false);
}

/**
 * Android reports only whether a permission is granted. A marker file tells a refusal (`denied`)
 * from a permission that was never requested or whose grant expired (`undetermined`). The marker
 * is not in the database because, like the permission, it must outlive "Delete all data".
 */
export function trackAndroidRefusal(
  permissionName: PermissionName,
  systemPermission: PermissionControl,
): PermissionControl {
  if (Platform.OS !== 'android') {
    return systemPermission;
  }

  async function getPermission(): Promise<PermissionStatus> {
    const status = await systemPermission.getPermission();
    const wasRefused = await fileSystem.hasPath(getMarkerPath(permissionName));
    if (status === 'granted' && wasRefused) {
      await recordRefusal(permissionName, false);
    }
    if (status === 'granted' || status === 'unavailable') {
      return status;
    }
    return wasRefused ? 'denied' : 'undetermined';
  }

  return {
    getPermission,
    async requestPermission() {
      // Unlike iOS, Android would show its prompt again after a refusal.
      if ((await getPermission()) === 'denied') {
        return 'denied';
      }
      const status = await systemPermission.requestPermission();
      await recordRefusal(permissionName, status === 'denied');
      return status;
    },
  };
}
