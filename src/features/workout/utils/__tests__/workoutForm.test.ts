import { GERMAN_REGION, US_REGION } from '../../../../../dev/testing/regions';
import {
  createEmptyFormValues,
  createWorkoutFormSchema,
  toFormValues,
  type WorkoutFormValues,
} from '../workoutForm';
import { applyCorrection } from '../workoutRecords';
import { createWorkout } from './workoutFactories';

const CLOCK = { getCurrentTime: () => new Date('2027-01-21T09:41:00Z') };

function createDuration(minutes: string, hours = '', seconds = '') {
  return { duration: { hours, minutes, seconds } };
}

function parseForm(values: Partial<WorkoutFormValues>) {
  return createWorkoutFormSchema(CLOCK).safeParse({
    ...createEmptyFormValues('running'),
    ...createDuration('30'),
    ...values,
  });
}

it('sums the duration, with more than 59 minutes too', () => {
  expect(parseForm(createDuration('90', '1', '5')).data?.activeSeconds).toBe(9005);
});

it('ends a workout without a chosen start at the current time', () => {
  expect(parseForm(createDuration('30')).data?.startTime).toEqual(new Date('2027-01-21T09:11:00Z'));
});

it.each([
  ['5.12', 5120],
  ['1,005', 1005],
  ['', null],
])('parses the distance "%s" as %s m', (distanceKm, expectedDistanceM) => {
  expect(parseForm({ distanceKm }).data?.distanceM).toBe(expectedDistanceM);
});

it.each([
  ['Enter how long it took', createDuration('')],
  ['Enter a whole number', createDuration('1.5')],
  ['Enter a whole number', createDuration('-5')],
  ['Max 24 hours', createDuration('1', '24')],
  ['Max 24 hours', createDuration('9'.repeat(30))],
  ['That would end in the future', { startTime: new Date('2027-01-21T09:12:00Z') }],
  ['Enter up to 999 km', { distanceKm: '1000' }],
  ['Max 200 characters', { note: '🏃'.repeat(201) }],
])('reports "%s" (case %#)', (expectedMessage, values) => {
  expect(parseForm(values).error?.issues.map(issue => issue.message)).toEqual([expectedMessage]);
});

it('reports a missing time together with an invalid distance', () => {
  const { error } = parseForm({ ...createDuration(''), distanceKm: '1000' });
  expect(error?.issues.map(issue => issue.path)).toEqual([['duration', 'minutes'], ['distanceKm']]);
});

it.each([US_REGION, GERMAN_REGION])(
  'changes nothing when opened and saved in $countryCode',
  region => {
    const workout = createWorkout();
    const input = createWorkoutFormSchema(CLOCK, workout).parse(toFormValues(workout, region));
    expect(applyCorrection(workout, input)).toEqual(workout);
  },
);

it('accepts the unchanged time of a workout that ran for more than 24 hours', () => {
  const workout = createWorkout({ activeSeconds: 100_000 });
  const input = createWorkoutFormSchema(CLOCK, workout).parse(toFormValues(workout, US_REGION));
  expect(input.activeSeconds).toBe(100_000);
});
