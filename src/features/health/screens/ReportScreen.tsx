import { Screen } from '../../../components/screen/Screen';
import { ScreenScrollView } from '../../../components/screen/ScreenScrollView';
import { StackHeader } from '../../../components/screen/StackHeader';
import { QueryContent } from '../../../components/states/QueryContent';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import type { StackScreenProps } from '../../../types/routes';
import { EmptyReportState } from '../components/EmptyReportState';
import { GoalHitRateCard } from '../components/GoalHitRateCard';
import { ReportMetricGrid } from '../components/ReportMetricGrid';
import { ReportStepsCard } from '../components/ReportStepsCard';
import { useReport } from '../hooks/useReport';
import { formatReportTitle } from '../utils/reportFormats';

export function ReportScreen({ navigation, route }: StackScreenProps<'Report'>) {
  const { period, periodStart } = route.params;
  const today = useCurrentDate();
  const reportQuery = useReport(period, periodStart);

  return (
    <Screen header={<StackHeader title={formatReportTitle(route.params, today)} />}>
      <QueryContent query={reportQuery} skeletonHeights={[280, 100, 96, 96]}>
        {report =>
          report ? (
            <ScreenScrollView>
              <ReportStepsCard report={report} />
              {report.stepMetrics && (
                <GoalHitRateCard metrics={report.stepMetrics} period={period} />
              )}
              <ReportMetricGrid report={report} />
            </ScreenScrollView>
          ) : (
            <EmptyReportState
              title="Not enough data"
              message={`No steps, workouts or readings were recorded that ${period}.`}
              action={{ label: 'See other reports', onPress: () => navigation.popTo('Reports') }}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
