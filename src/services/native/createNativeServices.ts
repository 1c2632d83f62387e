import { Platform } from 'react-native';
import type { Clock } from '../Clock';
import type { Services } from '../Services';
import { appVisibility } from './appVisibility';
import { archiver } from './archiver';
import { camera } from './camera';
import { clearImageCaches } from './clearImageCaches';
import { createDatabase } from './createDatabase';
import { createHealthConnectStore } from './createHealthConnectStore';
import { createHealthKitStore } from './createHealthKitStore';
import { createLocationSource } from './createLocationSource';
import { createNotifications } from './createNotifications';
import { createPedometer } from './createPedometer';
import { createWorkoutForegroundService } from './createWorkoutForegroundService';
import { DatePicker } from './DatePicker';
import { fileSystem } from './fileSystem';
import { generateId } from './generateId';
import { haptics } from './haptics';
import { photoPicker } from './photoPicker';
import { pickFile } from './pickFile';
import { readRegion } from './readRegion';
import { resizeToJpeg } from './resizeToJpeg';
import { shareFile } from './shareFile';
import { splashScreen } from './splashScreen';
import { systemSettings } from './systemSettings';

// Metro defers a named import until its first use, but never a default import. These two adapters
// need one, so the adapters themselves are deferred to keep their libraries out of the launch.
const resizeToJpegLazily: typeof resizeToJpeg = (...parameters) => resizeToJpeg(...parameters);
const shareFileLazily: typeof shareFile = (...parameters) => shareFile(...parameters);

/**
 * Call once per process, outside React. It registers notifee's background event handler and
 * foreground service task, which Android can run while no component is mounted.
 */
export function createNativeServices(): Services {
  const clock: Clock = { getCurrentTime: () => new Date() };
  const locationSource = createLocationSource();
  const pedometer = createPedometer(clock);

  return {
    appVisibility,
    archiver,
    camera,
    clock,
    database: createDatabase(),
    DatePicker,
    fileSharing: { pickFile, shareFile: shareFileLazily },
    fileSystem,
    generateId,
    haptics,
    healthStore:
      Platform.OS === 'ios' ? createHealthKitStore(clock) : createHealthConnectStore(clock),
    imageProcessor: { clearImageCaches, resizeToJpeg: resizeToJpegLazily },
    locationSource,
    notifications: createNotifications(),
    pedometer,
    photoPicker,
    region: readRegion(),
    splashScreen,
    systemSettings,
    workoutForegroundService: createWorkoutForegroundService(pedometer, locationSource),
  };
}
