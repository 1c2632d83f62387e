import initSqlJs, { type SqlJsStatic } from 'sql.js';
import type { Region } from '../../src/services/Region';
import type { FakeServices } from '../fakes/createFakeServices';
import { applyDeviceOptions, type DeviceOptions } from '../fakes/deviceOptions';
import { completeFirstLaunch } from '../sampleData/completeFirstLaunch';
import { createNodeServices } from './createNodeServices';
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

  const services = createNodeServices(new sqlJs.Database(), region);
  applyDeviceOptions(services, deviceOptions);
  if (!isFirstLaunch) await completeFirstLaunch(services);
  return services;
}
