import type { LocalDate, Timestamp } from '../../types/calendar';

export type Feeling = 'great' | 'ok' | 'tired' | 'unwell';

/** At least one of `tempC` and `feeling` is not `null`. */
export interface Reading {
  id: string;
  takenAt: Timestamp;
  /** The local date of `takenAt` in the time zone where the reading was saved. */
  date: LocalDate;
  tempC: number | null;
  feeling: Feeling | null;
  note: string;
}

/** Both values are `null` for a period without a temperature. */
export interface TemperatureRange {
  tempMin: number | null;
  tempMax: number | null;
}
