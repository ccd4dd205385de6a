import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createNamePattern } from './accessibleName';

export async function pressControl(role, name) {
  await fireEvent.press(await screen.findByRole(role, { name: createNamePattern(name) }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function fillField(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export function incrementSlider(slider) {
  return fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
}

/** Sets the date and lets it advance. Timers stay real, so HTTP requests still complete. */
export function setSystemDate(instant) {
  jest.useFakeTimers({
    now: new Date(instant),
    advanceTimers: true,
    doNotFake: [
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'requestAnimationFrame',
      'cancelAnimationFrame',
      'setImmediate',
      'clearImmediate',
      'setInterval',
      'clearInterval',
      'setTimeout',
      'clearTimeout',
    ],
  });
}

const appStateListeners = new Set();

/** Replaces the inert AppState of the Jest preset with one that `setAppState` drives. */
export function mockAppState() {
  AppState.currentState = 'active';
  AppState.addEventListener = (eventType, listener) => {
    const subscription = {
      eventType,
      listener,
      remove: () => appStateListeners.delete(subscription),
    };
    appStateListeners.add(subscription);
    return subscription;
  };
}

export function setAppState(appState) {
  AppState.currentState = appState;
  return act(async () => {
    for (const { eventType, listener } of [...appStateListeners]) {
      if (eventType === 'change') listener(appState);
    }
  });
}
