import type { ComponentType } from 'react';
import type { AppVisibility } from './AppVisibility';
import type { Archiver } from './Archiver';
import type { Camera } from './Camera';
import type { Clock } from './Clock';
import type { Database } from './Database';
import type { DatePickerProps } from './DatePicker';
import type { FileSharing } from './FileSharing';
import type { FileSystem } from './FileSystem';
import type { Haptics } from './Haptics';
import type { HealthStore } from './HealthStore';
import type { ImageProcessor } from './ImageProcessor';
import type { LocationSource } from './LocationSource';
import type { Notifications } from './Notifications';
import type { Pedometer } from './Pedometer';
import type { PhotoPicker } from './PhotoPicker';
import type { Region } from './Region';
import type { SplashScreen } from './SplashScreen';
import type { SystemSettings } from './SystemSettings';
import type { WorkoutForegroundService } from './WorkoutForegroundService';

/** Every device capability that the app uses. One object represents one app process. */
export interface Services {
  appVisibility: AppVisibility;
  archiver: Archiver;
  camera: Camera;
  clock: Clock;
  database: Database;
  DatePicker: ComponentType<DatePickerProps>;
  fileSharing: FileSharing;
  fileSystem: FileSystem;
  /** Returns a new UUID. */
  generateId: () => string;
  haptics: Haptics;
  healthStore: HealthStore;
  imageProcessor: ImageProcessor;
  locationSource: LocationSource;
  notifications: Notifications;
  pedometer: Pedometer;
  photoPicker: PhotoPicker;
  region: Region;
  splashScreen: SplashScreen;
  systemSettings: SystemSettings;
  workoutForegroundService: WorkoutForegroundService;
}
