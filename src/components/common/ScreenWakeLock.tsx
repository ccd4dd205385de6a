import { useKeepAwake } from 'expo-keep-awake';

/** Prevents the screen timeout while it is mounted. */
export function ScreenWakeLock(): null {
  // Android rejects the release if the activity is already destroyed, which frees the lock anyway.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
