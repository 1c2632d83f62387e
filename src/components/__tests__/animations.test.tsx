import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FixedSafeArea } from '../../../dev/FixedSafeArea';
import { BarChartPlot } from '../charts/BarChartPlot';
import { PieChart } from '../charts/PieChart';
import { ProgressBar } from '../charts/ProgressBar';
import { ProgressRing } from '../charts/ProgressRing';
import { OverlayHost } from '../overlays/OverlayHost';
import { Sheet } from '../overlays/Sheet';

const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const BARS = [{ key: 'monday', value: 8432, description: 'Monday: 8,432 steps' }];
const SLICES = [{ key: 'food', value: 850, color: '#F97316' }];

/** Lists the current animated styles and props of every animated component. */
function listAnimatedValues(): unknown[] {
  return screen.root
    .findAll(({ props }) => 'jestAnimatedStyle' in props)
    .flatMap(({ props }) => [props.jestAnimatedStyle?.value, props.jestAnimatedProps?.value]);
}

it.each([
  {
    name: 'ProgressBar',
    element: <ProgressBar label="Budget" fraction={0.5} />,
    durationMs: 800,
    expectedValue: { width: '50%' },
  },
  {
    name: 'ProgressRing',
    element: <ProgressRing label="Steps" fraction={1} size={200} strokeWidth={16} />,
    durationMs: 800,
    expectedValue: { strokeDashoffset: 0 },
  },
  {
    name: 'BarChartPlot',
    element: <BarChartPlot summary="Steps" bars={BARS} height={80} />,
    durationMs: 800,
    expectedValue: { transform: [{ scaleY: 1 }] },
  },
  {
    name: 'PieChart',
    element: (
      <PieChart
        summary="Spending"
        slices={SLICES}
        size={120}
        selectedKey={null}
        onSelect={jest.fn()}
      />
    ),
    durationMs: 800,
    expectedValue: { opacity: 1 },
  },
  {
    name: 'Sheet',
    element: (
      <OverlayHost>
        <Sheet title="New expense" onClose={jest.fn()}>
          {null}
        </Sheet>
      </OverlayHost>
    ),
    durationMs: 290,
    expectedValue: { transform: [{ translateY: 0 }] },
  },
])('$name animates without a React render', ({ element, durationMs, expectedValue }) => {
  jest.useFakeTimers();
  const onRender = jest.fn();
  render(
    <GestureHandlerRootView>
      <FixedSafeArea insets={INSETS}>
        <Profiler id="animation" onRender={onRender}>
          {element}
        </Profiler>
      </FixedSafeArea>
    </GestureHandlerRootView>,
  );
  expect(listAnimatedValues()).not.toContainEqual(expect.objectContaining(expectedValue));
  onRender.mockClear();

  act(() => jest.advanceTimersByTime(durationMs));

  expect(listAnimatedValues()).toContainEqual(expect.objectContaining(expectedValue));
  expect(onRender).not.toHaveBeenCalled();
});
