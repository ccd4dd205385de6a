import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenLock } from '@/services/device/screenLock';

const MAX_BLUR_INTENSITY = 1;

function setHiddenInAppSwitcher(isHidden: boolean): Promise<void> {
  if (Platform.OS === 'ios') {
    return isHidden
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : disableAppSwitcherProtectionAsync();
  }
  // Android blanks the preview through FLAG_SECURE, which also blocks screenshots.
  return isHidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
}

export function createExpoScreenLock(): ScreenLock {
  return {
    isEnrolled: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
    authenticateOwner: async (promptMessage) =>
      (await authenticateAsync({ promptMessage })).success,
    setHiddenInAppSwitcher,
  };
}
