export interface AxisLabel {
  text: string;
  positionFraction: number;
}

export interface ChartPoint {
  key: string;
  /** The horizontal position, from 0 to 1. */
  positionFraction: number;
  value: number;
  /** Spoken, and shown when the point is selected. */
  description: string;
}

/**
 * Divides the chart's width among `points`, so that a press selects the nearest one.
 * `points` is in ascending order of position. The returned fractions add up to 1.
 */
export function calculatePointColumns<Point extends Pick<ChartPoint, 'positionFraction'>>(
  points: readonly Point[],
): (Point & { widthFraction: number })[] {
  return points.map((point, index) => {
    const { positionFraction } = point;
    const previousPoint = points[index - 1];
    const nextPoint = points[index + 1];
    const start = previousPoint ? (previousPoint.positionFraction + positionFraction) / 2 : 0;
    const end = nextPoint ? (nextPoint.positionFraction + positionFraction) / 2 : 1;
    return { ...point, widthFraction: end - start };
  });
}

const MAX_INTERVAL_COUNT = 5;

/** Returns evenly spaced integers, in ascending order, whose range encloses `values`. */
export function calculateAxisTicks(values: readonly number[]): number[] {
  const minimum = Math.floor(Math.min(...values));
  const range = Math.max(1, Math.ceil(Math.max(...values)) - minimum);
  const interval = Math.ceil(range / MAX_INTERVAL_COUNT);
  const tickCount = Math.ceil(range / interval) + 1;
  return Array.from({ length: tickCount }, (_, index) => minimum + index * interval);
}
