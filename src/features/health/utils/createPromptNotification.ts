import type { LocalNotification } from '../../../services/Notifications';
import type { AdvicePrompt, PromptRuleId } from '../types';

/** These show on a locked phone, possibly days after they were scheduled, so they quote no figure. */
const PROMPT_TEXTS: Record<PromptRuleId, Pick<LocalNotification, 'title' | 'body'>> = {
  near_goal: { title: 'Nearly there', body: "A short walk gets you to today's step goal." },
  low_average: { title: 'Time for an evening walk?', body: 'Short walks add up.' },
  no_workout: { title: 'Time for a workout?', body: 'A short one is enough to get going.' },
  goal_praise: {
    title: "You're on a roll",
    body: "You've met your step goal on most days lately.",
  },
};

export function createPromptNotification({ date, ruleId }: AdvicePrompt): LocalNotification {
  return { id: `advice-${date}`, topic: 'advice', ...PROMPT_TEXTS[ruleId] };
}
