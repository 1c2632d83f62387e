import { shallow as isShallowEqual } from 'zustand/vanilla/shallow';
import { defineDeviceState } from '../../../database/deviceState';
import type { Services } from '../../../services/Services';
import { getCurrentDate, getCurrentTimestamp } from '../../../utils/dates';
import type { AdvicePrompt } from '../types';
import { createPromptNotification } from '../utils/createPromptNotification';

/** The prompts handed to the system. One whose `deliveryTime` has passed counts as delivered. */
const scheduledPromptsState = defineDeviceState<AdvicePrompt[]>('scheduledAdvicePrompts', []);

function subtractPrompts(
  prompts: readonly AdvicePrompt[],
  excludedPrompts: readonly AdvicePrompt[],
): AdvicePrompt[] {
  return prompts.filter(prompt => !excludedPrompts.some(other => isShallowEqual(prompt, other)));
}

/**
 * Makes `plannedPrompts` the only pending advice notifications, except that a date which has had
 * its prompt gets no second one. Calls must not overlap.
 */
export async function replacePendingPrompts(
  { clock, database, notifications }: Services,
  plannedPrompts: readonly AdvicePrompt[],
): Promise<void> {
  const storedPrompts = await scheduledPromptsState.readValue(database);
  const currentTimestamp = getCurrentTimestamp(clock);
  const pendingPrompts = storedPrompts.filter(prompt => prompt.deliveryTime > currentTimestamp);
  const deliveredToday = subtractPrompts(storedPrompts, pendingPrompts).find(
    prompt => prompt.date === getCurrentDate(clock),
  );
  const duePrompts = plannedPrompts.filter(prompt => prompt.date !== deliveredToday?.date);

  const obsoletePrompts = subtractPrompts(pendingPrompts, duePrompts);
  const missingPrompts = subtractPrompts(duePrompts, pendingPrompts);
  // Without permission the system drops a prompt, so it must stay missing until that is granted.
  const canSchedule =
    missingPrompts.length > 0 && (await notifications.getPermission()) === 'granted';
  const newPrompts = canSchedule ? missingPrompts : [];
  if (obsoletePrompts.length === 0 && newPrompts.length === 0) return;

  // In this order, a failure can lose a prompt but never leaves one scheduled and unrecorded.
  for (const prompt of obsoletePrompts) {
    await notifications.cancelNotification(createPromptNotification(prompt).id);
  }
  await scheduledPromptsState.writeValue(database, [
    ...(deliveredToday ? [deliveredToday] : []),
    ...subtractPrompts(pendingPrompts, obsoletePrompts),
    ...newPrompts,
  ]);
  for (const prompt of newPrompts) {
    const deliveryTime = new Date(prompt.deliveryTime);
    await notifications.scheduleNotification(createPromptNotification(prompt), deliveryTime);
  }
}
