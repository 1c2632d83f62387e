import type { Region } from '../../../services/Region';
import type { LocalDate, Timestamp } from '../../../types/calendar';
import { formatRelativeDate, formatTimeOfDay } from '../../../utils/dateFormats';
import { toLocalDate } from '../../../utils/dates';
import { formatNumber } from '../../../utils/numberFormats';
import { preventLineBreaks } from '../../../utils/text';
import type { Feeling, Reading } from '../types';
import { isFeverish } from './feverRules';

const FEELING_DESCRIPTIONS: Record<Feeling, string> = {
  great: 'Feeling great',
  ok: 'Feeling OK',
  tired: 'Feeling tired',
  unwell: 'Feeling unwell',
};

/** Returns "37.8 °C", with a no-break space. */
export function formatTemperature(tempC: number, region: Region): string {
  return `${formatNumber(tempC, region, 1)}\u00A0°C`;
}

export function formatFeeling(feeling: Feeling): string {
  return FEELING_DESCRIPTIONS[feeling];
}

/** Returns "Today, 7:40 AM", with a no-break space inside the time. */
export function formatReadingTime(takenAt: Timestamp, today: LocalDate, region: Region): string {
  const time = new Date(takenAt);
  const timeText = preventLineBreaks(formatTimeOfDay(time, region));
  return `${formatRelativeDate(toLocalDate(time), today)}, ${timeText}`;
}

/** Returns every part of `reading` as one phrase, for screen readers. */
export function describeReading(reading: Reading, today: LocalDate, region: Region): string {
  const { tempC, feeling, takenAt, note } = reading;
  return [
    tempC !== null && formatTemperature(tempC, region),
    isFeverish(tempC) && 'Feverish',
    feeling !== null && formatFeeling(feeling),
    formatReadingTime(takenAt, today, region),
    note,
  ]
    .filter(Boolean)
    .join(', ');
}
