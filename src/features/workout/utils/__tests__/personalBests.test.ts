import { listPersonalBests } from '../personalBests';
import { createWorkout } from './workoutFactories';

const MAXIMUMS = { activeSeconds: 2000, distanceM: 5000, speedMps: 3 };

it.each([
  ['running', 2000, 5000, []],
  ['running', 2100, 5001, ['Longest run yet']],
  ['walking', 2001, 3000, ['Longest time yet']],
  ['running', 300, 1000, ['Fastest run yet']],
  ['running', 200, 999, []],
  ['cycling', 1000, 6000, ['Longest ride yet', 'Fastest ride yet']],
  ['cycling', 2001, null, ['Longest time yet']],
  ['aerobic', 1000, 6000, []],
] as const)(
  'marks %s for %d s and %s m with %j',
  (mode, activeSeconds, distanceM, expectedLabels) => {
    const workout = createWorkout({ mode, activeSeconds, distanceM });
    expect(listPersonalBests(workout, MAXIMUMS)).toEqual(expectedLabels);
  },
);

it('marks nothing for the first workout of a mode', () => {
  const maximums = { activeSeconds: null, distanceM: null, speedMps: null };
  expect(listPersonalBests(createWorkout(), maximums)).toEqual([]);
});
