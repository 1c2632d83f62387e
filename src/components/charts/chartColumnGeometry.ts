/** A selectable part of a plot. Columns are adjacent, and start at the plot's left edge. */
export interface ChartColumn {
  key: string;
  /** Spoken when the column is selected. */
  description: string;
  /** The column's share of the plot's width, from 0 to 1. */
  widthFraction: number;
}

/** A `positionFraction` outside the columns gives the nearest one. */
export function findColumnAtPosition(
  columns: readonly ChartColumn[],
  positionFraction: number,
): ChartColumn | undefined {
  let endFraction = 0;
  for (const column of columns) {
    endFraction += column.widthFraction;
    if (positionFraction < endFraction) return column;
  }
  return columns.at(-1);
}

/** Without a selection, the search enters at either end. Past an end, it returns `undefined`. */
export function findAdjacentColumn(
  columns: readonly ChartColumn[],
  selectedKey: string | null,
  offset: 1 | -1,
): ChartColumn | undefined {
  const selectedIndex = columns.findIndex(column => column.key === selectedKey);
  if (selectedIndex === -1) return offset === 1 ? columns[0] : columns.at(-1);
  return columns[selectedIndex + offset];
}
