import type { Services } from '../../../services/Services';
import { toLocalDate } from '../../../utils/dates';
import type { Reading } from '../types';
import type { ReadingInput } from '../utils/readingForm';
import { deleteReadingById, upsertReading } from './readingRepository';

function toTimeColumns(time: Date): Pick<Reading, 'takenAt' | 'date'> {
  return { takenAt: time.toISOString(), date: toLocalDate(time) };
}

export function saveReading({ database }: Services, reading: Reading): Promise<void> {
  return database.runTransaction(transaction => upsertReading(transaction, reading));
}

/** Without a `selectedTime`, the reading is taken at the current time. */
export function recordReading(
  services: Services,
  { selectedTime, ...values }: ReadingInput,
): Promise<void> {
  const timeColumns = toTimeColumns(selectedTime ?? services.clock.getCurrentTime());
  return saveReading(services, { id: services.generateId(), ...timeColumns, ...values });
}

/** Without a `selectedTime`, `reading` keeps its time and date, even in another time zone. */
export function editReading(
  services: Services,
  reading: Reading,
  { selectedTime, ...values }: ReadingInput,
): Promise<void> {
  const timeColumns = selectedTime && toTimeColumns(selectedTime);
  return saveReading(services, { ...reading, ...timeColumns, ...values });
}

export function deleteReading({ database }: Services, { id }: Reading): Promise<void> {
  return database.runTransaction(transaction => deleteReadingById(transaction, id));
}
