import type { ScreenLock } from '@/services/device/screenLock';

export interface ScreenLockStandIn extends ScreenLock {
  isHiddenInAppSwitcher: boolean;
}

/** `answerPrompt` decides the result of each authentication. */
export function createScreenLockStandIn(
  answerPrompt: (promptMessage: string) => boolean,
): ScreenLockStandIn {
  const standIn: ScreenLockStandIn = {
    isHiddenInAppSwitcher: false,
    isEnrolled: async () => true,
    authenticateOwner: async (promptMessage) => answerPrompt(promptMessage),
    setHiddenInAppSwitcher: async (isHidden) => {
      standIn.isHiddenInAppSwitcher = isHidden;
    },
  };
  return standIn;
}
