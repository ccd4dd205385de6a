import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { Haptics } from '@/services/device/haptics';

export function createExpoHaptics(): Haptics {
  return {
    playSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
    playTap: () => void selectionAsync(),
  };
}
