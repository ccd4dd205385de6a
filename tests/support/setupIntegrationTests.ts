// Registers the mocks of Reanimated, Worklets and Gesture Handler.
import 'expo-router/testing-library';

import { configure } from '@testing-library/react-native';

import { mockAppState } from './interactions';

configure({ asyncUtilTimeout: 15_000 });

beforeEach(() => {
  mockAppState();
  // Responses of the real server arrive outside act(), so React must schedule renders itself.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(() => jest.useRealTimers());
