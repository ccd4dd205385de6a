import type { ScreenLock } from '@/services/device/screenLock';
import { defineLocalValue } from '@/storage/localValues';

export const isAppLockEnabledValue = defineLocalValue('isAppLockEnabled', false);

/**
 * Resolves to true if the app may unlock. A device whose passcode was removed unlocks without a
 * prompt: removal required that passcode, and refusing would lock the member out permanently.
 */
export async function requestUnlock(screenLock: ScreenLock): Promise<boolean> {
  return !(await screenLock.isEnrolled()) || screenLock.authenticateOwner('Unlock Sunpatch');
}
