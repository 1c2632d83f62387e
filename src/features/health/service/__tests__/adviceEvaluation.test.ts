import { createTestServices } from '../../../../../dev/testing/createTestServices';
import { getWorkoutRecorder } from '../../../workout/service/workoutRecorder';
import { storeReading, storeSteps, storeWorkout } from '../../../steps/__tests__/stepFixtures';
import { listAdvice } from '../adviceRepository';
import { updateHealthData } from '../derivedData';

test.each([
  ['2027-01-19T09:41:00', 'rest'],
  ['2027-01-19T09:40:59', 'no_workout'],
])('on 21 January at 09:41, a fever of %s leads to %s', async (takenAt, ruleId) => {
  const services = await createTestServices({ currentTime: '2027-01-21T09:41:00' });
  await storeReading(services, takenAt, { tempC: 37.8 });

  await updateHealthData(services);

  expect(await listAdvice(services.database)).toMatchObject([{ ruleId }]);
});

test('near_goal quotes the streak that today would complete', async () => {
  const services = await createTestServices();
  await storeSteps(services, { '2027-01-19': 10_000, '2027-01-20': 10_000, '2027-01-21': 8_432 });

  await updateHealthData(services);

  const [advice] = await listAdvice(services.database);
  expect(advice?.text).toBe(
    "You're 1,568 steps from today's goal. That would make 3 days in a row.",
  );
});

test('rest says how to keep a streak', async () => {
  const services = await createTestServices();
  await storeSteps(services, { '2027-01-20': 10_000 });
  await storeReading(services, '2027-01-21T08:00:00', { tempC: 38.4 });

  await updateHealthData(services);

  const [advice] = await listAdvice(services.database);
  expect(advice?.text).toContain('Log each sick day to keep your streak.');
});

test('advice that no longer holds is deleted', async () => {
  const services = await createTestServices();
  await updateHealthData(services);
  await storeWorkout(services, { date: '2027-01-21' });

  await updateHealthData(services);

  expect(await listAdvice(services.database)).toEqual([]);
});

test('an old unsaved workout does not hide a later saved one', async () => {
  const services = await createTestServices({ currentTime: '2027-01-10T09:41:00' });
  const recorder = getWorkoutRecorder(services);
  recorder.startWorkout({ mode: 'walking', weightKg: 70, strideCm: 70 });
  recorder.finishWorkout();
  jest.setSystemTime(new Date('2027-01-21T09:41:00'));
  await storeWorkout(services, { date: '2027-01-20' });

  await updateHealthData(services);

  expect(await listAdvice(services.database)).toEqual([]);
});

test('steps that change no advice and no report cause no write', async () => {
  const services = await createTestServices();
  await storeSteps(services, { '2026-12-01': 9_000, '2027-01-21': 100 });
  await updateHealthData(services);
  await storeSteps(services, { '2027-01-21': 200 });
  const onCommit = jest.spyOn(services.database, 'onCommit');

  expect(await updateHealthData(services)).toBe(false);
  expect(onCommit).not.toHaveBeenCalled();
});
