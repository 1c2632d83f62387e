import { createTestServices } from '../../../../../dev/testing/createTestServices';
import {
  createSampleBackup,
  createServicesWithData,
  restoreFile,
  SAMPLE_DATA,
} from '../../__tests__/backupTestData';
import {
  ensureReminderInterval,
  isReminderDue,
  recordBackup,
  restartReminderInterval,
} from '../backupHistory';

const FIRST_USE = { currentTime: '2027-01-01T09:00:00' };

it.each([
  ['2027-01-30', false],
  ['2027-01-31', true],
])('after a first use on 2027-01-01, isReminderDue on %s is %s', async (today, expected) => {
  const services = await createServicesWithData(SAMPLE_DATA, FIRST_USE);
  await ensureReminderInterval(services);

  jest.setSystemTime(new Date(`${today}T09:00:00`));
  await ensureReminderInterval(services);

  expect(await isReminderDue(services.database, today)).toBe(expected);
});

it('is never due without records', async () => {
  const services = await createTestServices(FIRST_USE);
  await ensureReminderInterval(services);

  expect(await isReminderDue(services.database, '2027-06-01')).toBe(false);
});

it.each([
  ['backup', recordBackup],
  ['dismissal', restartReminderInterval],
])('is next due 30 days after a %s', async (_title, operation) => {
  const services = await createServicesWithData(SAMPLE_DATA, FIRST_USE);
  await ensureReminderInterval(services);

  jest.setSystemTime(new Date('2027-03-01T09:00:00'));
  await operation(services);

  expect(await isReminderDue(services.database, '2027-03-30')).toBe(false);
  expect(await isReminderDue(services.database, '2027-03-31')).toBe(true);
});

it('is next due 30 days after a restored backup of 2027-01-18', async () => {
  const services = await createTestServices(FIRST_USE);
  await ensureReminderInterval(services);

  jest.setSystemTime(new Date('2027-02-01T09:00:00'));
  await restoreFile(services, createSampleBackup());

  expect(await isReminderDue(services.database, '2027-02-16')).toBe(false);
  expect(await isReminderDue(services.database, '2027-02-17')).toBe(true);
});

it('is due 30 days after a clock that was years ahead is corrected', async () => {
  const services = await createServicesWithData(SAMPLE_DATA, {
    currentTime: '2037-01-01T09:00:00',
  });
  await ensureReminderInterval(services);

  jest.setSystemTime(new Date('2027-01-01T09:00:00'));
  await ensureReminderInterval(services);

  expect(await isReminderDue(services.database, '2027-01-31')).toBe(true);
});
