export interface ChartColumn {
  key: string;
  /** The accessible name. */
  description: string;
  /** The fractions of a chart's columns add up to 1. */
  widthFraction: number;
  isDisabled?: boolean;
}

/** A `positionFraction` below 0 gives the first column, and one above 1 the last. */
export function findColumnAtPosition<Column extends Pick<ChartColumn, 'widthFraction'>>(
  columns: readonly Column[],
  positionFraction: number,
): Column | undefined {
  let endFraction = 0;
  for (const column of columns) {
    endFraction += column.widthFraction;
    if (positionFraction < endFraction) return column;
  }
  return columns.at(-1);
}
