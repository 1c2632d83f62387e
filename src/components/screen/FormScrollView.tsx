import { useCallback, useEffect, useRef } from 'react';
import { Keyboard, ScrollView, TextInput, type ScrollViewProps } from 'react-native';

/** The space kept below the focused input, for its error message. */
const INPUT_BOTTOM_MARGIN = 36;

export type FormScrollViewProps = Omit<
  ScrollViewProps,
  'onContentSizeChange' | 'onLayout' | 'onScroll'
>;

/** A scroll view that reveals its focused input after a `KeyboardFooter` below has shortened it. */
export function FormScrollView(scrollViewProps: FormScrollViewProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  const revealFocusedInput = useCallback(() => {
    const scrollView = scrollViewRef.current;
    const scrollElement = scrollView?.getNativeScrollRef();
    if (!scrollView || !scrollElement) return;
    // measureLayout ignores the scroll offset, and reports nothing for an input outside this view.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      scrollElement,
      (_left, top, _width, height) => {
        const viewport = viewportRef.current;
        const minOffset = Math.min(top, top + height + INPUT_BOTTOM_MARGIN - viewport.height);
        if (viewport.offset < minOffset) scrollView.scrollTo({ y: minOffset });
      },
    );
  }, []);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealFocusedInput);
    return () => subscription.remove();
  }, [revealFocusedInput]);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      // Lets a hardware keyboard scroll content that has no control.
      tabIndex={0}
      {...scrollViewProps}
      ref={scrollViewRef}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
        // Android sends keyboardDidShow as the keyboard starts to rise, before this view shrinks.
        if (Keyboard.isVisible()) revealFocusedInput();
      }}
      onContentSizeChange={() => {
        // A multiline input has grown, or its error message has appeared.
        if (Keyboard.isVisible()) revealFocusedInput();
      }}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      }}
    />
  );
}
