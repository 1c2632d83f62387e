import { parseISO } from 'date-fns/parseISO';
import { insertRows } from '../../src/database/queries';
import type { Feeling, Reading } from '../../src/features/readings/types';
import { getCurrentDate, getCurrentTimestamp, shiftDate } from '../../src/utils/dates';
import type { FakeServices } from '../fakes/createFakeServices';
import { createRandomSource, type RandomSource } from './createRandomSource';
import type { SampleProfile } from './sampleProfiles';

type SampleReading = Pick<Reading, 'tempC' | 'feeling' | 'note'> & { timeOfDay: string };

const ILLNESS_INTERVAL_DAYS = 91;
const HEALTHY_FEELINGS: (Feeling | null)[] = ['great', 'great', 'ok', 'ok', 'tired', null];

/** A short cold, keyed by the age of the date in days, modulo `ILLNESS_INTERVAL_DAYS`. */
const ILLNESS_READINGS: Record<number, SampleReading[]> = {
  5: [{ timeOfDay: '21:15', tempC: 37.1, feeling: 'tired', note: 'Scratchy throat' }],
  4: [
    { timeOfDay: '08:05', tempC: 37.8, feeling: 'unwell', note: 'Headache, staying in' },
    { timeOfDay: '19:30', tempC: 38.2, feeling: 'unwell', note: '' },
  ],
  3: [
    { timeOfDay: '07:50', tempC: 37, feeling: 'tired', note: '' },
    { timeOfDay: '20:10', tempC: null, feeling: 'ok', note: 'Much better after a long sleep' },
  ],
};

const TODAY_READING: SampleReading = {
  timeOfDay: '07:40',
  tempC: 36.6,
  feeling: 'great',
  note: '',
};

const LONGEST_NOTE =
  'Shivering, aching all over and far too warm. '.repeat(4) + 'Then slept till two.';
const EXTREME_READINGS: SampleReading[] = [
  { timeOfDay: '00:00', tempC: 34, feeling: 'great', note: '' },
  { timeOfDay: '08:48', tempC: 43, feeling: 'unwell', note: LONGEST_NOTE },
];

function createDayReadings(ageDays: number, random: RandomSource): SampleReading[] {
  if (ageDays === 0) return [TODAY_READING];
  return (
    ILLNESS_READINGS[ageDays % ILLNESS_INTERVAL_DAYS] ?? [
      {
        timeOfDay: `07:${random.getInteger(10, 55)}`,
        tempC: random.getInteger(363, 368) / 10,
        feeling: random.pickElement(HEALTHY_FEELINGS),
        note: '',
      },
    ]
  );
}

export async function seedReadings(services: FakeServices, profile: SampleProfile): Promise<void> {
  const { clock, database, generateId } = services;
  const random = createRandomSource(373);
  const today = getCurrentDate(clock);
  const currentTimestamp = getCurrentTimestamp(clock);
  const readings: Reading[] = [];

  for (let ageDays = 0; ageDays < profile.dayCount; ageDays += 1) {
    const date = shiftDate(today, -ageDays);
    const samples = profile.usesExtremeValues
      ? EXTREME_READINGS
      : createDayReadings(ageDays, random);
    for (const { timeOfDay, ...values } of samples) {
      const takenAt = parseISO(`${date}T${timeOfDay}`).toISOString();
      if (takenAt <= currentTimestamp)
        readings.push({ id: generateId(), takenAt, date, ...values });
    }
  }
  await database.runTransaction(transaction => insertRows(transaction, 'readings', readings));
}
