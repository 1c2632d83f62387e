import { usePagedDatabaseQuery } from '../../../hooks/usePagedDatabaseQuery';
import { listReadings } from '../service/readingRepository';

export function useReadings() {
  return usePagedDatabaseQuery(['readings'], listReadings);
}
