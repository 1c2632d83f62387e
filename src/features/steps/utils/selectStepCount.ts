import type { StepCountSource } from '../types';

export const MAX_DAILY_STEPS = 200_000;

interface StepCount {
  steps: number;
  source: StepCountSource;
}

/**
 * Returns the highest count. Sources overlap, so they are never added together. A candidate above
 * `MAX_DAILY_STEPS` is ignored, because a stored count cannot be lowered again.
 */
export function selectStepCount(stored: StepCount, candidates: readonly StepCount[]): StepCount {
  return candidates
    .filter(candidate => candidate.steps <= MAX_DAILY_STEPS)
    .reduce(
      (highest, candidate) => (candidate.steps > highest.steps ? candidate : highest),
      stored,
    );
}
