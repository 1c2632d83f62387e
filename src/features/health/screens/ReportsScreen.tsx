import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../../../components/forms/SegmentedControl';
import { GroupedScreenList } from '../../../components/screen/GroupedScreenList';
import { Screen } from '../../../components/screen/Screen';
import { StackHeader } from '../../../components/screen/StackHeader';
import { QueryContent } from '../../../components/states/QueryContent';
import { SPACING } from '../../../constants/spacing';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import type { StackScreenProps } from '../../../types/routes';
import { EmptyReportState } from '../components/EmptyReportState';
import { ReportRow } from '../components/ReportRow';
import { useReportSummaries } from '../hooks/useReportSummaries';
import type { ReportPeriod } from '../types';
import { formatFirstReportMessage } from '../utils/reportFormats';
import { REPORT_PERIODS } from '../utils/reportPeriods';

const FILTER_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'week', label: 'Weekly' },
  { value: 'month', label: 'Monthly' },
] as const;

export function ReportsScreen({ navigation }: StackScreenProps<'Reports'>) {
  const today = useCurrentDate();
  const [filter, setFilter] = useState<ReportPeriod | 'all'>('all');
  const periods = filter === 'all' ? REPORT_PERIODS : [filter];
  const { query, loadNextPage } = useReportSummaries(periods);

  return (
    <Screen header={<StackHeader title="Reports" />}>
      <View style={styles.filter}>
        <SegmentedControl
          label="Report period"
          options={FILTER_OPTIONS}
          value={filter}
          onChange={setFilter}
        />
      </View>
      <QueryContent query={query} skeletonHeights={[56, 56, 56, 56, 56, 56]}>
        {summaries =>
          summaries.length > 0 ? (
            <GroupedScreenList
              key={filter}
              data={summaries}
              keyExtractor={summary => summary.id}
              onEndReached={loadNextPage}
              renderRow={item => <ReportRow summary={item} />}
            />
          ) : (
            <EmptyReportState
              title={filter === 'all' ? 'No reports yet' : `No ${filter}ly reports yet`}
              message={formatFirstReportMessage(periods, today)}
              action={
                filter === 'all'
                  ? { label: 'Back to Health', onPress: navigation.goBack }
                  : { label: 'Show all reports', onPress: () => setFilter('all') }
              }
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
