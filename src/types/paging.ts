/** The operands of SQL's `LIMIT ? OFFSET ?`. */
export interface PageBounds {
  limit: number;
  offset: number;
}
