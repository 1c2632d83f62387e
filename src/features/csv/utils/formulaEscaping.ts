/**
 * Matches the cells that an export prefixes with an apostrophe, so that a spreadsheet shows them as
 * text. A leading apostrophe is escaped too, which makes the escape reversible.
 */
export const FORMULA_PATTERN = /^[=+\-@\t\r']/;

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell.slice(1)) ? cell.slice(1) : cell;
}
