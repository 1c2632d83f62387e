import type { FakeServices } from './createFakeServices';
import type { PermissionAnswer } from './FakePermission';

export const DEFAULT_STEP_COUNT = 8432;

export const PERMISSION_OPTIONS = [
  { optionName: 'healthPermission', serviceName: 'healthStore', label: 'Health' },
  { optionName: 'motionPermission', serviceName: 'pedometer', label: 'Motion' },
  { optionName: 'locationPermission', serviceName: 'locationSource', label: 'Location' },
  { optionName: 'cameraPermission', serviceName: 'camera', label: 'Camera' },
  { optionName: 'notificationPermission', serviceName: 'notifications', label: 'Notifications' },
] as const;

/** The answers to permission requests, and today's total in the health store. */
export type DeviceOptions = Partial<
  Record<(typeof PERMISSION_OPTIONS)[number]['optionName'], PermissionAnswer>
> & { stepCount?: number };

export function applyDeviceOptions(services: FakeServices, options: DeviceOptions): void {
  if (options.stepCount !== undefined) services.healthStore.setTodaySteps(options.stepCount);
  for (const { optionName, serviceName } of PERMISSION_OPTIONS) {
    const answer = options[optionName];
    const service = services[serviceName];
    if (!answer) continue;
    service.permissionAnswer = answer;
    if (service.permissionStatus !== 'undetermined') service.permissionStatus = answer;
  }
}
