import fc from 'fast-check';
import { createTestServices } from '../../../../../dev/testing/createTestServices';
import type { WorkoutSession } from '../../types';
import { WORKOUT_MODES } from '../../utils/workoutModes';
import { getWorkoutRecorder } from '../workoutRecorder';
import { flushPromises, listSavedWorkouts, restartRecorder, shiftClock } from './recorderSetup';

const ACTION_NAMES = [
  'start',
  'wait',
  'pause',
  'resume',
  'finish',
  'save',
  'kill',
  'shiftClock',
  'toggleVisibility',
] as const;

const actionArbitrary = fc.record({
  name: fc.constantFrom(...ACTION_NAMES),
  mode: fc.constantFrom(...WORKOUT_MODES),
  waitSeconds: fc.integer({ min: 1, max: 45 }),
  shiftSeconds: fc.integer({ min: -100_000, max: 100_000 }),
});

type Action = typeof actionArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

interface Model {
  state: WorkoutSession['state'] | null;
  activeSeconds: number;
  savedSeconds: number[];
}

function updateModel(model: Model, { name, waitSeconds, shiftSeconds }: Action): void {
  const isRunning = model.state === 'running';
  if (name === 'start') model.state ??= 'running';
  if (model.state === null) return;

  if (name === 'wait' && isRunning) model.activeSeconds += waitSeconds;
  // A clock that is set forward cannot be told from a suspension.
  if (name === 'shiftClock' && isRunning) model.activeSeconds += Math.max(0, shiftSeconds);
  if ((name === 'pause' || name === 'kill') && isRunning) model.state = 'paused';
  if (name === 'resume') model.state = 'running';
  if (name === 'finish') model.state = 'finished';
  if (name === 'save') {
    model.savedSeconds.push(model.activeSeconds);
    model.state = null;
    model.activeSeconds = 0;
  }
}

async function checkActions(actions: Action[]): Promise<void> {
  const services = await createTestServices();
  const { appVisibility } = services;
  const model: Model = { state: null, activeSeconds: 0, savedSeconds: [] };
  let recorder = getWorkoutRecorder(services);

  const toggleVisibility = () => appVisibility.setForeground(!appVisibility.isForeground());
  const handlers: Record<Action['name'], (action: Action) => unknown> = {
    start: ({ mode }) => recorder.startWorkout({ mode, weightKg: 60, strideCm: 70 }),
    wait: ({ waitSeconds }) => jest.advanceTimersByTime(waitSeconds * 1000),
    pause: () => recorder.pauseWorkout(),
    resume: () => recorder.resumeWorkout(),
    finish: () => recorder.finishWorkout(),
    save: () => recorder.saveWorkout(),
    kill: async ({ shiftSeconds }) => {
      recorder = await restartRecorder(services, shiftSeconds);
    },
    shiftClock: ({ shiftSeconds }) => {
      shiftClock(shiftSeconds);
      toggleVisibility();
    },
    toggleVisibility,
  };

  for (const action of actions) {
    const maxLostSeconds = action.name === 'kill' && model.state === 'running' ? 9 : 0;
    await handlers[action.name](action);
    await flushPromises();
    updateModel(model, action);

    const { session } = recorder.getState();
    const activeSeconds = (session?.activeMs ?? 0) / 1000;
    expect(session?.state ?? null).toBe(model.state);
    expect(activeSeconds).toBeLessThanOrEqual(model.activeSeconds);
    expect(activeSeconds).toBeGreaterThanOrEqual(model.activeSeconds - maxLostSeconds);
    model.activeSeconds = activeSeconds;
  }

  const savedWorkouts = await listSavedWorkouts(services);
  expect(savedWorkouts.map(workout => workout.activeSeconds).sort()).toEqual(
    model.savedSeconds.sort(),
  );
}

it('never loses a workout or counts paused time over random commands, kills and clock changes', async () => {
  const actionsArbitrary = fc.array(actionArbitrary, { minLength: 20, maxLength: 50 });
  await fc.assert(fc.asyncProperty(actionsArbitrary, checkActions), { seed: 2027, numRuns: 100 });
}, 60_000);
