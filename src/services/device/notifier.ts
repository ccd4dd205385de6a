/** `requestable`: the system prompt can be shown. `blocked`: only system settings can grant it. */
export type NotificationPermission = 'granted' | 'requestable' | 'blocked';

/** The on-device scheduler of the daily reminder. */
export interface Notifier {
  /** Replaces the reminder with one that repeats at `time` ("HH:mm") on the device's clock. */
  scheduleDaily(time: string): Promise<void>;
  /** Removes the scheduled reminder and any that was already delivered. */
  cancel(): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSystemSettings(): Promise<void>;
}
