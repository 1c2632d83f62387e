/** How much shorter than the fastest bar a bar can be. Proportional bars would look equal. */
const BAR_FRACTION_RANGE = 0.35;
/** The bars span at least this share of the fastest time, so that a steady pace looks steady. */
const MIN_TIME_RANGE_FRACTION = 0.1;

export interface SplitBar {
  kilometre: number;
  seconds: number;
  /** 1 for the fastest kilometre, and less for a slower one. */
  fraction: number;
  isFastest: boolean;
}

export function createSplitBars(splitSeconds: readonly number[]): SplitBar[] {
  const fastestSeconds = Math.min(...splitSeconds);
  const fastestIndex = splitSeconds.indexOf(fastestSeconds);
  const rangeSeconds = Math.max(
    Math.max(...splitSeconds) - fastestSeconds,
    MIN_TIME_RANGE_FRACTION * fastestSeconds,
  );
  return splitSeconds.map((seconds, index) => ({
    kilometre: index + 1,
    seconds,
    fraction: 1 - (BAR_FRACTION_RANGE * (seconds - fastestSeconds)) / rangeSeconds,
    isFastest: index === fastestIndex,
  }));
}
