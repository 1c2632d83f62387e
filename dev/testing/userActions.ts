import { setImmediate as waitForMacrotask } from 'node:timers/promises';
import { act, fireEvent, getDefaultNormalizer, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import type { DatePickerProps } from '../../src/services/DatePicker';
import { clampNumber } from '../../src/utils/clampNumber';
import { DATE_PICKER_TEST_ID } from './testViews';

/** Each render can start a query whose result causes the next render. */
const MAX_RENDER_CHAIN_LENGTH = 6;

/** Runs pending promises, queries and renders without advancing the clock. */
export async function flushUpdates(): Promise<void> {
  for (let renderIndex = 0; renderIndex < MAX_RENDER_CHAIN_LENGTH; renderIndex += 1) {
    await act(async () => {
      // A real macrotask drains the promises. A fake one would delay their new timers by 1 ms.
      await waitForMacrotask();
      jest.advanceTimersByTime(0);
    });
  }
}

/** Runs `emitEvent`, such as a call on a fake, and then everything that it causes. */
export async function runDeviceEvent(emitEvent: () => unknown): Promise<void> {
  await act(async () => {
    emitEvent();
    await waitForMacrotask();
  });
  await flushUpdates();
}

/** Advances the clock and fires the timers on the way. `jest.setSystemTime` fires none. */
export async function advanceClock(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await flushUpdates();
}

export async function pressControl(
  role: 'button' | 'checkbox' | 'radio' | 'tab',
  name: string | RegExp,
): Promise<void> {
  const control = screen.getByRole(role, { name });
  await runDeviceEvent(() => fireEvent.press(control));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export function openTab(name: string): Promise<void> {
  return pressControl('tab', name);
}

/** Steps through a chart as a screen reader does, until the column with `description` is selected. */
export async function selectChartValue(description: string): Promise<void> {
  const getSelector = () => screen.getByRole('adjustable', { name: 'Chart value' });
  const normalizeText = getDefaultNormalizer();
  do {
    await runDeviceEvent(() =>
      fireEvent(getSelector(), 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } }),
    );
    if (normalizeText(getSelector().props['aria-valuetext']) === description) return;
  } while (getSelector().props['aria-valuenow'] > 0);
  throw new Error(`The chart has no column with description "${description}"`);
}

export function pressAndroidBack(): Promise<void> {
  return runDeviceEvent(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

export async function enterText(label: string, text: string): Promise<void> {
  const input = screen.getByLabelText(label);
  await runDeviceEvent(() => fireEvent.changeText(input, text));
}

/** Opens the `DateTimeField` named `label` and chooses `localTime`, within the picker's bounds. */
export async function pickDateTime(label: string, localTime: string): Promise<void> {
  await pressButton(new RegExp(`^${label}: `));
  const { minimumDate, maximumDate, onChange } = screen.getByTestId(DATE_PICKER_TEST_ID)
    .props as DatePickerProps;
  const timeMs = clampNumber(
    new Date(localTime).getTime(),
    minimumDate?.getTime() ?? 0,
    maximumDate?.getTime() ?? Infinity,
  );
  await runDeviceEvent(() => onChange(new Date(timeMs)));
  if (Platform.OS === 'ios') await pressButton('Done');
}
