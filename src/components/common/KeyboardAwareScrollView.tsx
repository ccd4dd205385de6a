import { type ReactElement, type Ref, useEffect, useImperativeHandle, useRef } from 'react';
import {
  Keyboard,
  ScrollView,
  type ScrollViewInstance,
  type ScrollViewProps,
  TextInput,
} from 'react-native';

type KeyboardAwareScrollViewProps = Omit<ScrollViewProps, 'onLayout' | 'onScroll'> & {
  ref?: Ref<ScrollViewInstance | null>;
};

/** The space kept around the focused input for its label and its error message. */
const INPUT_MARGIN = 36;

/** Scrolls its focused input into view after a `KeyboardAvoidingView` has reduced its height. */
export function KeyboardAwareScrollView({
  ref,
  ...scrollViewProps
}: KeyboardAwareScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const viewport = useRef({ offset: 0, height: 0 });
  useImperativeHandle<ScrollViewInstance | null, ScrollViewInstance | null>(
    ref,
    () => scrollViewRef.current,
  );

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const contentView = scrollViewRef.current?.getInnerViewRef();
      if (!contentView) {
        return;
      }
      // measureLayout does not invoke the callback for an input outside contentView.
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        contentView,
        (_left, top, _width, height) => {
          const bottomAlignedOffset = top + height + INPUT_MARGIN - viewport.current.height;
          const offset = Math.min(bottomAlignedOffset, top);
          if (offset > viewport.current.offset) {
            scrollViewRef.current?.scrollTo({ y: offset });
          }
        },
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      {...scrollViewProps}
      ref={scrollViewRef}
      onLayout={({ nativeEvent }) => {
        viewport.current.height = nativeEvent.layout.height;
      }}
      onScroll={({ nativeEvent }) => {
        viewport.current.offset = nativeEvent.contentOffset.y;
      }}
    />
  );
}
