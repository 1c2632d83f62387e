import { notifeeModule } from '../../../../dev/testing/nativeModules/notifeeModule';
import type { PermissionControl } from '../../Permission';
import { createWorkoutForegroundService } from '../createWorkoutForegroundService';

const GRANTED_PERMISSION: PermissionControl = {
  getPermission: async () => 'granted',
  requestPermission: async () => 'granted',
};

it('starts no service and shows no notification', async () => {
  const service = createWorkoutForegroundService(GRANTED_PERMISSION, GRANTED_PERMISSION);

  const isStarted = await service.startService({ title: 'Running', body: '00:00' }, true);
  await service.updateNotification({ title: 'Running', body: '05:00' });

  expect(isStarted).toBe(false);
  expect(notifeeModule.displayNotification).not.toHaveBeenCalled();
});
