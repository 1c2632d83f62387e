import { GERMAN_REGION, US_REGION } from '../../../../../dev/testing/regions';
import {
  formatDistance,
  formatPace,
  formatTotals,
  formatWorkoutInterval,
  joinFigure,
} from '../workoutFormats';
import { createWorkout } from './workoutFactories';

it.each([
  ['running', 1122, 3180, '5:53 /km'],
  ['running', 3599, 10_000, '6:00 /km'],
  ['walking', 720, 1000, '12:00 /km'],
  ['cycling', 2700, 15_400, '20.5 km/h'],
  ['cycling', 2700, null, '—'],
  ['running', 20, 49, '—'],
  ['running', 0, 100, '—'],
  ['aerobic', 1800, 100, '—'],
] as const)(
  'formats the pace of %s for %d s and %s m as %s',
  (mode, seconds, distanceM, expectedText) => {
    expect(joinFigure(formatPace(mode, seconds, distanceM, US_REGION))).toBe(expectedText);
  },
);

it("formats a distance with the region's decimal separator", () => {
  expect(formatDistance(5123, GERMAN_REGION)).toEqual({ value: '5,12', unit: 'km' });
});

it('formats totals in whole minutes', () => {
  expect(formatTotals({ workoutCount: 1, activeSeconds: 4559 }, US_REGION)).toBe(
    '1 workout · 75 min',
  );
});

it.each([
  ['2027-01-20T23:59:00.000Z', 'Wednesday 20 January, 07:05–23:59'],
  ['2027-01-21T08:00:00.000Z', 'Wednesday 20 January, 07:05 to\nThursday 21 January, 08:00'],
])('formats the interval of a workout that ended at %s as %j', (endedAt, expectedText) => {
  const workout = createWorkout({ startedAt: '2027-01-20T07:05:00.000Z', endedAt });
  expect(formatWorkoutInterval(workout, '2027-01-21', GERMAN_REGION)).toBe(expectedText);
});
