import type { WorkoutSession, WorkoutWithSplits } from '../../types';
import type { WorkoutInput } from '../workoutRecords';
import { createSession } from '../workoutSession';

/** A recorded 30-minute run of 5.12 km and 4,890 steps at 60 kg, on 20 January 2027. */
export function createWorkout(overrides?: Partial<WorkoutWithSplits>): WorkoutWithSplits {
  return {
    id: 'workout',
    mode: 'running',
    source: 'recorded',
    date: '2027-01-20',
    startedAt: '2027-01-20T07:05:00.000Z',
    endedAt: '2027-01-20T07:36:00.000Z',
    activeSeconds: 1800,
    steps: 4890,
    distanceM: 5123,
    routeDistanceM: 5003,
    kcal: 294,
    weightKg: 60,
    note: '',
    splitSeconds: [364, 351, 344, 361, 338],
    ...overrides,
  };
}

/** The input that leaves `createWorkout()` unchanged. */
export function createInput(overrides?: Partial<WorkoutInput>): WorkoutInput {
  const { mode, startedAt, activeSeconds, distanceM, note } = createWorkout();
  return { mode, startTime: new Date(startedAt), activeSeconds, distanceM, note, ...overrides };
}

/** A run that started at epoch time 0. */
export function createTestSession(overrides?: Partial<WorkoutSession>): WorkoutSession {
  return {
    ...createSession('session', { mode: 'running', weightKg: 60, strideCm: 70 }, 0),
    ...overrides,
  };
}
