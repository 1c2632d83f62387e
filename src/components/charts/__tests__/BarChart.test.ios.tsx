import { render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { BarChart } from '../BarChart';

it('keeps a column for a future bar that precedes a bar with data', () => {
  jest.useFakeTimers();
  const bars = [
    { key: '21', value: 5, description: '21 January' },
    { key: '22', value: 0, description: '22 January', isFuture: true },
    { key: '23', value: 8, description: '23 January' },
    { key: '24', value: 0, description: '24 January', isFuture: true },
  ];

  render(
    <BarChart summary="Spending" bars={bars} height={52} selectedKey="23" onSelect={jest.fn()} />,
    {
      wrapper: GestureHandlerRootView,
    },
  );

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ now: 3, max: 3 });
});
