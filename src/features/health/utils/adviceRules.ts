import { countDaysBetween } from '../../../utils/dates';
import { isFeverish, isSickReading } from '../../readings/utils/feverRules';
import { summarizeStepDays } from '../../steps/utils/summarizeStepDays';
import type { AdviceInput, AdviceMatch } from '../types';

export const ADVICE_DAY_COUNT = 7;
export const REST_DURATION_HOURS = 48;
export const NO_WORKOUT_DAY_COUNT = 5;
const LOW_AVERAGE_STEPS = 5_000;
const MIN_PRAISE_DAY_COUNT = 5;
const MAX_SHORT_WALK_STEPS = 2_000;

function matchRest({ recentReadings }: AdviceInput): AdviceMatch | null {
  const feverishReading = recentReadings.find(reading => isFeverish(reading.tempC));
  const reading = feverishReading ?? recentReadings.find(isSickReading);
  if (!reading) return null;
  return { ruleId: 'rest', readingDate: reading.date, feverTempC: feverishReading?.tempC ?? null };
}

function matchNearGoal({ stepDays }: AdviceInput): AdviceMatch | null {
  const currentDay = stepDays.at(-1);
  if (!currentDay || currentDay.isGoalMet) return null;
  const remainingSteps = currentDay.goalSteps - currentDay.steps;
  return remainingSteps <= MAX_SHORT_WALK_STEPS ? { ruleId: 'near_goal', remainingSteps } : null;
}

function matchLowAverage({ stepDays }: AdviceInput): AdviceMatch | null {
  const { averageSteps } = summarizeStepDays(stepDays.slice(0, ADVICE_DAY_COUNT));
  if (averageSteps === 0 || averageSteps >= LOW_AVERAGE_STEPS) return null;
  return { ruleId: 'low_average', averageSteps };
}

function matchNoWorkout({ latestWorkoutDate, today }: AdviceInput): AdviceMatch | null {
  if (latestWorkoutDate === null) return { ruleId: 'no_workout', daysSinceWorkout: null };
  const daysSinceWorkout = countDaysBetween(latestWorkoutDate, today);
  if (daysSinceWorkout < NO_WORKOUT_DAY_COUNT) return null;
  return { ruleId: 'no_workout', daysSinceWorkout };
}

function matchGoalPraise({ stepDays }: AdviceInput): AdviceMatch | null {
  const goalDayCount = stepDays.slice(-ADVICE_DAY_COUNT).filter(day => day.isGoalMet).length;
  return goalDayCount >= MIN_PRAISE_DAY_COUNT ? { ruleId: 'goal_praise', goalDayCount } : null;
}

/** Lists the rules that hold, in priority order. Rest replaces every prompt to exercise. */
export function listAdviceMatches(input: AdviceInput): AdviceMatch[] {
  const restMatch = matchRest(input);
  const matches = restMatch
    ? [restMatch]
    : [matchNearGoal(input), matchLowAverage(input), matchNoWorkout(input)];
  return [...matches, matchGoalPraise(input)].filter(match => match !== null);
}
