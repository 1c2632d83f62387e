import type { Services } from '../../../services/Services';
import { EARLIEST_GOAL_DATE } from '../../goals/utils/goalRules';
import { updateSettings } from '../../preferences/service/settingsRepository';
import { applyStepGoal } from '../../steps/service/dailyTotals';
import type { Profile } from '../utils/profileSchema';
import { onboardingCompletedState } from './onboardingState';

/** A `profile` of `null` keeps the stored weight and goals. */
export function completeOnboarding(services: Services, profile: Profile | null): Promise<void> {
  return services.database.runTransaction(async transaction => {
    if (profile) {
      await updateSettings(transaction, { weightKg: profile.weightKg });
      // The first goal also judges the days that were imported a moment ago.
      await applyStepGoal(transaction, services, {
        target: profile.goalSteps,
        effectiveFrom: EARLIEST_GOAL_DATE,
      });
    }
    await onboardingCompletedState.writeValue(transaction, true);
  });
}
