import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { RefreshControl } from 'react-native';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/screen/Screen';
import { ScreenScrollView } from '../../../components/screen/ScreenScrollView';
import { TabHeader } from '../../../components/screen/TabHeader';
import { QueryContent } from '../../../components/states/QueryContent';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import { useResponsiveLayout } from '../../../hooks/useResponsiveLayout';
import { useTheme } from '../../../hooks/useTheme';
import { formatDate, formatDateWithWeekday } from '../../../utils/dateFormats';
import { ReadingsOverviewCard } from '../../readings/components/ReadingsOverviewCard';
import { BalanceButton } from '../components/BalanceButton';
import { HealthAccessNotice } from '../components/HealthAccessNotice';
import { MotionAccessNotice } from '../components/MotionAccessNotice';
import { RecentDaysCard } from '../components/RecentDaysCard';
import { TodayCard } from '../components/TodayCard';
import { useHealthAccess } from '../hooks/useHealthAccess';
import { useStepRefresh } from '../hooks/useStepRefresh';
import { useStepsOverview } from '../hooks/useStepsOverview';
import { hasHealthAccess } from '../utils/hasHealthAccess';
import { HEALTH_STORE_NAME } from '../utils/healthStoreName';

export function StepsScreen() {
  const today = useCurrentDate();
  const { colors } = useTheme();
  const { isLargeText, isNarrow } = useResponsiveLayout();
  const overviewQuery = useStepsOverview();
  const { isStale, isRefreshing, refreshSteps } = useStepRefresh();
  const isConnected = hasHealthAccess(useHealthAccess().status);

  return (
    <Screen
      header={
        <TabHeader
          title="Steps"
          overline={
            isNarrow || isLargeText
              ? formatDate(today, 'EEE d MMM')
              : formatDateWithWeekday(today, today)
          }
          actions={overviewQuery.data && <BalanceButton balance={overviewQuery.data.balance} />}
        />
      }
    >
      <ScreenScrollView
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refreshSteps}
            tintColor={colors.secondaryText}
            colors={[colors.action]}
            progressBackgroundColor={colors.raisedFill}
          />
        }
      >
        <QueryContent query={overviewQuery} skeletonHeights={[286, 172, 120]} isInline>
          {({ currentDay, recentDays, streakDayCount }) => (
            <>
              <HealthAccessNotice />
              <TodayCard day={currentDay} streakDayCount={streakDayCount} />
              {isConnected && isStale && (
                <Notice
                  tone="neutral"
                  icon={RefreshCw}
                  title="Showing your saved steps"
                  message={`${HEALTH_STORE_NAME} hasn't answered. Pull down to try again.`}
                />
              )}
              {isConnected && <MotionAccessNotice />}
              <RecentDaysCard days={recentDays} />
              <ReadingsOverviewCard />
            </>
          )}
        </QueryContent>
      </ScreenScrollView>
    </Screen>
  );
}
