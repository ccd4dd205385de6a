import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type Ref,
} from 'react';
import {
  Keyboard,
  ScrollView,
  TextInput,
  type ScrollViewInstance,
  type ScrollViewProps,
} from 'react-native';

interface KeyboardAwareScrollViewProps extends Pick<
  ScrollViewProps,
  'children' | 'contentContainerStyle' | 'alwaysBounceVertical' | 'tabIndex'
> {
  ref?: Ref<ScrollViewInstance | null>;
}

/** The space kept below the focused input for its hint or error message. */
const INPUT_MARGIN = 36;

/** Keeps its focused input in view while a `KeyboardAvoidingView` reduces its height. */
export function KeyboardAwareScrollView({
  ref,
  ...scrollViewProps
}: KeyboardAwareScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const viewport = useRef({ offset: 0, height: 0 });
  const containsFocus = useRef(false);
  useImperativeHandle<ScrollViewInstance | null, ScrollViewInstance | null>(
    ref,
    () => scrollViewRef.current,
  );

  const scrollToFocusedInput = useCallback(() => {
    if (!containsFocus.current || !Keyboard.isVisible()) return;
    const contentView = scrollViewRef.current?.getInnerViewRef();
    if (!contentView) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentView,
      (_left, top, _width, height) => {
        const bottomAlignedOffset = top + height + INPUT_MARGIN - viewport.current.height;
        // An input that is taller than the viewport is aligned by its top edge.
        const offset = Math.min(bottomAlignedOffset, top);
        if (offset > viewport.current.offset) {
          scrollViewRef.current?.scrollTo({ y: offset });
        }
      },
    );
  }, []);

  // iOS reduces the height before keyboardDidShow and Android after it, so onLayout also scrolls.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToFocusedInput);
    return () => subscription.remove();
  }, [scrollToFocusedInput]);

  return (
    <ScrollView
      {...scrollViewProps}
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onFocus={() => {
        containsFocus.current = true;
        scrollToFocusedInput();
      }}
      onBlur={() => {
        containsFocus.current = false;
      }}
      onLayout={({ nativeEvent }) => {
        viewport.current.height = nativeEvent.layout.height;
        scrollToFocusedInput();
      }}
      onContentSizeChange={scrollToFocusedInput}
      onScroll={({ nativeEvent }) => {
        viewport.current.offset = nativeEvent.contentOffset.y;
      }}
    />
  );
}
