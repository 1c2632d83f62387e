import { sumNumbers } from '../../utils/sumNumbers';

/** A smaller slice would vanish in the gap between its neighbors. */
const MIN_SLICE_FRACTION = 0.02;

/** Smaller than the ring's inner radius, which makes each slice a larger touch target. */
const CENTER_RADIUS_FRACTION = 0.15;

/** Fractions of a full turn, clockwise from the top. */
interface Arc {
  startFraction: number;
  endFraction: number;
}

export function layOutArcs<Slice extends { value: number }>(
  slices: readonly Slice[],
): (Slice & Arc)[] {
  const minWeight = MIN_SLICE_FRACTION * sumNumbers(slices.map(slice => slice.value));
  const weights = slices.map(slice => Math.max(slice.value, minWeight));
  const totalWeight = sumNumbers(weights);
  return slices.map((slice, index) => ({
    ...slice,
    startFraction: sumNumbers(weights.slice(0, index)) / totalWeight,
    endFraction: sumNumbers(weights.slice(0, index + 1)) / totalWeight,
  }));
}

/** The point is in fractions of the chart's size, from its top left. The center has no arc. */
export function findArcAtPoint<SliceArc extends Arc>(
  arcs: readonly SliceArc[],
  xFraction: number,
  yFraction: number,
): SliceArc | undefined {
  const offsetX = xFraction - 0.5;
  const offsetY = yFraction - 0.5;
  if (Math.hypot(offsetX, offsetY) < CENTER_RADIUS_FRACTION) return undefined;
  const turnFraction = (Math.atan2(offsetX, -offsetY) / (2 * Math.PI) + 1) % 1;
  return arcs.find(arc => turnFraction < arc.endFraction);
}
