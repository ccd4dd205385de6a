import { screen, waitFor } from '@testing-library/react-native';

import { pressButton, pressControl, setAppState } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createTestServices } from '../support/testServices';

async function renderSettings(reminderTime, notifierOverrides = {}) {
  const services = createTestServices();
  const notifier = Object.assign(services.notifier, notifierOverrides);
  const app = await renderApp({ route: '/settings', profile: { reminderTime }, services });
  return { app, notifier };
}

function countCalls(notifier, method) {
  return notifier.calls.filter((call) => call.method === method).length;
}

describe('daily reminder', () => {
  it('is scheduled from the profile at launch', async () => {
    const { notifier } = await renderSettings('20:00');

    await waitFor(() => expect(notifier.scheduledTime).toBe('20:00'));
  });

  it('is scheduled for the time chosen in Settings', async () => {
    const { notifier } = await renderSettings(null);
    await pressButton('Daily reminder, Off');

    await pressControl('radio', 'Evening');
    await pressButton('1 hour later');
    await pressButton('5 minutes earlier');
    await pressButton('Save reminder');

    await waitFor(() => expect(notifier.scheduledTime).toBe('19:55'));
  });

  it('is cancelled when turned off', async () => {
    const { notifier } = await renderSettings('20:00', {
      permission: 'granted',
      scheduledTime: '20:00',
    });
    await pressButton('Daily reminder, 8:00 pm');

    await pressButton('Turn reminder off');

    await waitFor(() => expect(notifier.scheduledTime).toBeNull());
  });

  it('shows a message when scheduling fails', async () => {
    await renderSettings('20:00', {
      scheduleDaily: () => Promise.reject(new Error('alarm failed')),
    });

    expect(await screen.findByText(/We couldn’t update your reminder/)).toBeOnTheScreen();
  });
});

describe('notification permission', () => {
  it('is not requested without a reminder', async () => {
    const { notifier } = await renderSettings(null);

    await waitFor(() => expect(notifier.calls).toEqual([{ method: 'cancel' }]));
  });

  it('is not requested again at the launch after a refusal', async () => {
    const { app, notifier } = await renderSettings('20:00', { promptResult: 'requestable' });
    await waitFor(() => expect(countCalls(notifier, 'requestPermission')).toBe(1));

    await app.restart('/settings');
    await screen.findByText('Notifications are off');

    expect(countCalls(notifier, 'requestPermission')).toBe(1);
  });

  it('offers the system settings when blocked', async () => {
    const { notifier } = await renderSettings('20:00', { permission: 'blocked' });

    await pressButton('Open settings');

    expect(countCalls(notifier, 'openSystemSettings')).toBe(1);
  });

  it('starts the reminder when granted in the system settings', async () => {
    const { notifier } = await renderSettings('20:00', { permission: 'blocked' });
    await screen.findByText('Notifications are off');

    await setAppState('background');
    notifier.permission = 'granted';
    await setAppState('active');

    await waitFor(() => expect(notifier.scheduledTime).toBe('20:00'));
  });
});
