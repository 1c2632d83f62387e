import { MAX_ROW_COUNT } from './fileErrors';

/** One row. A quoted cell can span lines, but a quote inside a cell, as in `12" pizza`, is text. */
const ROW_PATTERN = /(?:[^"\r\n]+|(?<![^,;\t|\r\n"])"[^"]*"|")+/g;
const CONTENT_PATTERN = /[^\s,;|"]/;

/** Counts rows without creating their cells. Empty rows and one header row do not count. */
export function exceedsRowLimit(text: string, newline: string): boolean {
  const excessiveRowCount = MAX_ROW_COUNT + 2;
  if (text.split(newline, excessiveRowCount).length < excessiveRowCount) return false;

  let rowCount = 0;
  for (const [rowText] of text.matchAll(ROW_PATTERN)) {
    if (CONTENT_PATTERN.test(rowText)) rowCount += 1;
    if (rowCount === excessiveRowCount) return true;
  }
  return false;
}
