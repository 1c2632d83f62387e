import { findArcAtPoint, layOutArcs } from '../pieChartGeometry';

const ARCS = layOutArcs([{ value: 75 }, { value: 25 }]);

test('sizes arcs in proportion to their values', () => {
  expect(ARCS).toEqual([
    { value: 75, startFraction: 0, endFraction: 0.75 },
    { value: 25, startFraction: 0.75, endFraction: 1 },
  ]);
});

test('gives a tiny slice about 2% of the turn', () => {
  const [, tinyArc] = layOutArcs([{ value: 1_000_000 }, { value: 1 }]);

  expect(tinyArc?.startFraction).toBeCloseTo(0.98);
});

test.each([
  [0.55, 0.05, 75],
  [0.1, 0.6, 75],
  [0.45, 0.05, 25],
])('finds at (%d, %d) the arc of value %i', (xFraction, yFraction, expectedValue) => {
  expect(findArcAtPoint(ARCS, xFraction, yFraction)?.value).toBe(expectedValue);
});

test('finds no arc at the center', () => {
  expect(findArcAtPoint(ARCS, 0.5, 0.5)).toBeUndefined();
});
