import type { Database as SqlJsConnection } from 'sql.js';
import type { Camera } from '../../src/services/Camera';
import type { Services } from '../../src/services/Services';
import { FakeAppVisibility } from './FakeAppVisibility';
import { FakeArchiver } from './FakeArchiver';
import { FakeClock } from './FakeClock';
import { FakeDatabase } from './FakeDatabase';
import { FakeFileSharing } from './FakeFileSharing';
import type { FakeFileSystem } from './FakeFileSystem';
import { FakeHealthStore } from './FakeHealthStore';
import { FakeLocationSource } from './FakeLocationSource';
import { FakeNotifications } from './FakeNotifications';
import { FakePedometer } from './FakePedometer';
import { FakePermission } from './FakePermission';
import { FakePhotoPicker } from './FakePhotoPicker';
import { FakeWorkoutForegroundService } from './FakeWorkoutForegroundService';

/** The parts that differ between Jest and the browser. */
interface FakeEnvironment extends Pick<
  Services,
  'DatePicker' | 'generateId' | 'imageProcessor' | 'region'
> {
  CameraView: Camera['View'];
  connection: SqlJsConnection;
  fileSystem: FakeFileSystem;
}

export type FakeServices = ReturnType<typeof createFakeServices>;

export function createFakeServices({ CameraView, connection, ...environment }: FakeEnvironment) {
  const clock = new FakeClock();
  const { fileSystem } = environment;
  const outputOnlyServices: Pick<Services, 'haptics' | 'splashScreen' | 'systemSettings'> = {
    haptics: { playLightImpact() {}, playSuccess() {} },
    splashScreen: { hideSplash() {} },
    systemSettings: { async openAppSettings() {}, applyTheme() {} },
  };

  return {
    ...environment,
    ...outputOnlyServices,
    appVisibility: new FakeAppVisibility(),
    archiver: new FakeArchiver(fileSystem),
    camera: Object.assign(new FakePermission(), { View: CameraView }),
    clock,
    database: new FakeDatabase(connection),
    fileSharing: new FakeFileSharing(fileSystem),
    healthStore: new FakeHealthStore(clock),
    locationSource: new FakeLocationSource(clock),
    notifications: new FakeNotifications(clock),
    pedometer: new FakePedometer(clock),
    photoPicker: new FakePhotoPicker(fileSystem),
    workoutForegroundService: new FakeWorkoutForegroundService(),
  } satisfies Services;
}
