export const BLESSING_LEVELS = [
  { name: 'Seed', minBalance: 0 },
  { name: 'Sprout', minBalance: 100 },
  { name: 'Clover', minBalance: 400 },
  { name: 'Meadow', minBalance: 1_000 },
  { name: 'Hillside', minBalance: 2_500 },
  { name: 'Valley', minBalance: 5_000 },
  { name: 'Evergreen', minBalance: 10_000 },
] as const;

export type LevelName = (typeof BLESSING_LEVELS)[number]['name'];

interface LevelProgress {
  levelName: LevelName;
  /** `null` at the highest level. */
  nextLevel: { name: LevelName; remainingPoints: number } | null;
  /** The progress from the current level to the next, from 0 to 1. */
  fraction: number;
}

export function calculateLevelProgress(balance: number): LevelProgress {
  const reachedLevels = BLESSING_LEVELS.filter(({ minBalance }) => minBalance <= balance);
  const level = reachedLevels.at(-1) ?? BLESSING_LEVELS[0];
  const nextLevel = BLESSING_LEVELS[reachedLevels.length];
  if (!nextLevel) return { levelName: level.name, nextLevel: null, fraction: 1 };
  return {
    levelName: level.name,
    nextLevel: { name: nextLevel.name, remainingPoints: nextLevel.minBalance - balance },
    fraction: (balance - level.minBalance) / (nextLevel.minBalance - level.minBalance),
  };
}
