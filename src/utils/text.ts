export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function truncateCodePoints(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('');
}

/** Returns `singular` for a `count` of 1, and `plural` otherwise. */
export function pluralizeNoun(count: number, singular: string, plural = `${singular}s`): string {
  return count === 1 ? singular : plural;
}

/** Returns "1 day" or "12 days". */
export function formatDayCount(dayCount: number): string {
  return `${dayCount} ${pluralizeNoun(dayCount, 'day')}`;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Replaces each space of `text` with a no-break space. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}

/** SQLite cuts text at a NUL, and the CSV import takes a file with one for UTF-16. */
export function removeNulCharacters(text: string): string {
  return text.replaceAll('\0', '');
}
