import initSqlJs, { type SqlJsStatic } from 'sql.js';
import type { Region } from '../../src/services/Region';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { applyDeviceOptions, type DeviceOptions } from '../fakes/deviceOptions';
import { FakeFileSystem } from '../fakes/FakeFileSystem';
import { FakeImageProcessor } from '../fakes/FakeImageProcessor';
import { completeFirstLaunch } from '../sampleData/completeFirstLaunch';
import { US_REGION } from './regions';

export interface TestOptions extends DeviceOptions {
  /** A local time. The default is Thursday 21 January 2027, 09:41. */
  currentTime?: string;
  region?: Region;
  /** Leaves the database empty and unmigrated, and every permission undetermined. */
  isFirstLaunch?: boolean;
}

let sqlJs: SqlJsStatic | undefined;

/** Creates fakes on a new database, and switches Jest to fake timers at `currentTime`. */
export async function createTestServices({
  currentTime = '2027-01-21T09:41:00',
  region = US_REGION,
  isFirstLaunch = false,
  ...deviceOptions
}: TestOptions = {}): Promise<FakeServices> {
  sqlJs ??= await initSqlJs();
  jest.useFakeTimers({ now: new Date(currentTime).getTime() });

  const fileSystem = new FakeFileSystem();
  const services = createFakeServices({
    CameraView: () => null,
    DatePicker: () => null,
    connection: new sqlJs.Database(),
    fileSystem,
    generateId,
    imageProcessor: new FakeImageProcessor(fileSystem),
    region,
  });
  applyDeviceOptions(services, deviceOptions);
  if (!isFirstLaunch) await completeFirstLaunch(services);
  return services;
}

let generatedIdCount = 0;

function generateId(): string {
  generatedIdCount += 1;
  return `00000000-0000-4000-8000-${String(generatedIdCount).padStart(12, '0')}`;
}
