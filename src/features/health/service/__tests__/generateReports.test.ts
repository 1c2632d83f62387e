import { createTestServices } from '../../../../../dev/testing/createTestServices';
import { setTimeZone } from '../../../../../dev/testing/setTimeZone';
import type { Services } from '../../../../services/Services';
import { storeReading, storeSteps, storeWorkout } from '../../../steps/__tests__/stepFixtures';
import type { ReportPeriod } from '../../types';
import { generateReports } from '../generateReports';
import { listReportSummaries } from '../reportRepository';

async function generateAndListStarts(services: Services, ...periods: ReportPeriod[]) {
  await generateReports(services.database, services);
  const summaries = await listReportSummaries(services.database, periods, {
    limit: 999,
    offset: 0,
  });
  return summaries.map(summary => summary.periodStart);
}

// In January these are UTC-8, UTC+5:45 and UTC+13.
describe.each(['America/Los_Angeles', 'Asia/Kathmandu', 'Pacific/Auckland'])('in %s', timeZone => {
  beforeEach(() => setTimeZone(timeZone));

  test.each([
    ['2026-12-31T23:59:59', []],
    ['2027-01-01T00:00:00', ['2026-12-01']],
    ['2027-01-03T23:59:59', ['2026-12-01']],
    ['2027-01-04T00:00:00', ['2026-12-28', '2026-12-01']],
  ])('at %s, steps of 30 December have the reports %j', async (currentTime, expectedStarts) => {
    const services = await createTestServices({ currentTime });
    await storeSteps(services, { '2026-12-30': 5_000 });

    expect(await generateAndListStarts(services, 'week', 'month')).toEqual(expectedStarts);
  });

  test('three months away create every missing week and month', async () => {
    const services = await createTestServices({ currentTime: '2027-01-21T09:41:00' });
    await storeSteps(services, { '2027-01-12': 5_000 });
    await generateReports(services.database, services);

    jest.setSystemTime(new Date('2027-04-21T09:41:00'));

    expect(await generateAndListStarts(services, 'week')).toHaveLength(14);
    expect(await generateAndListStarts(services, 'month')).toEqual([
      '2027-03-01',
      '2027-02-01',
      '2027-01-01',
    ]);
  });
});

test('no data creates no report', async () => {
  const services = await createTestServices();

  expect(await generateAndListStarts(services, 'week', 'month')).toEqual([]);
});

test('a workout before the first data creates the earlier reports', async () => {
  const services = await createTestServices();
  await storeSteps(services, { '2026-12-30': 5_000 });
  await generateReports(services.database, services);

  await storeWorkout(services, { date: '2026-11-30' });

  expect(await generateAndListStarts(services, 'month')).toEqual(['2026-12-01', '2026-11-01']);
});

test('deleting the first data deletes the reports before the next data', async () => {
  const services = await createTestServices();
  await storeReading(services, '2026-10-05T08:00:00', { tempC: 36.6 });
  await storeSteps(services, { '2026-12-30': 5_000 });
  expect(await generateAndListStarts(services, 'month')).toHaveLength(3);

  await services.database.executeStatement('DELETE FROM readings');

  expect(await generateAndListStarts(services, 'month')).toEqual(['2026-12-01']);
});

test('a gap in restored reports is filled', async () => {
  const services = await createTestServices();
  await storeSteps(services, { '2026-12-30': 5_000 });
  await generateReports(services.database, services);

  await services.database.executeStatement("DELETE FROM reports WHERE periodStart = '2027-01-04'");

  expect(await generateAndListStarts(services, 'week')).toContain('2027-01-04');
});

test('setting the clock back deletes the reports of unfinished periods', async () => {
  const services = await createTestServices({ currentTime: '2027-03-01T09:41:00' });
  await storeSteps(services, { '2027-01-12': 5_000 });
  await generateReports(services.database, services);

  jest.setSystemTime(new Date('2027-01-21T09:41:00'));

  expect(await generateAndListStarts(services, 'week', 'month')).toEqual(['2027-01-11']);
});

test('a record of 1927 creates no report before 2000', async () => {
  const services = await createTestServices();
  await storeWorkout(services, { date: '1927-01-12' });

  expect((await generateAndListStarts(services, 'month')).at(-1)).toBe('2000-01-01');
});
