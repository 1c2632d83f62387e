import { createTestServices } from '../../../../../dev/testing/createTestServices';
import { setTimeZone } from '../../../../../dev/testing/setTimeZone';
import { createReading } from '../../__tests__/createReading';
import { recordReading, editReading, saveReading } from '../readingOperations';
import { listLatestReadings, listReadings } from '../readingRepository';

const INPUT = { tempC: 36.6, feeling: null, note: '', selectedTime: null };

describe('recordReading', () => {
  it.each([
    ['Pacific/Tongatapu', '2027-08-31T00:30', '2027-08-30T11:30:00.000Z'],
    ['America/Anchorage', '2027-08-31T23:30', '2027-09-01T07:30:00.000Z'],
  ])('stores the local date in %s at %s', async (timeZone, currentTime, expectedTakenAt) => {
    setTimeZone(timeZone);
    const services = await createTestServices({ currentTime });

    await recordReading(services, INPUT);

    expect(await listLatestReadings(services.database)).toMatchObject([
      {
        date: '2027-08-31',
        takenAt: expectedTakenAt,
      },
    ]);
  });

  it('stores the note as typed', async () => {
    const services = await createTestServices();

    await recordReading(services, { ...INPUT, note: `Fièvre 発熱 🤒 'x' "y" 100%` });

    expect(await listLatestReadings(services.database)).toMatchObject([
      {
        note: `Fièvre 発熱 🤒 'x' "y" 100%`,
      },
    ]);
  });
});

describe('editReading', () => {
  it('moves the stored reading to selectedTime', async () => {
    const services = await createTestServices();
    const reading = createReading('2027-01-21T08:00');
    await saveReading(services, reading);

    await editReading(services, reading, { ...INPUT, selectedTime: new Date('2027-01-19T22:15') });

    expect(await listReadings(services.database, { limit: 10, offset: 0 })).toEqual([
      { ...reading, date: '2027-01-19', takenAt: '2027-01-19T22:15:00.000Z' },
    ]);
  });

  it('keeps the date after the time zone has changed', async () => {
    const services = await createTestServices();
    const reading = createReading('2027-01-21T00:30');
    await saveReading(services, reading);
    setTimeZone('America/Los_Angeles');

    await editReading(services, reading, INPUT);

    expect(await listLatestReadings(services.database)).toMatchObject([{ date: '2027-01-21' }]);
  });
});
