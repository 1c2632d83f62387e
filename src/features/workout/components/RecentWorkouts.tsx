import { useNavigation } from '@react-navigation/native';
import Timer from 'lucide-react-native/icons/timer';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { ListGroup } from '../../../components/lists/ListGroup';
import { SectionTitle } from '../../../components/lists/SectionTitle';
import { OrbitIllustration } from '../../../components/states/OrbitIllustration';
import { ThemedText } from '../../../components/ThemedText';
import { SPACING } from '../../../constants/spacing';
import { MODE_ICONS } from '../../../constants/workoutModes';
import { useResponsiveLayout } from '../../../hooks/useResponsiveLayout';
import { WORKOUT_POINTS } from '../../steps/utils/blessingPoints';
import type { Workout } from '../types';
import { REWARD_MINUTES } from '../utils/liveProgress';
import { WorkoutRow } from './WorkoutRow';

export function RecentWorkouts({ workouts }: { workouts: readonly Workout[] }) {
  const navigation = useNavigation();
  if (workouts.length === 0) return <EmptyHistoryCard />;
  return (
    <>
      <SectionTitle
        title="History"
        action={{ label: 'See all', onPress: () => navigation.navigate('WorkoutHistory') }}
      />
      <ListGroup>
        {workouts.map(workout => (
          <WorkoutRow key={workout.id} workout={workout} />
        ))}
      </ListGroup>
    </>
  );
}

/** Compact, so that it fits below Start, which is the action that fills it. */
function EmptyHistoryCard() {
  const { isLargeText, isNarrow } = useResponsiveLayout();
  const isStacked = isLargeText || isNarrow;
  const align = isStacked ? 'center' : 'left';
  return (
    <Card style={[styles.emptyCard, !isStacked && styles.row]}>
      <OrbitIllustration icon={Timer} smallIcons={Object.values(MODE_ICONS)} size={112} />
      <View style={styles.emptyTexts}>
        <ThemedText role="heading" variant="headline" align={align}>
          No workouts yet
        </ThemedText>
        <ThemedText variant="secondary" color="secondaryText" align={align}>
          Tap Start and keep going for {REWARD_MINUTES}&nbsp;minutes to earn {WORKOUT_POINTS}
          &nbsp;blessings.
        </ThemedText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  emptyCard: { alignItems: 'center', gap: SPACING.lg },
  row: { flexDirection: 'row' },
  emptyTexts: { flexShrink: 1, gap: SPACING.xs },
});
