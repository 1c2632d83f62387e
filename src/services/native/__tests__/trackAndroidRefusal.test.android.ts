import { fileSystemModule } from '../../../../dev/testing/nativeModules/fileSystemModule';
import type { PermissionStatus } from '../../Permission';
import { systemSettings } from '../systemSettings';
import { trackAndroidRefusal } from '../trackAndroidRefusal';

/** Each call represents a new process in which the system answers with `systemStatus`. */
function createPermission(systemStatus: PermissionStatus, name: 'camera' | 'motion' = 'camera') {
  return trackAndroidRefusal(name, {
    getPermission: async () => systemStatus,
    requestPermission: async () => systemStatus,
  });
}

it('returns "undetermined" before any request', async () => {
  expect(await createPermission('denied').getPermission()).toBe('undetermined');
});

it('returns "denied" after a refusal and a restart', async () => {
  await createPermission('denied').requestPermission();

  expect(await createPermission('denied').getPermission()).toBe('denied');
});

it('does not prompt again after a refusal', async () => {
  await createPermission('denied').requestPermission();
  const requestPermission = jest.fn();
  const permission = trackAndroidRefusal('camera', {
    getPermission: async () => 'denied',
    requestPermission,
  });

  expect(await permission.requestPermission()).toBe('denied');
  expect(requestPermission).not.toHaveBeenCalled();
});

it('keeps the refusals of different permissions apart', async () => {
  await createPermission('denied', 'camera').requestPermission();

  expect(await createPermission('denied', 'motion').getPermission()).toBe('undetermined');
});

it('returns "granted" after a refused permission is granted in system settings', async () => {
  await createPermission('denied').requestPermission();

  expect(await createPermission('granted').getPermission()).toBe('granted');
});

it('returns "undetermined" after a grant expires, despite an earlier refusal', async () => {
  await createPermission('denied').requestPermission();
  await createPermission('granted').getPermission();

  expect(await createPermission('denied').getPermission()).toBe('undetermined');
});

it('returns "undetermined" after the system settings offered "Ask every time"', async () => {
  await createPermission('denied').requestPermission();

  await systemSettings.openAppSettings();

  expect(await createPermission('denied').getPermission()).toBe('undetermined');
});

it('passes "unavailable" through', async () => {
  expect(await createPermission('unavailable').getPermission()).toBe('unavailable');
});

it('resolves a request whose refusal cannot be stored', async () => {
  fileSystemModule.writeFile.mockRejectedValue(new Error('No space left on device'));

  expect(await createPermission('denied').requestPermission()).toBe('denied');
});
