import type { Services } from '../../../services/Services';
import { createTaskQueue } from '../../../utils/createTaskQueue';
import { logError } from '../../../utils/logError';
import { memoizeByInstance } from '../../../utils/memoizeByInstance';
import { readSettings } from '../../preferences/service/settingsRepository';
import type { AdviceInput } from '../types';
import { planAdvicePrompts } from '../utils/planAdvicePrompts';
import { readAdviceInput, updateAdvice } from './adviceEvaluation';
import { generateReports } from './generateReports';
import { replacePendingPrompts } from './promptScheduling';

/** Overlapping updates could schedule a prompt that the later one has just ruled out. */
const getTaskQueue = memoizeByInstance(createTaskQueue);

async function updatePrompts(services: Services, input: AdviceInput): Promise<void> {
  const { advicePromptsEnabled } = await readSettings(services.database);
  const currentTime = services.clock.getCurrentTime();
  const prompts = advicePromptsEnabled ? planAdvicePrompts(input, currentTime) : [];
  await replacePendingPrompts(services, prompts);
}

/** Updates the advice, its prompts and the reports. Resolves with `true` if screens must reload. */
export function updateHealthData(services: Services): Promise<boolean> {
  const enqueueTask = getTaskQueue(services);
  return enqueueTask(async () => {
    const { input, hasChanges } = await services.database.runTransaction(async transaction => {
      const input = await readAdviceInput(transaction, services);
      const hasAdviceChanged = await updateAdvice(transaction, services, input);
      const haveReportsChanged = await generateReports(transaction, services);
      return { input, hasChanges: hasAdviceChanged || haveReportsChanged };
    });
    // Screens must still reload if the notification system fails.
    await updatePrompts(services, input).catch(error => logError('updatePrompts', error));
    return hasChanges;
  });
}

/** Waits for the updates in flight, then cancels every pending prompt. Never rejects. */
export function stopHealthUpdates(services: Services): Promise<void> {
  const enqueueTask = getTaskQueue(services);
  return enqueueTask(() => replacePendingPrompts(services, [])).catch(error =>
    logError('stopHealthUpdates', error),
  );
}
