import { toLocalDate } from '../../../utils/dates';
import type { Reading } from '../types';

/** Creates a reading of 36.6 °C at `localTime`, which is also its ID. */
export function createReading(localTime: string, overrides: Partial<Reading> = {}): Reading {
  const time = new Date(localTime);
  return {
    id: localTime,
    takenAt: time.toISOString(),
    date: toLocalDate(time),
    tempC: 36.6,
    feeling: null,
    note: '',
    ...overrides,
  };
}
