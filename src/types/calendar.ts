/** A local calendar date as `YYYY-MM-DD`. */
export type LocalDate = string;

/** A local calendar month as `YYYY-MM`. */
export type LocalMonth = string;

/** An instant as a UTC ISO 8601 string, which sorts chronologically. */
export type Timestamp = string;

/** Both bounds are inclusive. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}
