import { defineInstallationState } from '../../../database/deviceState';

export const onboardingCompletedState = defineInstallationState('onboardingCompleted', false);
