import { shallow as isShallowEqual } from 'zustand/vanilla/shallow';
import { defineDeviceState } from '../../../database/deviceState';
import type { Notifications } from '../../../services/Notifications';
import type { Services } from '../../../services/Services';
import { getCurrentDate, getCurrentTimestamp } from '../../../utils/dates';
import { logError } from '../../../utils/logError';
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

/** Resolves with the prompts that the system rejected, as it does once `deliveryTime` has passed. */
async function schedulePrompts(
  notifications: Notifications,
  prompts: readonly AdvicePrompt[],
): Promise<AdvicePrompt[]> {
  const rejectedPrompts: AdvicePrompt[] = [];
  for (const prompt of prompts) {
    try {
      const deliveryTime = new Date(prompt.deliveryTime);
      await notifications.scheduleNotification(createPromptNotification(prompt), deliveryTime);
    } catch (error) {
      logError('scheduleNotification', error);
      rejectedPrompts.push(prompt);
    }
  }
  return rejectedPrompts;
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

  // In this order, an interruption never leaves a prompt scheduled but unrecorded.
  for (const prompt of obsoletePrompts) {
    await notifications.cancelNotification(createPromptNotification(prompt).id);
  }
  const recordedPrompts = [
    ...(deliveredToday ? [deliveredToday] : []),
    ...subtractPrompts(pendingPrompts, obsoletePrompts),
    ...newPrompts,
  ];
  await scheduledPromptsState.writeValue(database, recordedPrompts);
  const rejectedPrompts = await schedulePrompts(notifications, newPrompts);
  if (rejectedPrompts.length === 0) return;

  // Without its record, a rejected prompt is missing in the next call, which schedules it again.
  const acceptedPrompts = subtractPrompts(recordedPrompts, rejectedPrompts);
  await scheduledPromptsState.writeValue(database, acceptedPrompts);
}
