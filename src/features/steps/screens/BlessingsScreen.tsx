import { useState } from 'react';
import { Screen } from '../../../components/screen/Screen';
import { ScreenScrollView } from '../../../components/screen/ScreenScrollView';
import { StackHeader } from '../../../components/screen/StackHeader';
import { QueryContent } from '../../../components/states/QueryContent';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import { BalanceCard } from '../components/BalanceCard';
import { BlessingsCalendar } from '../components/BlessingsCalendar';
import { DayAwardsSection } from '../components/DayAwardsSection';
import { LevelsSection } from '../components/LevelsSection';
import { PointRulesSection } from '../components/PointRulesSection';
import { useBlessingsMonth } from '../hooks/useBlessingsMonth';

export function BlessingsScreen() {
  const today = useCurrentDate();
  const [selectedDate, setSelectedDate] = useState(today);
  const monthQuery = useBlessingsMonth(selectedDate);

  return (
    <Screen header={<StackHeader title="Blessings" />}>
      <QueryContent query={monthQuery} skeletonHeights={[150, 304, 170]}>
        {({ balance, firstDate, days, selectedDay, workouts, isSickDay }) => (
          <ScreenScrollView>
            <BalanceCard balance={balance} />
            <BlessingsCalendar
              days={days}
              selectedDate={selectedDay.date}
              minDate={firstDate ?? today}
              onSelect={setSelectedDate}
            />
            <DayAwardsSection day={selectedDay} workouts={workouts} isSickDay={isSickDay} />
            <PointRulesSection />
            <LevelsSection balance={balance} />
          </ScreenScrollView>
        )}
      </QueryContent>
    </Screen>
  );
}
