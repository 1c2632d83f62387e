import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import type { LocalDate } from '../../../types/calendar';
import { readReport } from '../service/readReport';
import type { ReportPeriod } from '../types';

export function useReport(period: ReportPeriod, periodStart: LocalDate) {
  return useDatabaseQuery(['report', period, periodStart], database =>
    readReport(database, period, periodStart),
  );
}
