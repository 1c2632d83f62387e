import type { Region } from '../../../services/Region';
import type { LocalDate } from '../../../types/calendar';
import { formatDate } from '../../../utils/dateFormats';
import { shiftDate } from '../../../utils/dates';
import { formatTemperature } from '../../readings/utils/readingFormats';
import { formatStepCount } from '../../steps/utils/stepFormats';
import type { Advice, AdviceMatch } from '../types';
import { ADVICE_DAY_COUNT } from './adviceRules';

const WALKING_STEPS_PER_MINUTE = 110;
const WALK_ROUNDING_MINUTES = 5;

interface AdviceContext {
  today: LocalDate;
  region: Region;
  /** The current goal streak, which only `rest` and `near_goal` mention. */
  streakDayCount: number;
}

function formatReadingDay(date: LocalDate, today: LocalDate): string {
  if (date === today) return 'today';
  return date === shiftDate(today, -1) ? 'yesterday' : `on ${formatDate(date, 'EEEE')}`;
}

function estimateWalkMinutes(stepCount: number): number {
  const minutes = stepCount / WALKING_STEPS_PER_MINUTE;
  return Math.ceil(minutes / WALK_ROUNDING_MINUTES) * WALK_ROUNDING_MINUTES;
}

export function formatAdvice(
  match: AdviceMatch,
  { today, region, streakDayCount }: AdviceContext,
): Pick<Advice, 'title' | 'text'> {
  switch (match.ruleId) {
    case 'rest': {
      const day = formatReadingDay(match.readingDate, today);
      const careText =
        match.feverTempC === null
          ? `You felt unwell ${day}. Take it easy, and seek medical care if it gets worse or lasts.`
          : `You logged ${formatTemperature(match.feverTempC, region)} ${day}. Drink plenty, and seek medical care if your temperature is high or lasts.`;
      const streakSentence = streakDayCount > 0 ? ' Log each sick day to keep your streak.' : '';
      return { title: 'Take time to rest', text: careText + streakSentence };
    }
    case 'near_goal': {
      const streakSentence =
        streakDayCount > 0 ? ` That would make ${streakDayCount + 1} days in a row.` : '';
      return {
        title: `A ${estimateWalkMinutes(match.remainingSteps)}-minute walk gets you there`,
        text: `You're ${formatStepCount(match.remainingSteps, region)} from today's goal.${streakSentence}`,
      };
    }
    case 'low_average':
      return {
        title: 'Short walks add up',
        text: `You averaged ${formatStepCount(match.averageSteps, region)} a day over the past week. Try a 10-minute walk after a meal.`,
      };
    case 'no_workout':
      return match.daysSinceWorkout === null
        ? {
            title: 'Try your first workout',
            text: 'Ten minutes at any pace is a good start, and a walk counts too.',
          }
        : {
            title: 'Time for a workout?',
            text: `Your last one was ${match.daysSinceWorkout} days ago. Ten minutes is enough to get going again.`,
          };
    case 'goal_praise':
      return {
        title: "You're on a roll",
        text: `You met your step goal on ${match.goalDayCount} of the last ${ADVICE_DAY_COUNT} days. Well done.`,
      };
  }
}
