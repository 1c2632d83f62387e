import { useEffect, useRef } from 'react';
import { Keyboard, ScrollView, TextInput, type ScrollViewProps } from 'react-native';
import { clampNumber } from '../../utils/clampNumber';

/** The space kept below the focused input, for its error message. */
const INPUT_BOTTOM_MARGIN = 36;

/** A scroll view that reveals its focused input after a `KeyboardFooter` below has shortened it. */
export function FormScrollView(scrollViewProps: ScrollViewProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const viewportHeightRef = useRef(0);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const scrollView = scrollViewRef.current;
      const scrollElement = scrollView?.getNativeScrollRef();
      if (!scrollView || !scrollElement) return;
      // measureLayout ignores the scroll offset, and reports nothing for an input outside this view.
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        scrollElement,
        (_left, top, _width, height) => {
          const overflowHeight = top + height + INPUT_BOTTOM_MARGIN - viewportHeightRef.current;
          scrollView.scrollTo({ y: clampNumber(overflowHeight, 0, top) });
        },
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
      ref={scrollViewRef}
      onLayout={({ nativeEvent }) => {
        viewportHeightRef.current = nativeEvent.layout.height;
      }}
    />
  );
}
