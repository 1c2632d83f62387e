import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { ScreenScrollView } from '../../../components/screen/ScreenScrollView';
import { ThemedText } from '../../../components/ThemedText';
import { SPACING } from '../../../constants/spacing';
import { MODE_TITLES } from '../../../constants/workoutModes';
import { useServices } from '../../../hooks/useServices';
import type { WorkoutWithSplits } from '../types';
import { listDetailRows } from '../utils/detailRows';
import { SplitsCard } from './SplitsCard';
import { WorkoutHeading } from './WorkoutHeading';
import { WorkoutStats } from './WorkoutStats';

export function WorkoutDetails({ workout }: { workout: WorkoutWithSplits }) {
  const { region } = useServices();
  return (
    <ScreenScrollView>
      <WorkoutHeading workout={workout} title={MODE_TITLES[workout.mode]} />
      <WorkoutStats workout={workout} />
      {workout.note !== '' && (
        <Card style={styles.noteCard}>
          <ThemedText variant="secondary" color="secondaryText">
            Note
          </ThemedText>
          <ThemedText selectable>{workout.note}</ThemedText>
        </Card>
      )}
      <ListGroup>
        {listDetailRows(workout, region).map(row => (
          <ListRow key={row.title} {...row} />
        ))}
      </ListGroup>
      <SplitsCard workout={workout} />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({ noteCard: { gap: SPACING.xs } });
