const DAY_MS = 86_400_000;

function formatUtcDate(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(0, 10);
}

export function getToday(): string {
  const time = new Date();
  return formatUtcDate(Date.UTC(time.getFullYear(), time.getMonth(), time.getDate()));
}

export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function addDays(date: string, dayCount: number): string {
  return formatUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

/** Returns the last day of a target month that is too short. */
export function addMonths(date: string, monthCount: number): string {
  const time = new Date(date);
  const year = time.getUTCFullYear();
  const monthIndex = time.getUTCMonth() + monthCount;
  return formatUtcDate(
    Math.min(Date.UTC(year, monthIndex, time.getUTCDate()), Date.UTC(year, monthIndex + 1, 0)),
  );
}
