import type { FakeServices } from '../../../../dev/fakes/createFakeServices';
import { insertRows } from '../../../database/queries';
import type { LocalDate } from '../../../types/calendar';
import { toLocalDate } from '../../../utils/dates';
import { applyStepGoal, applyStepTotals, recalculateDailyTotals } from '../service/dailyTotals';

export const TODAY = '2027-01-21';
export const YESTERDAY = '2027-01-20';

export function storeSteps(
  services: FakeServices,
  stepsByDate: Record<LocalDate, number>,
): Promise<boolean> {
  const totals = Object.entries(stepsByDate).map(([date, steps]) => ({ date, steps }));
  return services.database.runTransaction(transaction =>
    applyStepTotals(transaction, services, totals),
  );
}

export function storeStepGoal(
  services: FakeServices,
  target: number,
  effectiveFrom: LocalDate,
): Promise<void> {
  return services.database.runTransaction(transaction =>
    applyStepGoal(transaction, services, { target, effectiveFrom }),
  );
}

interface WorkoutValues {
  date?: LocalDate;
  activeSeconds?: number;
  steps?: number;
}

export function storeWorkout(
  services: FakeServices,
  { date = TODAY, activeSeconds = 1_800, steps }: WorkoutValues,
): Promise<void> {
  const workoutId = services.generateId();
  const startedAt = `${date}T07:00:00.000Z`;
  return services.database.runTransaction(async transaction => {
    await insertRows(transaction, 'workouts', [
      {
        id: workoutId,
        mode: 'running',
        date,
        startedAt,
        endedAt: startedAt,
        activeSeconds,
        steps: steps ?? null,
        kcal: 0,
        weightKg: 70,
        note: '',
      },
    ]);
    if (steps) await insertRows(transaction, 'workoutSteps', [{ workoutId, date, steps }]);
    await recalculateDailyTotals(transaction, services, date);
  });
}

export function storeReading(
  { database, generateId }: FakeServices,
  localTime: string,
  { tempC }: { tempC: number },
): Promise<void> {
  const time = new Date(localTime);
  return insertRows(database, 'readings', [
    { id: generateId(), takenAt: time.toISOString(), date: toLocalDate(time), tempC, note: '' },
  ]);
}

/** Holds back the health store's next reply until the returned function is called. */
export function delayNextHealthReply({ healthStore }: FakeServices): () => void {
  let releaseReply = () => {};
  const reply = new Promise<void>(resolve => {
    releaseReply = resolve;
  });
  jest.spyOn(healthStore, 'waitBeforeReply').mockReturnValueOnce(reply);
  return releaseReply;
}
