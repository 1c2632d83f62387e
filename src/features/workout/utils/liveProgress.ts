import { MIN_REWARDED_WORKOUT_SECONDS } from '../../steps/utils/blessingPoints';
import type { WorkoutSession } from '../types';
import { getSessionDistanceM } from './sessionDistance';
import { getActiveSeconds } from './workoutSession';

export const REWARD_MINUTES = MIN_REWARDED_WORKOUT_SECONDS / 60;

/** Returns the progress of the current kilometre or, without one, towards the blessing points. */
export function getLiveProgress(session: WorkoutSession): { fraction: number; caption: string } {
  const distanceM = getSessionDistanceM(session);
  if (distanceM !== null && session.mode !== 'aerobic') {
    const completedM = distanceM % 1000;
    const nextKilometre = Math.floor(distanceM / 1000) + 1;
    return {
      fraction: completedM / 1000,
      caption: completedM === 0 ? '1 km to go' : `${1000 - completedM} m to ${nextKilometre} km`,
    };
  }

  const activeMinutes = getActiveSeconds(session) / 60;
  if (activeMinutes >= REWARD_MINUTES) {
    return { fraction: 1, caption: `${REWARD_MINUTES} min reached` };
  }
  return {
    fraction: activeMinutes / REWARD_MINUTES,
    caption: `${Math.floor(activeMinutes)} of ${REWARD_MINUTES} min`,
  };
}
