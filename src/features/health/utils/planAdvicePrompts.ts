import { addMinutes } from 'date-fns/addMinutes';
import { max } from 'date-fns/max';
import { parseISO } from 'date-fns/parseISO';
import { setHours } from 'date-fns/setHours';
import { startOfMinute } from 'date-fns/startOfMinute';
import type { LocalDate } from '../../../types/calendar';
import { shiftDate } from '../../../utils/dates';
import type { AdviceInput, AdvicePrompt, PromptRuleId } from '../types';
import { listAdviceMatches, NO_WORKOUT_DAY_COUNT } from './adviceRules';

const EVENING_START_HOUR = 18;
const EVENING_END_HOUR = 20;

function getEveningStart(date: LocalDate): Date {
  return setHours(parseISO(date), EVENING_START_HOUR);
}

function planTodayPrompt(
  ruleIds: readonly PromptRuleId[],
  today: LocalDate,
  currentTime: Date,
): AdvicePrompt | null {
  if (currentTime.getHours() >= EVENING_END_HOUR) return null;
  // A closed app cannot read steps, so near_goal could be false by the time the evening starts.
  const isEvening = currentTime.getHours() >= EVENING_START_HOUR;
  const ruleId = ruleIds.find(id => isEvening || id !== 'near_goal');
  if (!ruleId) return null;

  const nextMinute = startOfMinute(addMinutes(currentTime, 1));
  const deliveryTime = max([getEveningStart(today), nextMinute]).toISOString();
  return { date: today, ruleId, deliveryTime };
}

/** The one prompt that can arrive on a date when the app is not opened. */
function planWorkoutPrompt({ latestWorkoutDate, today }: AdviceInput): AdvicePrompt {
  const tomorrow = shiftDate(today, 1);
  const dueDate = latestWorkoutDate ? shiftDate(latestWorkoutDate, NO_WORKOUT_DAY_COUNT) : tomorrow;
  const date = dueDate > tomorrow ? dueDate : tomorrow;
  return { date, ruleId: 'no_workout', deliveryTime: getEveningStart(date).toISOString() };
}

/** Lists the prompts that should be pending at `currentTime`: at most one per date. */
export function planAdvicePrompts(input: AdviceInput, currentTime: Date): AdvicePrompt[] {
  const ruleIds = listAdviceMatches(input).map(match => match.ruleId);
  if (!ruleIds.every(ruleId => ruleId !== 'rest')) return [];
  const prompts = [planTodayPrompt(ruleIds, input.today, currentTime), planWorkoutPrompt(input)];
  return prompts.filter(prompt => prompt !== null);
}
