import type { ItemColor } from '../../types';
import { countColorClashes } from '../colorHarmony';

it.each<[number, ItemColor[]]>([
  [0, ['red', 'navy', 'white']],
  [0, ['red', 'red']],
  [0, ['red', 'pink']],
  [0, ['pink', 'red']],
  [0, ['patterned', 'black']],
  [1, ['red', 'black', 'green']],
  [1, ['patterned', 'patterned']],
  [3, ['green', 'purple', 'patterned']],
])('counts %i clashes in %j', (expectedCount, colors) => {
  expect(countColorClashes(colors.map(color => ({ color })))).toBe(expectedCount);
});
