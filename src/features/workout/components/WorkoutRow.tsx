import { useNavigation } from '@react-navigation/native';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/lists/ListRow';
import { MODE_ICONS, MODE_TITLES } from '../../../constants/workoutModes';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import { useServices } from '../../../hooks/useServices';
import { formatDate, formatRelativeDate } from '../../../utils/dateFormats';
import { formatShortDuration } from '../../../utils/durationFormats';
import { preventLineBreaks } from '../../../utils/text';
import type { Workout } from '../types';
import { formatDistance, formatKcal, joinFigure } from '../utils/workoutFormats';

interface WorkoutRowProps {
  workout: Workout;
  /** A title above the row already names the year. */
  hidesYear?: boolean;
}

export function WorkoutRow({ workout, hidesYear = false }: WorkoutRowProps) {
  const navigation = useNavigation();
  const { region } = useServices();
  const today = useCurrentDate();
  const { id, mode, date, activeSeconds, distanceM, kcal } = workout;
  const kcalText = joinFigure(formatKcal(kcal, region));
  const isOtherYear = date.slice(0, 4) !== today.slice(0, 4);
  const dateText =
    hidesYear && isOtherYear ? formatDate(date, 'd MMMM') : formatRelativeDate(date, today);

  return (
    <ListRow
      leading={<IconCircle {...MODE_ICONS[mode]} />}
      title={MODE_TITLES[mode]}
      subtitle={`${dateText} · ${preventLineBreaks(formatShortDuration(activeSeconds))}`}
      value={distanceM ? joinFigure(formatDistance(distanceM, region)) : kcalText}
      valueCaption={distanceM ? kcalText : undefined}
      onPress={() => navigation.navigate('WorkoutDetail', { workoutId: id })}
    />
  );
}
