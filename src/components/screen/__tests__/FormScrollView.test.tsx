import { fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput, type HostInstance } from 'react-native';
import { FormScrollView } from '../FormScrollView';

/** Renders the view with a focused input from 400 to 450 points, and returns its `scrollTo` mock. */
function renderScrollView(viewportHeight: number) {
  const input = {
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, 400, 300, 50),
  } as HostInstance;
  TextInput.State.currentlyFocusedInput = () => input;
  render(<FormScrollView />);
  resizeViewport(viewportHeight);

  const scrollView = screen.UNSAFE_getByType(ScrollView).instance as ScrollView;
  return Object.assign(scrollView, { getNativeScrollRef: () => ({}), scrollTo: jest.fn() })
    .scrollTo;
}

function resizeViewport(height: number): void {
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { height } } });
}

function showKeyboard(): void {
  DeviceEventEmitter.emit('keyboardDidShow', {});
}

afterEach(() => DeviceEventEmitter.emit('keyboardDidHide', {}));

it('reveals the input when the view shrinks before keyboardDidShow', () => {
  const scrollTo = renderScrollView(300);

  showKeyboard();

  expect(scrollTo.mock.calls).toEqual([[{ y: 186 }]]);
});

it('reveals the input when the view shrinks after keyboardDidShow', () => {
  const scrollTo = renderScrollView(600);
  showKeyboard();

  resizeViewport(300);

  expect(scrollTo.mock.calls).toEqual([[{ y: 186 }]]);
});

it('keeps the scroll offset when the input is visible', () => {
  const scrollTo = renderScrollView(300);
  fireEvent.scroll(screen.root, { nativeEvent: { contentOffset: { y: 350 } } });

  showKeyboard();

  expect(scrollTo).not.toHaveBeenCalled();
});
