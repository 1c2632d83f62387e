import { useState } from 'react';
import { SegmentedControl } from '../../../components/forms/SegmentedControl';
import { Screen } from '../../../components/screen/Screen';
import { ScreenScrollView } from '../../../components/screen/ScreenScrollView';
import { StackHeader } from '../../../components/screen/StackHeader';
import { QueryContent } from '../../../components/states/QueryContent';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import type { StackScreenProps } from '../../../types/routes';
import { getMonthRange } from '../../../utils/dates';
import { DailyBreakdown, MonthlyBreakdown } from '../components/HistoryBreakdown';
import { HistoryChartCard } from '../components/HistoryChartCard';
import { HistoryMetrics } from '../components/HistoryMetrics';
import { NoStepHistory } from '../components/NoStepHistory';
import { useStepHistory } from '../hooks/useStepHistory';
import { getHistoryPeriod, type HistoryPeriod } from '../utils/historyPeriods';

const UNIT_OPTIONS = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
] as const;

export function StepHistoryScreen({ navigation, route }: StackScreenProps<'StepHistory'>) {
  const today = useCurrentDate();
  const [selectedPeriod, setSelectedPeriod] = useState<HistoryPeriod>(() =>
    route.params
      ? { unit: 'month', ...getMonthRange(route.params.month) }
      : getHistoryPeriod('week', today),
  );
  const historyQuery = useStepHistory(selectedPeriod);

  return (
    <Screen header={<StackHeader title="Step history" />}>
      <ScreenScrollView>
        <QueryContent query={historyQuery} skeletonHeights={[44, 314, 204]} isInline>
          {({ period, days, longestStreakDayCount, firstDate }) =>
            firstDate === null ? (
              <NoStepHistory />
            ) : (
              <>
                <SegmentedControl
                  label="Period"
                  options={UNIT_OPTIONS}
                  value={selectedPeriod.unit}
                  onChange={unit => setSelectedPeriod(getHistoryPeriod(unit, today))}
                />
                <HistoryChartCard
                  period={period}
                  days={days}
                  minDate={firstDate}
                  onChangePeriod={setSelectedPeriod}
                />
                <HistoryMetrics
                  unit={period.unit}
                  days={days}
                  longestStreakDayCount={longestStreakDayCount}
                />
                {period.unit === 'year' ? (
                  <MonthlyBreakdown
                    days={days}
                    onSelectMonth={month => navigation.push('StepHistory', { month })}
                  />
                ) : (
                  <DailyBreakdown days={days} />
                )}
              </>
            )
          }
        </QueryContent>
      </ScreenScrollView>
    </Screen>
  );
}
