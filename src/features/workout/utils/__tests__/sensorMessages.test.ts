import {
  explainMissingSteps,
  getGpsState,
  getLocationMessage,
  getMotionMessage,
} from '../sensorMessages';
import { createTestSession, createWorkout } from './workoutFactories';

it.each([
  [15_000, 'searching'],
  [15_001, 'lost'],
])('reports GPS after %d ms without a fix as %s', (updatedAtMs, expectedState) => {
  const session = createTestSession({ updatedAtMs });
  expect(getGpsState(session, { location: 'granted', motion: 'granted' })).toBe(expectedState);
});

it('reports no lost signal during a pause', () => {
  const session = createTestSession({ state: 'paused', updatedAtMs: 60_000 });
  expect(getGpsState(session, { location: 'granted', motion: 'granted' })).toBeNull();
});

it.each([
  ['granted', 'granted', 'No GPS signal right now, so distance comes from your steps.', false],
  ['approximate', 'granted', 'Precise location is off, so distance comes from your steps.', true],
  ['denied', 'denied', "Location access is off, so distance isn't measured.", true],
  ['undetermined', 'denied', "Location access is off, so distance isn't measured.", false],
  [
    'unavailable',
    null,
    "This phone's location is switched off, so distance isn't measured.",
    false,
  ],
] as const)('explains location %s with motion %s', (location, motion, text, linksToSettings) => {
  const session = createTestSession({ updatedAtMs: 60_000 });
  expect(getLocationMessage(session, { location, motion })).toEqual({ text, linksToSettings });
});

it.each([
  ['denied', "Motion access is off, so steps aren't counted.", true],
  ['undetermined', "Motion access is off, so steps aren't counted.", false],
  ['unavailable', "This phone has no step counter, so steps aren't counted.", false],
] as const)('explains motion %s', (motion, text, linksToSettings) => {
  const sensorStatus = { location: null, motion };
  expect(getMotionMessage(createTestSession(), sensorStatus)).toEqual({ text, linksToSettings });
});

it.each([
  [{ steps: 0 }, null],
  [{ steps: null, source: 'manual' }, 'Added by hand, so no steps were counted.'],
  [{ steps: null, mode: 'cycling' }, "Steps aren't counted while cycling."],
] as const)('explains the steps of a workout with %j as %j', (overrides, expectedText) => {
  expect(explainMissingSteps(createWorkout(overrides))).toBe(expectedText);
});
