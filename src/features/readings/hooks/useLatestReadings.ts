import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { listLatestReadings } from '../service/readingRepository';

export function useLatestReadings() {
  return useDatabaseQuery(['latestReadings'], listLatestReadings);
}
