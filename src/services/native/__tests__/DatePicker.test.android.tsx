import { render, screen, waitFor } from '@testing-library/react-native';
import {
  datePickerModule,
  timePickerModule,
} from '../../../../dev/testing/nativeModules/datePickerModules';
import { DatePicker } from '../DatePicker';

function renderPicker(mode: 'date' | 'time' = 'date') {
  const props = {
    mode,
    value: new Date(1000),
    maximumDate: new Date(9000),
    colorScheme: 'light' as const,
    onChange: jest.fn(),
    onDismiss: jest.fn(),
  };
  render(<DatePicker {...props} />);
  return props;
}

it('opens the date dialog on mount', () => {
  renderPicker('date');

  expect(datePickerModule.open.mock.calls).toMatchObject([[{ value: 1000, maximumDate: 9000 }]]);
});

it('opens the time dialog on mount', () => {
  renderPicker('time');

  expect(timePickerModule.open.mock.calls).toMatchObject([[{ value: 1000 }]]);
});

it('calls onChange with the selected date', async () => {
  datePickerModule.open.mockResolvedValue({ action: 'dateSetAction', timestamp: 5000 });

  const { onChange } = renderPicker();

  await waitFor(() => expect(onChange.mock.calls).toEqual([[new Date(5000)]]));
});

it('calls onDismiss when the dialog is cancelled', async () => {
  datePickerModule.open.mockResolvedValue({ action: 'dismissedAction' });

  const { onDismiss } = renderPicker();

  await waitFor(() => expect(onDismiss).toHaveBeenCalledTimes(1));
});

it('calls onDismiss when the dialog cannot open', async () => {
  datePickerModule.open.mockRejectedValue(new Error('Not attached to an Activity'));

  const { onDismiss } = renderPicker();

  await waitFor(() => expect(onDismiss).toHaveBeenCalledTimes(1));
});

it('does not reopen the dialog when its props change', () => {
  const props = renderPicker();

  screen.rerender(<DatePicker {...props} value={new Date(2000)} onChange={jest.fn()} />);

  expect(datePickerModule.open).toHaveBeenCalledTimes(1);
});

it('closes the dialog on unmount', () => {
  renderPicker();

  screen.unmount();

  expect(datePickerModule.dismiss).toHaveBeenCalledTimes(1);
});
