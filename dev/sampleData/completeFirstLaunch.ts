import { onboardingCompletedState } from '../../src/features/onboarding/service/onboardingState';
import { insertMissingSettings } from '../../src/features/preferences/service/settingsRepository';
import { healthAccessRequestedState } from '../../src/features/steps/service/healthSyncState';
import { openDatabase } from '../../src/database/openDatabase';
import type { FakeServices } from '../fakes/createFakeServices';
import { PERMISSION_OPTIONS } from '../fakes/deviceOptions';

/** Migrates the database, stores the default settings and answers every permission request. */
export async function completeFirstLaunch(services: FakeServices): Promise<void> {
  const { database, region } = services;
  await openDatabase(database);
  await insertMissingSettings(database, region);
  await onboardingCompletedState.writeValue(database, true);
  await healthAccessRequestedState.writeValue(database, true);
  for (const { serviceName } of PERMISSION_OPTIONS) await services[serviceName].requestPermission();
}
