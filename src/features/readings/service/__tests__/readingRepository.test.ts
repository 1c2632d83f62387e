import { createTestServices } from '../../../../../dev/testing/createTestServices';
import { insertRows } from '../../../../database/queries';
import { createReading } from '../../__tests__/createReading';
import type { Reading } from '../../types';
import {
  listLatestReadings,
  listReadings,
  listReadingsSince,
  listSickDates,
  readTemperatureRange,
} from '../readingRepository';

const RANGE = { startDate: '2027-01-11', endDate: '2027-01-17' };

async function createDatabaseWith(readings: Reading[]) {
  const { database } = await createTestServices();
  await insertRows(database, 'readings', readings);
  return database;
}

describe('listLatestReadings', () => {
  it('ignores an earlier reading that was saved later', async () => {
    const database = await createDatabaseWith([
      createReading('2027-01-21T08:00', { id: 'latest' }),
      createReading('2027-01-20T08:00', { id: 'backdated' }),
    ]);

    expect(await listLatestReadings(database)).toMatchObject([{ id: 'latest' }]);
  });

  it('returns the last saved of two readings with the same time', async () => {
    const database = await createDatabaseWith([
      createReading('2027-01-21T08:00', { id: 'first' }),
      createReading('2027-01-21T08:00', { id: 'second' }),
    ]);

    expect(await listLatestReadings(database)).toMatchObject([{ id: 'second' }]);
  });
});

describe('listReadings', () => {
  it('returns the requested page, newest first', async () => {
    const database = await createDatabaseWith(
      [11, 12, 13, 14].map(day => createReading(`2027-01-${day}T08:00`)),
    );

    const readings = await listReadings(database, { limit: 2, offset: 1 });

    expect(readings.map(reading => reading.date)).toEqual(['2027-01-13', '2027-01-12']);
  });
});

describe('listReadingsSince', () => {
  it('includes startTimestamp and nothing earlier', async () => {
    const database = await createDatabaseWith([
      createReading('2027-01-19T09:40'),
      createReading('2027-01-19T09:41'),
    ]);

    const readings = await listReadingsSince(database, '2027-01-19T09:41:00.000Z');

    expect(readings.map(reading => reading.id)).toEqual(['2027-01-19T09:41']);
  });
});

describe('listSickDates', () => {
  it('lists each date in the range with a feverish or "unwell" reading once', async () => {
    const database = await createDatabaseWith([
      createReading('2027-01-10T08:00', { tempC: 39 }),
      createReading('2027-01-11T08:00', { tempC: 37.3 }),
      createReading('2027-01-12T08:00', { tempC: 37.2, feeling: 'tired' }),
      createReading('2027-01-17T08:00', { tempC: null, feeling: 'unwell' }),
      createReading('2027-01-17T20:00', { feeling: 'unwell' }),
    ]);

    expect(await listSickDates(database, RANGE)).toEqual(['2027-01-11', '2027-01-17']);
  });
});

describe('readTemperatureRange', () => {
  it('returns the lowest and highest temperature in the range', async () => {
    const database = await createDatabaseWith([
      createReading('2027-01-11T08:00', { tempC: 37.8 }),
      createReading('2027-01-17T08:00', { tempC: 36.4 }),
      createReading('2027-01-18T08:00', { tempC: 39 }),
    ]);

    expect(await readTemperatureRange(database, RANGE)).toEqual({ tempMin: 36.4, tempMax: 37.8 });
  });

  it('returns null bounds for a range with only feelings', async () => {
    const database = await createDatabaseWith([
      createReading('2027-01-11T08:00', { tempC: null, feeling: 'ok' }),
    ]);

    expect(await readTemperatureRange(database, RANGE)).toEqual({ tempMin: null, tempMax: null });
  });
});

describe('the readings table', () => {
  it.each([
    { takenAt: 'yesterday' },
    { date: '21/01/2027' },
    { tempC: 43.1 },
    { tempC: null, feeling: null },
  ])('rejects %j', async overrides => {
    await expect(
      createDatabaseWith([createReading('2027-01-21T08:00', overrides)]),
    ).rejects.toThrow('CHECK constraint failed');
  });
});
