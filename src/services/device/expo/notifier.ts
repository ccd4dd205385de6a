import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import { parseReminderTime } from '@/logic/reminders/reminderTime';
import type { NotificationPermission, Notifier } from '@/services/device/notifier';

const CHANNEL_ID = 'daily-reminder';
// Scheduling with an existing identifier replaces that request, so reminders never accumulate.
const NOTIFICATION_ID = 'daily-reminder';

// Shown on the lock screen, so it must not reveal what the app is for.
const REMINDER_CONTENT = {
  title: 'A little time for you',
  body: 'One small step is plenty, whenever you’re ready.',
};

function convertPermissionStatus({
  status,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status === 'granted') return 'granted';
  // Android 13 reports `denied` before the first prompt, so only canAskAgain identifies a refusal.
  return canAskAgain ? 'requestable' : 'blocked';
}

/** Android needs the channel both to show its permission prompt and to deliver. No-op on iOS. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Daily reminder',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export function createExpoNotifier(): Notifier {
  return {
    async scheduleDaily(time) {
      await createChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: NOTIFICATION_ID,
        content: REMINDER_CONTENT,
        // A calendar trigger keeps its wall-clock time across daylight-saving changes.
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DAILY,
          channelId: CHANNEL_ID,
          ...parseReminderTime(time),
        },
      });
    },

    async cancel() {
      await Notifications.cancelScheduledNotificationAsync(NOTIFICATION_ID);
      await Notifications.dismissNotificationAsync(NOTIFICATION_ID);
    },

    async getPermission() {
      return convertPermissionStatus(await Notifications.getPermissionsAsync());
    },

    async requestPermission() {
      await createChannel();
      return convertPermissionStatus(await Notifications.requestPermissionsAsync());
    },

    openSystemSettings: () => Linking.openSettings(),
  };
}
