import * as Notifications from 'expo-notifications';

import { createExpoNotifier } from './notifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DAILY: 'daily' },
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
}));

const notifications = jest.mocked(Notifications);

async function scheduleRequest(time: string) {
  await createExpoNotifier().scheduleDaily(time);
  return notifications.scheduleNotificationAsync.mock.lastCall![0];
}

describe('createExpoNotifier', () => {
  afterEach(() => {
    jest.useRealTimers();
    jest.clearAllMocks();
  });

  it.each(['2027-03-27T12:00:00Z', '2027-03-28T12:00:00Z'])(
    'regression case 4: schedules 20:00 by hour and minute around a daylight-saving change (%s)',
    async (instant) => {
      jest.useFakeTimers({ now: new Date(instant) });

      const { trigger } = await scheduleRequest('20:00');

      expect(trigger).toEqual({ type: 'daily', hour: 20, minute: 0, channelId: 'daily-reminder' });
    },
  );

  it('creates the Android channel that the trigger names', async () => {
    const { trigger } = await scheduleRequest('20:00');

    const [channelId] = notifications.setNotificationChannelAsync.mock.lastCall!;
    expect(trigger).toMatchObject({ channelId });
  });

  it('reuses one identifier, so that a new time replaces the previous one', async () => {
    const requests = [await scheduleRequest('08:00'), await scheduleRequest('20:00')];

    expect(requests.map(({ identifier }) => identifier)).toEqual([
      'daily-reminder',
      'daily-reminder',
    ]);
  });

  it('cancels the request that it scheduled', async () => {
    const { identifier } = await scheduleRequest('20:00');

    await createExpoNotifier().cancel();

    expect(notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(identifier);
  });

  it('keeps the purpose of the app out of the notification text', async () => {
    const { content } = await scheduleRequest('20:00');

    expect(`${content.title} ${content.body}`).not.toMatch(/hoard|clutter|tidy|belongings|CBT/i);
  });

  it.each([
    ['granted', true, 'granted'],
    ['undetermined', true, 'requestable'],
    ['denied', true, 'requestable'],
    ['denied', false, 'blocked'],
  ])('maps status %s with canAskAgain %s to %s', async (status, canAskAgain, expected) => {
    notifications.getPermissionsAsync.mockResolvedValue({
      status,
      canAskAgain,
    } as Notifications.NotificationPermissionsStatus);

    await expect(createExpoNotifier().getPermission()).resolves.toBe(expected);
  });
});
