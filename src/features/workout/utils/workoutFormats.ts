import type { WorkoutMode } from '../../../constants/workoutModes';
import type { Region } from '../../../services/Region';
import type { LocalDate } from '../../../types/calendar';
import { formatDateWithWeekday, formatTimeOfDay } from '../../../utils/dateFormats';
import { toLocalDate } from '../../../utils/dates';
import { formatSplitTime } from '../../../utils/durationFormats';
import { formatNumber } from '../../../utils/numberFormats';
import { pluralizeNoun, preventLineBreaks } from '../../../utils/text';
import type { Workout, WorkoutTotals } from '../types';

/** Over a shorter distance, the error of one fix dominates the pace. */
const MIN_PACE_DISTANCE_M = 50;
/** A slower average is a standstill, not a pace. */
const MAX_PACE_SECONDS = 3599;

/** A formatted number, whose unit a tile shows at a smaller size. */
export interface Figure {
  value: string;
  unit?: string;
}

const MISSING_FIGURE: Figure = { value: '—' };

export function joinFigure({ value, unit }: Figure): string {
  return unit ? `${value} ${unit}` : value;
}

/** Returns "Sunday 4 April, 10:01–11:00". An end on a later day has its own date. */
export function formatWorkoutInterval(workout: Workout, today: LocalDate, region: Region): string {
  const startTime = new Date(workout.startedAt);
  const endTime = new Date(workout.endedAt);
  const formatTime = (time: Date) => preventLineBreaks(formatTimeOfDay(time, region));
  const startText = `${formatDateWithWeekday(workout.date, today)}, ${formatTime(startTime)}`;
  const endDate = toLocalDate(endTime);
  return endDate === toLocalDate(startTime)
    ? `${startText}–${formatTime(endTime)}`
    : `${startText} to\n${formatDateWithWeekday(endDate, today)}, ${formatTime(endTime)}`;
}

/** Returns "2 workouts · 75 min". */
export function formatTotals(
  { workoutCount, activeSeconds }: WorkoutTotals,
  region: Region,
): string {
  const minutes = formatNumber(Math.floor(activeSeconds / 60), region);
  return `${workoutCount} ${pluralizeNoun(workoutCount, 'workout')} · ${minutes} min`;
}

export function formatDistance(distanceM: number | null, region: Region): Figure {
  if (distanceM === null) return MISSING_FIGURE;
  return { value: formatNumber(distanceM / 1000, region, 2), unit: 'km' };
}

export function formatStepFigure(steps: number | null, region: Region): Figure {
  return steps === null ? MISSING_FIGURE : { value: formatNumber(steps, region) };
}

export function formatKcal(kcal: number, region: Region): Figure {
  return { value: formatNumber(kcal, region), unit: 'kcal' };
}

/** Returns the average as "5:53 /km", or as "21.4 km/h" for cycling. */
export function formatPace(
  mode: WorkoutMode,
  activeSeconds: number,
  distanceM: number | null,
  region: Region,
): Figure {
  if (distanceM === null || distanceM < MIN_PACE_DISTANCE_M || activeSeconds === 0) {
    return MISSING_FIGURE;
  }
  if (mode === 'cycling') {
    return { value: formatNumber((3.6 * distanceM) / activeSeconds, region, 1), unit: 'km/h' };
  }
  const paceSeconds = Math.round((1000 * activeSeconds) / distanceM);
  if (paceSeconds > MAX_PACE_SECONDS) return MISSING_FIGURE;
  return { value: formatSplitTime(paceSeconds), unit: '/km' };
}
