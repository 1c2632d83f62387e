import { createMethodStub, installHybridObject } from './installNativeModule';

const startListeners = new Set<() => void>();

function ignoreListener() {
  return { remove: () => undefined };
}

export const photoOutput = {
  capturePhotoToFile: createMethodStub(async () => ({ filePath: '/app/tmp/VisionCamera_1.jpg' })),
};

export const cameraSession = {
  configure: createMethodStub(async () => [
    { configure: jest.fn(), dispose: jest.fn(), addSubjectAreaChangedListener: ignoreListener },
  ]),
  start: createMethodStub(async () => startListeners.forEach(listener => listener())),
  stop: jest.fn(),
  addOnStartedListener(listener: () => void) {
    startListeners.add(listener);
    return { remove: () => startListeners.delete(listener) };
  },
  addOnErrorListener: ignoreListener,
};

export const cameraModule = installHybridObject('CameraFactory', {
  cameraPermissionStatus: 'not-determined',
  requestCameraPermission: createMethodStub(async () => true),
  createCameraSession: async () => cameraSession,
  createPhotoOutput: createMethodStub(() => photoOutput),
  createPreviewOutput: () => ({}),
  createDeviceFactory: async () => ({
    cameraDevices: [],
    addOnCameraDevicesChangedListener: ignoreListener,
  }),
  createOrientationManager: createMethodStub(() => ({
    startOrientationUpdates: jest.fn(),
    stopOrientationUpdates: jest.fn(),
  })),
});

installHybridObject('FrameConverter', {});

beforeEach(() => {
  cameraModule.cameraPermissionStatus = 'not-determined';
});
