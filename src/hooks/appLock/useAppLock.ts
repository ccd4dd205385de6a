import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState, Keyboard } from 'react-native';

import { useServices } from '@/hooks/useServices';
import { useSessionSelector } from '@/hooks/useSessionSelector';
import { isAppLockEnabledValue, requestUnlock } from '@/services/appLock/appLock';

/** While app lock is enabled, locks at launch and in the background, and prompts on return. */
export function useAppLock(): { isLocked: boolean; unlockApp: () => void } {
  const { screenLock } = useServices();
  const isEnabled = useSessionSelector((store) => store.getLocalValue(isAppLockEnabledValue));
  const [isLocked, setIsLocked] = useState(isEnabled);
  // A lock ends with its session, so the next member does not inherit it.
  if (isLocked && !isEnabled) setIsLocked(false);
  // Android's passcode prompt sends the app to the background, so an automatic prompt on every
  // return would loop. There is one automatic prompt per lock.
  const hasPrompted = useRef(false);

  const unlockApp = useCallback(() => {
    hasPrompted.current = true;
    void requestUnlock(screenLock).then((isAllowed) => {
      if (isAllowed) setIsLocked(false);
    });
  }, [screenLock]);

  useEffect(() => {
    if (!isEnabled) return;
    void screenLock.setHiddenInAppSwitcher(true);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'background') return;
      Keyboard.dismiss();
      setIsLocked(true);
    });
    return () => {
      subscription.remove();
      void screenLock.setHiddenInAppSwitcher(false);
    };
  }, [isEnabled, screenLock]);

  useEffect(() => {
    if (!isLocked) return;
    hasPrompted.current = false;
    function promptIfActive(): void {
      if (AppState.currentState === 'active' && !hasPrompted.current) unlockApp();
    }
    promptIfActive();
    const subscription = AppState.addEventListener('change', promptIfActive);
    return () => subscription.remove();
  }, [isLocked, unlockApp]);

  return { isLocked, unlockApp };
}
