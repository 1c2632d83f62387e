import { calculateAxisTicks, calculatePointColumns } from '../lineChartGeometry';

describe('calculatePointColumns', () => {
  it.each([
    { positions: [], expected: [] },
    { positions: [0.9], expected: [1] },
    { positions: [0, 0.25, 0.75], expected: [0.125, 0.375, 0.5] },
  ])('returns $expected for points at $positions', ({ positions, expected }) => {
    const points = positions.map(positionFraction => ({ positionFraction }));

    expect(calculatePointColumns(points).map(column => column.widthFraction)).toEqual(expected);
  });
});

describe('calculateAxisTicks', () => {
  it.each([
    { values: [37], expected: [37, 38] },
    { values: [37.3, 36.6], expected: [36, 37, 38] },
    { values: [34, 43], expected: [34, 36, 38, 40, 42, 44] },
  ])('returns $expected for $values', ({ values, expected }) => {
    expect(calculateAxisTicks(values)).toEqual(expected);
  });
});
