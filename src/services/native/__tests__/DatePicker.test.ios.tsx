import { fireEvent, render, screen } from '@testing-library/react-native';
import { DatePicker } from '../DatePicker';

function renderPicker(mode: 'date' | 'time') {
  const onChange = jest.fn();
  render(
    <DatePicker
      mode={mode}
      value={new Date(1000)}
      maximumDate={new Date(9000)}
      colorScheme="dark"
      onChange={onChange}
      onDismiss={jest.fn()}
    />,
  );
  return onChange;
}

it.each([
  ['date', 'inline'],
  ['time', 'spinner'],
] as const)('shows the mode "%s" as "%s"', (mode, expectedDisplay) => {
  renderPicker(mode);

  expect(screen.root.props).toMatchObject({
    mode,
    displayIOS: expectedDisplay,
    date: 1000,
    maximumDate: 9000,
    themeVariant: 'dark',
  });
});

it('calls onChange with the selected date', () => {
  const onChange = renderPicker('date');

  fireEvent(screen.root, 'change', { nativeEvent: { timestamp: 5000, utcOffset: 0 } });

  expect(onChange.mock.calls).toEqual([[new Date(5000)]]);
});

it('limits the calendar to the width of its parent', () => {
  renderPicker('date');

  expect(screen.root).toHaveStyle({ maxWidth: '100%' });
});
