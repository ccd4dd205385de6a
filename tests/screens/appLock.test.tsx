import { act, screen, waitFor } from '@testing-library/react-native';

import { isAppLockEnabledValue } from '@/services/appLock/appLock';

import { createAccount } from '../support/accounts';
import { pressButton, pressControl, setAppState } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { signInThroughScreens } from '../support/signInSteps';
import { createTestServices } from '../support/testServices';

const HOME_HEADING = 'Today’s goals';
let services;

beforeEach(() => {
  services = createTestServices();
  services.screenLock.authenticateOwner = jest.fn().mockResolvedValue(false);
});

function renderLockedApp() {
  return renderApp({ services, seed: (store) => store.setLocalValue(isAppLockEnabledValue, true) });
}

it('hides the content at launch while authentication fails', async () => {
  await renderLockedApp();

  expect(screen.getByText('Sunpatch is locked')).toBeOnTheScreen();
  expect(screen.queryByText(HOME_HEADING)).toBeNull();
});

it('shows the content after authentication', async () => {
  await renderLockedApp();
  services.screenLock.authenticateOwner.mockResolvedValue(true);

  await pressButton('Unlock');

  expect(await screen.findByText(HOME_HEADING)).toBeOnTheScreen();
});

it('opens Support while locked', async () => {
  await renderLockedApp();

  await pressButton('Need support right now?');

  expect(screen.getByRole('heading', { name: 'Support' })).toBeOnTheScreen();
});

it('hides an open sheet in the background', async () => {
  services.screenLock.authenticateOwner.mockResolvedValueOnce(true);
  await renderLockedApp();
  await pressButton('Add goal');
  await screen.findByText('New goal');

  await setAppState('background');

  expect(screen.queryByText('New goal', { includeHiddenElements: true })).toBeNull();
});

it('does not prompt again when a cancelled prompt returns the app to the foreground', async () => {
  await renderLockedApp();

  await setAppState('background');
  await setAppState('active');

  expect(services.screenLock.authenticateOwner).toHaveBeenCalledTimes(1);
});

it('unlocks when the device no longer has a passcode', async () => {
  services.screenLock.isEnrolled = async () => false;

  await renderLockedApp();

  expect(await screen.findByText(HOME_HEADING)).toBeOnTheScreen();
});

it('hides the app switcher preview once enabled', async () => {
  services.screenLock.authenticateOwner.mockResolvedValue(true);
  await renderApp({ services, route: '/settings' });

  await pressControl('switch', 'App lock');

  await waitFor(() => expect(services.screenLock.isHiddenInAppSwitcher).toBe(true));
});

it('explains that enabling needs a device passcode', async () => {
  services.screenLock.isEnrolled = async () => false;
  await renderApp({ services, route: '/settings' });

  await pressControl('switch', 'App lock');

  expect(await screen.findByText(/first set a passcode/)).toBeOnTheScreen();
});

it('does not apply the lock of a revoked session to the next member', async () => {
  const app = await renderLockedApp();
  await app.account.api.post('/auth/logout', {});
  await setAppState('active');
  await signInThroughScreens((await createAccount()).email);
  await screen.findByText(HOME_HEADING);

  await act(async () => app.store.setLocalValue(isAppLockEnabledValue, true));

  expect(screen.getByText(HOME_HEADING)).toBeOnTheScreen();
});
