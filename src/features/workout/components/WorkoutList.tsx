import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListGroupItem } from '../../../components/lists/ListGroupItem';
import { SectionTitle } from '../../../components/lists/SectionTitle';
import { ScreenList } from '../../../components/screen/ScreenList';
import { SPACING } from '../../../constants/spacing';
import { useServices } from '../../../hooks/useServices';
import type { LocalMonth } from '../../../types/calendar';
import { formatMonth } from '../../../utils/dateFormats';
import { toLocalMonth } from '../../../utils/dates';
import { useMonthlyWorkoutTotals } from '../hooks/useWorkoutQueries';
import type { Workout } from '../types';
import { formatTotals } from '../utils/workoutFormats';
import { WorkoutRow } from './WorkoutRow';

interface WorkoutListProps {
  workouts: readonly Workout[];
  onEndReached: () => void;
}

function markMonthBounds(workouts: readonly Workout[]) {
  return workouts.map((workout, index) => {
    const month = toLocalMonth(workout.date);
    return {
      workout,
      month,
      isFirst: !workouts[index - 1]?.date.startsWith(month),
      isLast: !workouts[index + 1]?.date.startsWith(month),
    };
  });
}

/** Lists `workouts` in one card per month. */
export function WorkoutList({ workouts, onEndReached }: WorkoutListProps) {
  const items = useMemo(() => markMonthBounds(workouts), [workouts]);
  return (
    <ScreenList
      data={items}
      keyExtractor={({ workout }) => workout.id}
      getItemType={({ isFirst }) => (isFirst ? 'rowWithTitle' : 'row')}
      onEndReached={onEndReached}
      renderItem={({ item: { workout, month, isFirst, isLast } }) => (
        <>
          {isFirst && <MonthTitle month={month} />}
          <ListGroupItem isFirst={isFirst} isLast={isLast}>
            <WorkoutRow workout={workout} hidesYear />
          </ListGroupItem>
        </>
      )}
    />
  );
}

/** Reads its own totals, because the loaded pages can end in the middle of `month`. */
function MonthTitle({ month }: { month: LocalMonth }) {
  const { region } = useServices();
  const { data: totals } = useMonthlyWorkoutTotals(month);
  return (
    <View style={styles.monthTitle}>
      <SectionTitle
        size="small"
        title={formatMonth(month)}
        detail={totals && formatTotals(totals, region)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  monthTitle: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
});
