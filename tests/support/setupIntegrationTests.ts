// Registers the mocks of Reanimated, Worklets and Gesture Handler.
import 'expo-router/testing-library';

import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

import { mockAppState } from './interactions';

configure({ asyncUtilTimeout: 15_000 });

// The query cache's five-minute eviction timers must not keep the Jest process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

beforeEach(() => {
  mockAppState();
  // Responses of the real server arrive outside act(), so React must schedule renders itself.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(() => jest.useRealTimers());
