import fc from 'fast-check';
import { createTestRuntime } from '../../../../../dev/testing/createTestRuntime';
import { createTestServices } from '../../../../../dev/testing/createTestServices';
import type { LocalDate } from '../../../../types/calendar';
import { sumNumbers } from '../../../../utils/sumNumbers';
import { storeStepGoal, storeWorkout, TODAY, YESTERDAY } from '../../__tests__/stepFixtures';
import { readBlessingBalance } from '../dailyStepsRepository';
import { getHealthSync } from '../healthSync';

const PROPERTY_OPTIONS = { seed: 8_432, numRuns: 60 };
const TEST_TIMEOUT_MS = 60_000;

const healthReplyArbitrary = fc.dictionary(
  fc.constantFrom('2026-12-31', '2027-01-01', YESTERDAY, TODAY),
  fc.oneof(fc.integer({ min: 0, max: 25_000 }), fc.constantFrom(-1, 7_500, 9_999, 10_000, 200_001)),
);
const healthRepliesArbitrary = fc.array(healthReplyArbitrary, { minLength: 1, maxLength: 6 });

/** Pairs a list of replies with a permutation of it in which some replies repeat. */
const reorderedRepliesArbitrary = healthRepliesArbitrary.chain(replies =>
  fc.subarray(replies).chain(repeatedReplies => {
    const allReplies = [...replies, ...repeatedReplies];
    return fc.tuple(
      fc.constant(replies),
      fc.shuffledSubarray(allReplies, { minLength: allReplies.length }),
    );
  }),
);

async function readPointsAfterSyncs(healthReplies: Record<LocalDate, number>[]) {
  const services = await createTestServices();
  const { database, healthStore } = services;
  const healthSync = getHealthSync(createTestRuntime(services));
  await storeStepGoal(services, 7_500, YESTERDAY);
  await storeWorkout(services, { date: YESTERDAY, steps: 4_000 });
  for (const stepsByDate of healthReplies) {
    healthStore.stepsByDate = stepsByDate;
    await healthSync.syncSteps();
  }

  const balance = await readBlessingBalance(database);
  const entries = await database.queryRows<{ points: number }>(
    'SELECT date, reason, points FROM blessingLedger ORDER BY date, reason',
  );
  database.connection.close();
  return { balance, entries };
}

test(
  'any order or repetition of syncs gives the same points',
  async () => {
    await fc.assert(
      fc.asyncProperty(reorderedRepliesArbitrary, async ([replies, reorderedReplies]) => {
        expect(await readPointsAfterSyncs(reorderedReplies)).toEqual(
          await readPointsAfterSyncs(replies),
        );
      }),
      PROPERTY_OPTIONS,
    );
  },
  TEST_TIMEOUT_MS,
);

test(
  'the balance equals the sum of the ledger after any syncs',
  async () => {
    await fc.assert(
      fc.asyncProperty(healthRepliesArbitrary, async replies => {
        const { balance, entries } = await readPointsAfterSyncs(replies);
        expect(balance).toBe(sumNumbers(entries.map(entry => entry.points)));
      }),
      PROPERTY_OPTIONS,
    );
  },
  TEST_TIMEOUT_MS,
);
