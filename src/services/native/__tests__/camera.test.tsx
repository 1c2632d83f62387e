import { render, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';
import {
  cameraModule,
  cameraSession,
  photoOutput,
} from '../../../../dev/testing/nativeModules/cameraModule';
import '../../../../dev/testing/nativeModules/fileSystemModule';
import type { CameraViewHandle } from '../../Camera';
import { camera } from '../camera';

function renderCamera(isActive = true) {
  const props = { ref: createRef<CameraViewHandle>(), onReady: jest.fn(), onError: jest.fn() };
  render(<camera.View {...props} isActive={isActive} />);
  return props;
}

describe('permission', () => {
  it.each([
    ['not-determined', 'undetermined'],
    ['authorized', 'granted'],
    ['restricted', 'unavailable'],
  ])('maps "%s" to "%s"', async (nativeStatus, expectedStatus) => {
    cameraModule.cameraPermissionStatus = nativeStatus;

    expect(await camera.getPermission()).toBe(expectedStatus);
  });

  it.each([
    [true, 'granted'],
    [false, 'denied'],
  ])('maps the answer %s to "%s"', async (isGranted, expectedStatus) => {
    cameraModule.requestCameraPermission.mockResolvedValue(isGranted);

    expect(await camera.requestPermission()).toBe(expectedStatus);
  });
});

describe('View', () => {
  it('captures a JPEG file after onReady', async () => {
    photoOutput.capturePhotoToFile.mockResolvedValue({ filePath: '/app/tmp/shirt.jpg' });
    const { ref, onReady } = renderCamera();
    await waitFor(() => expect(onReady).toHaveBeenCalled());

    expect(await ref.current?.capturePhoto()).toBe('/app/tmp/shirt.jpg');
    expect(photoOutput.capturePhotoToFile).toHaveBeenCalledWith({}, {});
  });

  it('creates its photo output once', async () => {
    const { onReady } = renderCamera();
    await waitFor(() => expect(onReady).toHaveBeenCalled());

    expect(cameraModule.createPhotoOutput.mock.calls).toMatchObject([
      [{ containerFormat: 'jpeg', targetResolution: { width: 1440, height: 1920 } }],
    ]);
  });

  it('orients the photo by the interface', async () => {
    const { onReady } = renderCamera();
    await waitFor(() => expect(onReady).toHaveBeenCalled());

    expect(cameraModule.createOrientationManager).toHaveBeenCalledWith('interface');
    expect(cameraModule.createOrientationManager).not.toHaveBeenCalledWith('device');
  });

  it('does not start the session while inactive', async () => {
    renderCamera(false);
    await waitFor(() => expect(cameraSession.configure).toHaveBeenCalled());

    expect(cameraSession.start).not.toHaveBeenCalled();
  });

  it('calls onError on a device without a back camera', async () => {
    const error = new Error('No CameraDevice exists at position "back"!');
    cameraSession.configure.mockRejectedValueOnce(error);

    const { onError } = renderCamera();

    await waitFor(() => expect(onError).toHaveBeenCalledWith(error));
  });
});
