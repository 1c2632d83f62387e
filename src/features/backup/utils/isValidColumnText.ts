import { z } from 'zod/v3';
import { SEASON_TAGS } from '../../wardrobe/types';

const TIME_COLUMN_PATTERN = /^(date|month)$|(Date|At|On|From|Start|End)$/;
/** A negative year or hour 24. SQLite's date functions accept them, and JavaScript's do not. */
const UNPARSABLE_TIME_PATTERN = /^-|T24/;

/** A CHECK constraint cannot examine the elements of a JSON array. */
const LIST_SCHEMAS: Partial<Record<string, z.ZodType>> = {
  seasons: z.array(z.enum(SEASON_TAGS)),
  itemIds: z.array(z.string()),
};

function isValidList(schema: z.ZodType, text: string): boolean {
  try {
    return schema.safeParse(JSON.parse(text)).success;
  } catch {
    return false;
  }
}

/** Checks the properties of `text` that the column's constraints do not. */
export function isValidColumnText(text: string, columnName: string): boolean {
  // SQLite's length() and GLOB stop at a NUL character, so no CHECK would see the text after it.
  if (text.includes('\0')) return false;
  const listSchema = LIST_SCHEMAS[columnName];
  if (listSchema) return isValidList(listSchema, text);
  return !(UNPARSABLE_TIME_PATTERN.test(text) && TIME_COLUMN_PATTERN.test(columnName));
}
