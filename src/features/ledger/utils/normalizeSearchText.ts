const COMBINING_ACCENT_PATTERN = /[\u0300-\u036F]/g;

/** Variants that Unicode does not decompose. iOS types the curly apostrophe by default. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};
const REPLACEMENT_PATTERN = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/**
 * Removes case and accents, which SQLite cannot do outside ASCII. The result is stored in
 * `expenses.searchText`, so a change to this function needs a migration.
 */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENT_PATTERN, '')
    .replace(REPLACEMENT_PATTERN, character => REPLACEMENTS[character] ?? character)
    .normalize('NFC');
}
