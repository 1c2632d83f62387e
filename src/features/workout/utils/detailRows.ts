import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type { Region } from '../../../services/Region';
import { formatElapsedTime } from '../../../utils/durationFormats';
import { formatDecimalInput } from '../../../utils/numberFormats';
import type { Workout } from '../types';
import { formatDistance, formatPace, joinFigure } from './workoutFormats';
import { isGpsMode } from './workoutModes';

/** Lists the secondary figures that apply to `workout`. */
export function listDetailRows(
  workout: Workout,
  region: Region,
): { title: string; value: string }[] {
  const { mode, activeSeconds, distanceM, routeDistanceM, weightKg } = workout;
  const pausedSeconds = differenceInSeconds(workout.endedAt, workout.startedAt) - activeSeconds;
  const rows = [];

  if (isGpsMode(mode) && workout.source === 'recorded') {
    const value =
      routeDistanceM === null ? 'No GPS' : joinFigure(formatDistance(routeDistanceM, region));
    rows.push({ title: 'Route distance', value });
  }
  if (distanceM && mode !== 'aerobic') {
    const value = joinFigure(formatPace(mode, activeSeconds, distanceM, region));
    rows.push({ title: mode === 'cycling' ? 'Average speed' : 'Average pace', value });
  }
  if (pausedSeconds > 0) rows.push({ title: 'Paused', value: formatElapsedTime(pausedSeconds) });
  rows.push({ title: 'Body weight', value: `${formatDecimalInput(weightKg, region)} kg` });
  return rows;
}
