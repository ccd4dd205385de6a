import type { NotificationPermission, Notifier } from '@/services/device/notifier';

type NotifierCall =
  | { method: 'scheduleDaily'; time: string }
  | { method: 'cancel' | 'requestPermission' | 'openSystemSettings' };

export interface NotifierStandIn extends Notifier {
  /** Every call that has a side effect on a phone, oldest first. */
  readonly calls: NotifierCall[];
  scheduledTime: string | null;
  permission: NotificationPermission;
  /** The permission that results from showing the system prompt. */
  promptResult: NotificationPermission;
}

/** Records its calls and delivers nothing. */
export function createNotifierStandIn(
  permission: NotificationPermission = 'requestable',
): NotifierStandIn {
  const notifier: NotifierStandIn = {
    calls: [],
    scheduledTime: null,
    permission,
    promptResult: 'granted',

    async scheduleDaily(time) {
      notifier.calls.push({ method: 'scheduleDaily', time });
      notifier.scheduledTime = time;
    },

    async cancel() {
      notifier.calls.push({ method: 'cancel' });
      notifier.scheduledTime = null;
    },

    getPermission: async () => notifier.permission,

    async requestPermission() {
      notifier.calls.push({ method: 'requestPermission' });
      if (notifier.permission === 'requestable') {
        notifier.permission = notifier.promptResult;
      }
      return notifier.permission;
    },

    async openSystemSettings() {
      notifier.calls.push({ method: 'openSystemSettings' });
    },
  };
  return notifier;
}
