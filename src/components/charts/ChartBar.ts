export interface ChartBar {
  key: string;
  value: number;
  /** Spoken, and shown when the bar is selected: "Monday: 8,432 steps". */
  description: string;
  /** Shown under the bar. A chart of more than 12 bars should label only a few. */
  axisLabel?: string;
  /** Shown above the bar, such as "8.4k". For charts of up to 7 bars. */
  valueLabel?: string;
  /** The bar represents today or the current month. */
  isCurrent?: boolean;
  isGoalMet?: boolean;
  /** The bar's period has not started. Such bars at the end of a chart cannot be selected. */
  isFuture?: boolean;
}
