export function splitDuration(totalSeconds: number) {
  return {
    hours: Math.floor(totalSeconds / 3600),
    minutes: Math.floor(totalSeconds / 60) % 60,
    seconds: totalSeconds % 60,
  };
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns "05:07" or "1:05:07". */
export function formatElapsedTime(totalSeconds: number): string {
  const { hours, minutes, seconds } = splitDuration(totalSeconds);
  const minutesAndSeconds = `${padTwoDigits(minutes)}:${padTwoDigits(seconds)}`;
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}

/** Returns "5:07" or "1:05:07". */
export function formatSplitTime(totalSeconds: number): string {
  return formatElapsedTime(totalSeconds).replace(/^0/, '');
}

/** Returns "45 s", "52 min", "2 h" or "1 h 5 min". */
export function formatShortDuration(totalSeconds: number): string {
  const { hours, minutes, seconds } = splitDuration(totalSeconds);
  if (hours > 0) return minutes > 0 ? `${hours} h ${minutes} min` : `${hours} h`;
  return minutes > 0 ? `${minutes} min` : `${seconds} s`;
}
