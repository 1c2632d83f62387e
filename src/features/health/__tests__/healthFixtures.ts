import { insertRows } from '../../../database/queries';
import type { Services } from '../../../services/Services';
import type { LocalDate } from '../../../types/calendar';
import type { Reading } from '../../readings/types';
import { applyStepTotals, recalculateDailyTotals } from '../../steps/service/dailyTotals';

export async function storeSteps(services: Services, stepsByDate: Record<LocalDate, number>) {
  const totals = Object.entries(stepsByDate).map(([date, steps]) => ({ date, steps }));
  await applyStepTotals(services.database, services, totals);
}

export async function storeWorkout(services: Services, date: LocalDate, activeMinutes = 30) {
  const startTime = new Date(`${date}T07:00:00`);
  await insertRows(services.database, 'workouts', [
    {
      id: services.generateId(),
      mode: 'aerobic',
      date,
      startedAt: startTime.toISOString(),
      endedAt: new Date(startTime.getTime() + activeMinutes * 60_000).toISOString(),
      activeSeconds: activeMinutes * 60,
      kcal: 200,
      weightKg: 70,
      note: '',
    },
  ]);
  await recalculateDailyTotals(services.database, services, date);
}

export function storeReading(
  { database, generateId }: Services,
  localTime: string,
  { tempC = null, feeling = null }: Partial<Reading>,
) {
  const takenAt = new Date(localTime).toISOString();
  return insertRows(database, 'readings', [
    { id: generateId(), takenAt, date: localTime.slice(0, 10), tempC, feeling, note: '' },
  ]);
}
