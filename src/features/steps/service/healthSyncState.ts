import { defineDeviceState } from '../../../database/deviceState';

/** Whether the user has asked to connect the health store. Nothing is read before that. */
export const healthAccessRequestedState = defineDeviceState('healthAccessRequested', false);
