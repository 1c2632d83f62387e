import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { BarChartPlot } from '../BarChartPlot';
import { ProgressBar } from '../ProgressBar';

const BARS = [{ key: 'monday', value: 8432, description: 'Monday: 8,432 steps' }];

it.each([
  {
    name: 'ProgressBar',
    element: <ProgressBar label="Budget" fraction={0.5} />,
    expectedStyle: { width: '50%' },
  },
  {
    name: 'BarChartPlot',
    element: <BarChartPlot summary="Steps" bars={BARS} height={80} />,
    expectedStyle: { transform: [{ scaleY: 1 }] },
  },
])('$name grows without a React render', ({ element, expectedStyle }) => {
  jest.useFakeTimers();
  const onRender = jest.fn();
  render(
    <Profiler id="chart" onRender={onRender}>
      {element}
    </Profiler>,
  );
  const animatedView = screen.root.find(
    ({ type, props }) => typeof type === 'string' && 'jestAnimatedStyle' in props,
  );
  expect(animatedView.props.jestAnimatedStyle.value).not.toMatchObject(expectedStyle);
  onRender.mockClear();

  act(() => jest.advanceTimersByTime(800));

  expect(animatedView.props.jestAnimatedStyle.value).toMatchObject(expectedStyle);
  expect(onRender).not.toHaveBeenCalled();
});
