import type { RecordCounts } from '../types';

export function hasRecords(recordCounts: RecordCounts): boolean {
  return Object.values(recordCounts).some(recordCount => recordCount > 0);
}
