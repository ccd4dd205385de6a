import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

import type { Haptics } from '../haptics';

export function createExpoHaptics(): Haptics {
  return {
    playSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
    playTap: () => void selectionAsync(),
  };
}
