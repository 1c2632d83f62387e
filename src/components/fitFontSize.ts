import { sumNumbers } from '../utils/sumNumbers';

const NARROW_CHARACTER_PATTERN = /[\s.,:;'’|il]/;
const WIDE_CHARACTER_PATTERN = /[%MWmw—\u2E80-\u{10FFFF}]/u;

function estimateCharacterWidthEm(character: string): number {
  if (NARROW_CHARACTER_PATTERN.test(character)) return 0.32;
  return WIDE_CHARACTER_PATTERN.test(character) ? 1.05 : 0.67;
}

export function estimateTextWidthEm(text: string): number {
  return sumNumbers(Array.from(text, estimateCharacterWidthEm));
}

/** Returns the largest font size, up to `maxFontSize`, at which bold `text` fits `availableWidth`. */
export function fitFontSize(text: string, availableWidth: number, maxFontSize: number): number {
  return Math.min(maxFontSize, Math.floor(availableWidth / estimateTextWidthEm(text)));
}
