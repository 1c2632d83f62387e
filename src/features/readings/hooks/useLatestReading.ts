import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { findLatestReading } from '../service/readingRepository';

export function useLatestReading() {
  return useDatabaseQuery(['latestReading'], findLatestReading);
}
