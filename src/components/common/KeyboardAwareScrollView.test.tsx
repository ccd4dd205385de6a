import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { DeviceEventEmitter, TextInput } from 'react-native';

import { KeyboardAwareScrollView } from './KeyboardAwareScrollView';

afterEach(() => {
  DeviceEventEmitter.emit('keyboardDidHide', {});
  jest.clearAllMocks();
});

function resizeViewport(height) {
  return fireEvent(screen.root, 'layout', { nativeEvent: { layout: { height } } });
}

function showKeyboard() {
  return act(() => DeviceEventEmitter.emit('keyboardDidShow', {}));
}

/** Renders a viewport of height 700 while an input at y = 500 has focus. Returns `scrollTo`. */
async function renderScrollView({ inputHeight = 54, containsFocus = true } = {}) {
  const ref = createRef();
  await render(<KeyboardAwareScrollView ref={ref} />);
  ref.current.getInnerViewRef = () => ({});
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_contentView, onSuccess) => onSuccess(0, 500, 320, inputHeight),
  });
  await resizeViewport(700);
  if (containsFocus) await fireEvent(screen.root, 'focus');
  return ref.current.scrollTo;
}

it('scrolls to the input when the layout precedes keyboardDidShow, as on iOS', async () => {
  const scrollTo = await renderScrollView();

  await resizeViewport(300);
  await showKeyboard();

  expect(scrollTo.mock.calls).toEqual([[{ y: 290 }]]);
});

it('scrolls to the input when the layout follows keyboardDidShow, as on Android', async () => {
  const scrollTo = await renderScrollView();

  await showKeyboard();
  await resizeViewport(300);

  expect(scrollTo.mock.calls).toEqual([[{ y: 290 }]]);
});

it('scrolls to the top edge of an input that is taller than the viewport', async () => {
  const scrollTo = await renderScrollView({ inputHeight: 240 });

  await showKeyboard();
  await resizeViewport(150);

  expect(scrollTo).toHaveBeenLastCalledWith({ y: 500 });
});

it('does not scroll when the focused input is outside the scroll view', async () => {
  const scrollTo = await renderScrollView({ containsFocus: false });

  await resizeViewport(300);
  await showKeyboard();

  expect(scrollTo).not.toHaveBeenCalled();
});
