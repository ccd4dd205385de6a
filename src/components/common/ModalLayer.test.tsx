// Registers the mocks of Reanimated, Worklets and Gesture Handler.
import 'expo-router/testing-library';

import { cleanup, render, screen } from '@testing-library/react-native';
import { useIsFocused } from 'expo-router';
import { Keyboard, Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { ModalLayer } from './ModalLayer';
import { ModalsSuspendedContext } from './modalQueue';

jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }));

beforeEach(() => {
  jest.useFakeTimers();
  useIsFocused.mockReturnValue(true);
});

// The root queue is shared, so each test completes its dismissals.
afterEach(async () => {
  await cleanup();
  jest.runAllTimers();
  jest.useRealTimers();
});

function OpenModal({ label, children }) {
  return (
    <ModalLayer visible label={label} placement="center" onClose={jest.fn()}>
      <Text>{label}</Text>
      {children}
    </ModalLayer>
  );
}

function renderModals(modals) {
  return render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      {modals}
    </SafeAreaInsetsContext>,
  );
}

function listPresentedLabels() {
  return screen.queryAllByText(/./).map((text) => text.props.children);
}

it('presents one of two sibling modals', async () => {
  await renderModals(
    <>
      <OpenModal label="First" />
      <OpenModal label="Second" />
    </>,
  );

  expect(listPresentedLabels()).toEqual(['First']);
});

it('presents a nested modal above its parent', async () => {
  await renderModals(
    <OpenModal label="Parent">
      <OpenModal label="Child" />
    </OpenModal>,
  );

  expect(listPresentedLabels()).toEqual(['Parent', 'Child']);
});

it('presents nothing while modals are suspended', async () => {
  await renderModals(
    <ModalsSuspendedContext value>
      <OpenModal label="First" />
    </ModalsSuspendedContext>,
  );

  expect(listPresentedLabels()).toEqual([]);
});

it('presents nothing while its route is not focused', async () => {
  useIsFocused.mockReturnValue(false);

  await renderModals(<OpenModal label="First" />);

  expect(listPresentedLabels()).toEqual([]);
});

it('dismisses the keyboard when it opens', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await renderModals(<OpenModal label="First" />);

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
