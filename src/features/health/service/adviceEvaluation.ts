import { subHours } from 'date-fns/subHours';
import { shallow as isShallowEqual } from 'zustand/vanilla/shallow';
import type { SqlExecutor } from '../../../services/Database';
import type { Services } from '../../../services/Services';
import { getTrailingRange, toLocalDate } from '../../../utils/dates';
import { listReadingsSince } from '../../readings/service/readingRepository';
import { listStepDays, readCurrentStreak } from '../../steps/service/stepDays';
import { getWorkoutRecorder } from '../../workout/service/workoutRecorder';
import { readLatestWorkoutDate } from '../../workout/service/workoutRepository';
import type { AdviceInput } from '../types';
import { ADVICE_DAY_COUNT, listAdviceMatches, REST_DURATION_HOURS } from '../utils/adviceRules';
import { formatAdvice } from '../utils/formatAdvice';
import { listAdvice, replaceAdvice } from './adviceRepository';

export async function readAdviceInput(
  executor: SqlExecutor,
  services: Services,
): Promise<AdviceInput> {
  const currentTime = services.clock.getCurrentTime();
  const today = toLocalDate(currentTime);
  const restStartTime = subHours(currentTime, REST_DURATION_HOURS);
  // An unsaved workout counts, so that no workout prompt arrives in the middle of it.
  const { session } = getWorkoutRecorder(services).getState();
  const workoutDates = [session?.date, await readLatestWorkoutDate(executor)];
  return {
    today,
    stepDays: await listStepDays(executor, getTrailingRange(today, ADVICE_DAY_COUNT + 1)),
    latestWorkoutDate: workoutDates.filter(Boolean).sort().at(-1) ?? null,
    recentReadings: await listReadingsSince(executor, restStartTime.toISOString()),
  };
}

/** Stores the advice for `input` unless it is stored already. Resolves with `true` on a change. */
export async function updateAdvice(
  transaction: SqlExecutor,
  services: Services,
  input: AdviceInput,
): Promise<boolean> {
  const { today } = input;
  const matches = listAdviceMatches(input);
  const needsStreak = matches.some(({ ruleId }) => ruleId === 'rest' || ruleId === 'near_goal');
  const streakDayCount = needsStreak ? await readCurrentStreak(transaction, today) : 0;
  const adviceList = matches.map(match => ({
    generatedOn: today,
    ruleId: match.ruleId,
    ...formatAdvice(match, { today, region: services.region, streakDayCount }),
  }));

  const storedList = await listAdvice(transaction);
  const hasChanges =
    adviceList.length !== storedList.length ||
    adviceList.some((advice, index) => !isShallowEqual(advice, storedList[index]));
  if (hasChanges) await replaceAdvice(transaction, services, adviceList);
  return hasChanges;
}
