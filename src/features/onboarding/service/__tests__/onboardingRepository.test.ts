import { createTestServices } from '../../../../../dev/testing/createTestServices';
import { openDatabase } from '../../../../database/openDatabase';
import {
  insertMissingSettings,
  updateSettings,
} from '../../../preferences/service/settingsRepository';
import { applyStepGoal, applyStepTotals } from '../../../steps/service/dailyTotals';
import { healthAccessRequestedState } from '../../../steps/service/healthSyncState';
import { hasRestoredData } from '../onboardingRepository';

const STEP_TOTALS = [{ date: '2027-01-20', steps: 8432 }];

async function createFirstLaunchServices() {
  const services = await createTestServices({ isFirstLaunch: true });
  await openDatabase(services.database);
  await insertMissingSettings(services.database, services.region);
  return services;
}

describe('hasRestoredData', () => {
  it('returns false for a new database', async () => {
    const { database } = await createFirstLaunchServices();

    expect(await hasRestoredData(database)).toBe(false);
  });

  it('returns true for a stored weight', async () => {
    const { database } = await createFirstLaunchServices();
    await updateSettings(database, { weightKg: 60 });

    expect(await hasRestoredData(database)).toBe(true);
  });

  it('returns true for a stored goal', async () => {
    const services = await createFirstLaunchServices();
    await applyStepGoal(services.database, services, { target: 8000, effectiveFrom: '2026-05-01' });

    expect(await hasRestoredData(services.database)).toBe(true);
  });

  it('returns true for steps before health access was requested', async () => {
    const services = await createFirstLaunchServices();
    await applyStepTotals(services.database, services, STEP_TOTALS);

    expect(await hasRestoredData(services.database)).toBe(true);
  });

  it('returns false for steps after health access was requested', async () => {
    const services = await createFirstLaunchServices();
    await healthAccessRequestedState.writeValue(services.database, true);
    await applyStepTotals(services.database, services, STEP_TOTALS);

    expect(await hasRestoredData(services.database)).toBe(false);
  });
});
