import { useNavigation } from '@react-navigation/native';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/lists/ListRow';
import { MODE_ICONS, MODE_TITLES } from '../../../constants/workoutModes';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import { useServices } from '../../../hooks/useServices';
import { formatRelativeDate } from '../../../utils/dateFormats';
import type { Workout } from '../types';
import {
  formatDistance,
  formatKcal,
  formatShortDuration,
  joinFigure,
} from '../utils/workoutFormats';

export function WorkoutRow({ workout }: { workout: Workout }) {
  const navigation = useNavigation();
  const { region } = useServices();
  const today = useCurrentDate();
  const { id, mode, date, activeSeconds, distanceM, kcal } = workout;
  const kcalText = joinFigure(formatKcal(kcal, region));

  return (
    <ListRow
      leading={<IconCircle {...MODE_ICONS[mode]} />}
      title={MODE_TITLES[mode]}
      subtitle={`${formatRelativeDate(date, today)} · ${formatShortDuration(activeSeconds)}`}
      value={distanceM ? joinFigure(formatDistance(distanceM, region)) : kcalText}
      valueCaption={distanceM ? kcalText : undefined}
      onPress={() => navigation.navigate('WorkoutDetail', { workoutId: id })}
    />
  );
}
