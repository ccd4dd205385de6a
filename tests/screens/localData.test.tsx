import { screen, waitFor } from '@testing-library/react-native';

import { addGoal } from '@/services/goals/goals';
import { getProgress } from '@/services/xpAwards';

import { createAccount, openHeadlessSession } from '../support/accounts';
import { addGoalThroughScreen } from '../support/goalSteps';
import { pressButton, pressControl } from '../support/interactions';
import { seedJournalEntry } from '../support/learnFixtures';
import { launchApp, renderApp, storeSession } from '../support/renderApp';
import { signInThroughScreens } from '../support/signInSteps';
import { createNetworkError, createTestServices, sendRequest } from '../support/testServices';

it('regression case 6: offline goals survive a restart and sync once', async () => {
  const offlineApp = await renderApp({ isOnline: false });
  await addGoalThroughScreen('First');
  await addGoalThroughScreen('Second');
  await pressControl('checkbox', 'First');

  const app = await offlineApp.restart();
  await app.setOnline(true);
  await app.syncRecords();
  await app.syncRecords();

  const secondPhone = await openHeadlessSession(offlineApp.account);
  for (const { store } of [app, secondPhone]) {
    expect(store.listRecords('goal')).toHaveLength(2);
    expect(getProgress(store).totalXp).toBe(10);
  }
});

it('regression case 8: a failed read offers a retry and overwrites nothing', async () => {
  const services = createTestServices();
  await storeSession(services, await createAccount(), (store) => {
    for (const text of ['a', 'b', 'c']) seedJournalEntry(store, { text });
  });
  jest.spyOn(services.storage, 'multiGet').mockRejectedValueOnce(new Error('read failed'));
  const multiSet = jest.spyOn(services.storage, 'multiSet');
  const multiRemove = jest.spyOn(services.storage, 'multiRemove');

  const app = await launchApp(services);
  expect([...multiSet.mock.calls, ...multiRemove.mock.calls]).toEqual([]);
  await pressButton('Try again');
  await screen.findByText('Today’s goals');

  expect(app.store.listRecords('journalEntry')).toHaveLength(3);
});

it('offers Support after a failed read', async () => {
  const services = createTestServices();
  await storeSession(services, await createAccount());
  jest.spyOn(services.storage, 'multiGet').mockRejectedValueOnce(new Error('read failed'));
  await launchApp(services);

  await pressButton('Need support right now?');

  expect(await screen.findByText('In an emergency')).toBeOnTheScreen();
});

it('offers sign-out after a failed restore', async () => {
  const services = createTestServices();
  services.handleRequest = (config) =>
    config.url === '/sync' ? Promise.reject(createNetworkError(config)) : sendRequest(config);
  await launchApp(services);
  await signInThroughScreens((await createAccount()).email);

  await pressButton('Sign out');

  expect(await screen.findByLabelText('Your e-mail')).toBeOnTheScreen();
});

it('reports a full disk and saves the goal once there is space', async () => {
  const app = await renderApp({ isOnline: false });
  const multiSet = jest
    .spyOn(app.services.storage, 'multiSet')
    .mockRejectedValue(new Error('disk full'));
  await addGoalThroughScreen('Typed on a full disk');
  await screen.findByRole('button', { name: 'Try again' });

  multiSet.mockRestore();
  await pressButton('Try again');
  await waitFor(() => expect(screen.queryAllByText(/storage may be full/)).toHaveLength(0));
  await app.restart();

  expect(screen.getByRole('checkbox', { name: 'Typed on a full disk' })).toBeOnTheScreen();
});

it('removes a token that has no stored session, as after a reinstall', async () => {
  const services = createTestServices();
  await services.tokenStore.setToken('left-in-keychain');

  await launchApp(services);

  expect(await services.tokenStore.getToken()).toBeNull();
});

describe('after a 401', () => {
  async function revokeTokenWithUnsyncedGoal() {
    const app = await renderApp({
      isOnline: false,
      seed: (store) => addGoal(store, { title: 'Unsynced' }),
    });
    await app.account.api.post('/auth/logout', {});
    await app.setOnline(true);
    await screen.findByText(/Please sign in again/);
    return app;
  }

  it('restores the unsynced records for the same member', async () => {
    const app = await revokeTokenWithUnsyncedGoal();

    await signInThroughScreens(app.account.email);

    expect(await screen.findByRole('checkbox', { name: 'Unsynced' })).toBeOnTheScreen();
  });

  it('hides the unsynced records from another member', async () => {
    await revokeTokenWithUnsyncedGoal();

    await signInThroughScreens((await createAccount()).email);

    expect(await screen.findByText('Add one small step for today')).toBeOnTheScreen();
  });
});
