import type { WorkoutSession } from '../types';

export const SESSION_STATE_TEXTS: Record<WorkoutSession['state'], string> = {
  running: 'In progress',
  paused: 'Paused',
  finished: 'Not saved yet',
};
