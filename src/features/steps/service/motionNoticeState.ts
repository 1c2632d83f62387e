import { defineDeviceState } from '../../../database/deviceState';

export const motionNoticeDismissedState = defineDeviceState('motionNoticeDismissed', false);
