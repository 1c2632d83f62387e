import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionTitle } from '../../../components/lists/SectionTitle';
import { Screen } from '../../../components/screen/Screen';
import { ScreenScrollView } from '../../../components/screen/ScreenScrollView';
import { TabHeader } from '../../../components/screen/TabHeader';
import { QueryContent } from '../../../components/states/QueryContent';
import { SPACING } from '../../../constants/spacing';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import { formatDate } from '../../../utils/dateFormats';
import { getWeekRange } from '../../../utils/dates';
import { HealthAccessNotice } from '../../steps/components/HealthAccessNotice';
import { AdviceList } from '../components/AdviceList';
import { GoalCard } from '../components/GoalCard';
import { GoalSheet } from '../components/GoalSheet';
import { LatestReports } from '../components/LatestReports';
import { useHealthOverview } from '../hooks/useHealthOverview';
import type { GoalProgress } from '../types';

export function HealthScreen() {
  const today = useCurrentDate();
  const overviewQuery = useHealthOverview();
  const [editedGoal, setEditedGoal] = useState<GoalProgress | null>(null);
  const overline = `Week of ${formatDate(getWeekRange(today).startDate, 'd MMMM')}`;

  return (
    <Screen header={<TabHeader title="Health" overline={overline} />}>
      <QueryContent query={overviewQuery} skeletonHeights={[64, 64, 64, 124, 240]}>
        {({ goals, adviceList, latestReports, hasReportData }) => (
          <ScreenScrollView>
            <View style={styles.goals}>
              {goals.map(progress => (
                <GoalCard
                  key={progress.goal.kind}
                  progress={progress}
                  onPress={() => setEditedGoal(progress)}
                />
              ))}
            </View>
            <HealthAccessNotice />
            <SectionTitle title="Advice" />
            <AdviceList adviceList={adviceList} />
            <LatestReports summaries={latestReports} hasReportData={hasReportData} />
          </ScreenScrollView>
        )}
      </QueryContent>
      {editedGoal && <GoalSheet progress={editedGoal} onClose={() => setEditedGoal(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ goals: { gap: SPACING.sm } });
