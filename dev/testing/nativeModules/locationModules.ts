import { createMethodStub, installNativeModule } from './installNativeModule';

export const locationModule = installNativeModule('RNFusedLocation', {
  isAuthorizationDetermined: createMethodStub(async () => false),
  requestAuthorization: createMethodStub(async () => 'granted'),
  startObserving: createMethodStub(() => undefined),
  stopObserving: createMethodStub(() => undefined),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
});

export const androidPermissionsModule = installNativeModule('PermissionsAndroid', {
  checkPermission: createMethodStub(async () => false),
  requestMultiplePermissions: createMethodStub(async (permissions: string[]) =>
    Object.fromEntries(permissions.map(permission => [permission, 'granted'])),
  ),
});
