import { findColumnAtPosition } from '../chartColumnGeometry';

const COLUMNS = [
  { key: 'first', widthFraction: 0.25 },
  { key: 'second', widthFraction: 0.75 },
];

it.each([
  [-0.1, 'first'],
  [0.24, 'first'],
  [0.25, 'second'],
  [1.1, 'second'],
])('finds the column at positionFraction %d', (positionFraction, expectedKey) => {
  expect(findColumnAtPosition(COLUMNS, positionFraction)?.key).toBe(expectedKey);
});
