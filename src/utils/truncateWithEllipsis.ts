import { countCodePoints, truncateCodePoints } from './text';

/** Returns at most `maxLength` code points, the ellipsis included. */
export function truncateWithEllipsis(text: string, maxLength: number): string {
  if (text.length <= maxLength || countCodePoints(text) <= maxLength) return text;
  return `${truncateCodePoints(text, maxLength - 1).trimEnd()}…`;
}
