import { defineDeviceState } from '../../../database/deviceState';

export const onboardingCompletedState = defineDeviceState('onboardingCompleted', false);
