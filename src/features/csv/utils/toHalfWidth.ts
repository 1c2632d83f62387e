/** Converts the full-width digits and punctuation that East Asian keyboards type. */
export function toHalfWidth(text: string): string {
  return text.replace(/[\uFF01-\uFFE6]+/g, characters => characters.normalize('NFKC'));
}
