import Footprints from 'lucide-react-native/icons/footprints';
import Target from 'lucide-react-native/icons/target';
import Thermometer from 'lucide-react-native/icons/thermometer';
import { ListGroup } from '../../../components/lists/ListGroup';
import { SectionTitle } from '../../../components/lists/SectionTitle';
import { ACCENT_COLORS } from '../../../constants/colors';
import { MODE_ICONS, MODE_TITLES } from '../../../constants/workoutModes';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import { useServices } from '../../../hooks/useServices';
import { formatDateWithWeekday } from '../../../utils/dateFormats';
import { formatShortDuration } from '../../../utils/durationFormats';
import type { StepDay, WorkoutActivity } from '../types';
import {
  calculateStepPoints,
  calculateWorkoutPoints,
  GOAL_MET_POINTS,
  MAX_DAILY_STEP_POINTS,
} from '../utils/blessingPoints';
import { formatStepCount } from '../utils/stepFormats';
import { PointsRow } from './PointsRow';

interface DayAwardsSectionProps {
  day: StepDay;
  workouts: readonly WorkoutActivity[];
  isSickDay: boolean;
}

function WorkoutRow({ workout: { mode, activeSeconds } }: { workout: WorkoutActivity }) {
  const points = calculateWorkoutPoints(activeSeconds);
  return (
    <PointsRow
      title={`${MODE_TITLES[mode]}, ${formatShortDuration(activeSeconds)}`}
      subtitle={points === 0 ? 'Too short to earn points' : undefined}
      {...MODE_ICONS[mode]}
      points={points}
    />
  );
}

export function DayAwardsSection({ day, workouts, isSickDay }: DayAwardsSectionProps) {
  const { region } = useServices();
  const today = useCurrentDate();
  const isToday = day.date === today;
  // A past day without steps has no data, so it did not fall short of its goal.
  const hasStepCount = isToday || day.steps > 0;
  const stepPoints = calculateStepPoints(day.steps);
  return (
    <>
      <SectionTitle
        title={formatDateWithWeekday(day.date, today)}
        detail={`${day.points} earned`}
      />
      <ListGroup>
        <PointsRow
          title={hasStepCount ? formatStepCount(day.steps, region) : 'No steps recorded'}
          subtitle={stepPoints === MAX_DAILY_STEP_POINTS ? 'Daily maximum' : undefined}
          icon={Footprints}
          color={ACCENT_COLORS.blue}
          points={stepPoints}
        />
        {day.isGoalMet && (
          <PointsRow
            title="Daily goal met"
            icon={Target}
            color={ACCENT_COLORS.green}
            points={GOAL_MET_POINTS}
          />
        )}
        {!day.isGoalMet && hasStepCount && (
          <PointsRow
            title={`${formatStepCount(day.goalSteps - day.steps, region)} ${isToday ? 'to your goal' : 'short of your goal'}`}
            icon={Target}
            color={ACCENT_COLORS.slate}
          />
        )}
        {workouts.map(workout => (
          <WorkoutRow key={workout.id} workout={workout} />
        ))}
        {isSickDay && !day.isGoalMet && (
          <PointsRow
            title="Sick day"
            subtitle="A logged sick day doesn't break your streak"
            icon={Thermometer}
            color={ACCENT_COLORS.amber}
          />
        )}
      </ListGroup>
    </>
  );
}
