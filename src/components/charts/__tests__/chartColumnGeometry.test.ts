import { findAdjacentColumn, findColumnAtPosition } from '../chartColumnGeometry';

const COLUMNS = [
  { key: 'first', description: 'Monday', widthFraction: 0.25 },
  { key: 'second', description: 'Tuesday', widthFraction: 0.5 },
];

it.each([
  [-0.1, 'first'],
  [0.24, 'first'],
  [0.25, 'second'],
  [0.9, 'second'],
])('finds the column at positionFraction %d', (positionFraction, expectedKey) => {
  expect(findColumnAtPosition(COLUMNS, positionFraction)?.key).toBe(expectedKey);
});

it.each([
  [null, 1, 'first'],
  [null, -1, 'second'],
  ['first', 1, 'second'],
  ['second', -1, 'first'],
  ['second', 1, undefined],
  ['first', -1, undefined],
] as const)('from selectedKey %s, offset %d finds %s', (selectedKey, offset, expectedKey) => {
  expect(findAdjacentColumn(COLUMNS, selectedKey, offset)?.key).toBe(expectedKey);
});
