import { useCurrentDate } from '../../../hooks/useCurrentDate';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { listAdvice } from '../service/adviceRepository';
import { listGoalProgress } from '../service/listGoalProgress';
import { findFirstDataDate, listReportSummaries } from '../service/reportRepository';
import { REPORT_PERIODS } from '../utils/reportPeriods';

const LATEST_REPORT_BOUNDS = { limit: 4, offset: 0 };

export function useHealthOverview() {
  const today = useCurrentDate();
  return useDatabaseQuery(['healthOverview', today], async database => ({
    goals: await listGoalProgress(database, today),
    adviceList: await listAdvice(database),
    latestReports: await listReportSummaries(database, REPORT_PERIODS, LATEST_REPORT_BOUNDS),
    hasReportData: (await findFirstDataDate(database)) !== null,
  }));
}
