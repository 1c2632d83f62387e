import { useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera as VisionCameraView,
  CommonResolutions,
  usePhotoOutput,
  VisionCamera,
  type PermissionStatus as VisionCameraStatus,
} from 'react-native-vision-camera';
import type { Camera, CameraViewProps } from '../Camera';
import type { PermissionControl, PermissionStatus } from '../Permission';
import { trackAndroidRefusal } from './trackAndroidRefusal';

const STATUS_BY_CAMERA_STATUS: Record<VisionCameraStatus, PermissionStatus> = {
  'not-determined': 'undetermined',
  authorized: 'granted',
  denied: 'denied',
  restricted: 'unavailable',
};

const cameraPermission: PermissionControl = {
  getPermission: async () => STATUS_BY_CAMERA_STATUS[VisionCamera.cameraPermissionStatus],
  async requestPermission() {
    const status = await cameraPermission.getPermission();
    if (status === 'granted' || status === 'unavailable') {
      return status;
    }
    return (await VisionCamera.requestCameraPermission()) ? 'granted' : 'denied';
  },
};

function CameraView({ ref, isActive, onReady, onError }: CameraViewProps) {
  const photoOutput = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.FHD_4_3,
  });

  useImperativeHandle(
    ref,
    () => ({ capturePhoto: async () => (await photoOutput.capturePhotoToFile({}, {})).filePath }),
    [photoOutput],
  );

  // Given a position, the session reports a missing camera through onError. useCameraDevice
  // returns undefined both for a missing camera and while it loads.
  return (
    <VisionCameraView
      device="back"
      isActive={isActive}
      // The default follows the accelerometer, which is arbitrary while the phone points down.
      orientationSource="interface"
      // Android's default SurfaceView cannot be clipped or transformed.
      implementationMode="compatible"
      outputs={[photoOutput]}
      onStarted={onReady}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const camera: Camera = {
  ...trackAndroidRefusal('camera', cameraPermission),
  View: CameraView,
};
