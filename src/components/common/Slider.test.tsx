// Registers the mocks of Reanimated, Worklets and Gesture Handler.
import 'expo-router/testing-library';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { incrementSlider } from '../../../tests/support/interactions';
import { Slider } from './Slider';

async function renderSlider(value) {
  const onChange = jest.fn();
  await render(
    <Slider
      label="Volume"
      min={0}
      max={1}
      step={0.1}
      value={value}
      onChange={onChange}
      showButtons
    />,
    { wrapper: GestureHandlerRootView },
  );
  return onChange;
}

it('increments by a fractional step without floating-point error', async () => {
  const onChange = await renderSlider(0.2);

  await incrementSlider(screen.getByRole('adjustable'));

  expect(onChange).toHaveBeenCalledWith(0.3);
});

it('does not exceed max', async () => {
  const onChange = await renderSlider(1);

  await incrementSlider(screen.getByRole('adjustable'));

  expect(onChange).not.toHaveBeenCalled();
});

it('decrements when the decrease button is pressed', async () => {
  const onChange = await renderSlider(0.5);

  await fireEvent.press(screen.getByRole('button', { name: 'Decrease Volume' }));

  expect(onChange).toHaveBeenCalledWith(0.4);
});
