import Trophy from 'lucide-react-native/icons/trophy';
import { StyleSheet, View } from 'react-native';
import { CloverMark } from '../../../components/CloverMark';
import { IconCircle } from '../../../components/IconCircle';
import { StatusPill } from '../../../components/StatusPill';
import { ThemedText } from '../../../components/ThemedText';
import { SPACING } from '../../../constants/spacing';
import { MODE_ICONS } from '../../../constants/workoutModes';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import { useServices } from '../../../hooks/useServices';
import { calculateWorkoutPoints } from '../../steps/utils/blessingPoints';
import type { Workout } from '../types';
import { formatWorkoutInterval } from '../utils/workoutFormats';

interface WorkoutHeadingProps {
  workout: Workout;
  title: string;
  personalBests?: readonly string[];
}

export function WorkoutHeading({ workout, title, personalBests = [] }: WorkoutHeadingProps) {
  const { region } = useServices();
  const today = useCurrentDate();
  const points = calculateWorkoutPoints(workout.activeSeconds);

  return (
    <View style={styles.heading}>
      <IconCircle {...MODE_ICONS[workout.mode]} size={56} />
      <ThemedText role="heading" variant="title" align="center">
        {title}
      </ThemedText>
      <ThemedText variant="secondary" color="secondaryText" align="center">
        {formatWorkoutInterval(workout, today, region)}
      </ThemedText>
      <View style={styles.pills}>
        {points > 0 && <StatusPill label={`+${points} blessings`} tone="gold" icon={CloverMark} />}
        {personalBests.map(label => (
          <StatusPill key={label} label={label} tone="success" icon={Trophy} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: SPACING.xs },
  pills: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 6,
    marginTop: SPACING.xs,
  },
});
