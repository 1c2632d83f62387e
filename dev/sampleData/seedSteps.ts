import { applyStepTotals } from '../../src/features/steps/service/dailyTotals';
import { MAX_DAILY_STEPS } from '../../src/features/steps/utils/selectStepCount';
import { getCurrentDate, getTrailingRange, listDates } from '../../src/utils/dates';
import type { FakeServices } from '../fakes/createFakeServices';
import { createRandomSource, type RandomSource } from './createRandomSource';
import type { SampleProfile } from './sampleProfiles';

const HEALTH_STORE_DAY_COUNT = 30;
/** Yesterday first. Every scenario ends on the same week, with an unbroken streak. */
const RECENT_STEP_COUNTS = [10_610, 11_204, 10_187, 4_893, 12_486, 7_120];

function generateStepCount(random: RandomSource): number {
  const isActiveDay = random.getFraction() < 0.55;
  return isActiveDay ? random.getInteger(10_000, 14_800) : random.getInteger(3_800, 9_700);
}

/** Today's total stays as the `stepCount` parameter set it, except with extreme values. */
export async function seedSteps(services: FakeServices, profile: SampleProfile): Promise<void> {
  const { clock, database, healthStore } = services;
  const random = createRandomSource(8_432);
  const today = getCurrentDate(clock);
  const fixedStepCounts = [healthStore.stepsByDate[today] ?? 0, ...RECENT_STEP_COUNTS];

  const totals = listDates(getTrailingRange(today, profile.dayCount))
    .reverse()
    .map((date, ageDays) => ({
      date,
      steps: profile.usesExtremeValues
        ? MAX_DAILY_STEPS
        : (fixedStepCounts[ageDays] ?? generateStepCount(random)),
    }));

  for (const { date, steps } of totals.slice(0, HEALTH_STORE_DAY_COUNT)) {
    healthStore.stepsByDate[date] = steps;
  }
  await database.runTransaction(transaction => applyStepTotals(transaction, services, totals));
}
