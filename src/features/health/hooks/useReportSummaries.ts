import { usePagedDatabaseQuery } from '../../../hooks/usePagedDatabaseQuery';
import { listReportSummaries } from '../service/reportRepository';
import type { ReportPeriod } from '../types';

export function useReportSummaries(periods: readonly ReportPeriod[]) {
  return usePagedDatabaseQuery(['reportSummaries', periods], (database, bounds) =>
    listReportSummaries(database, periods, bounds),
  );
}
