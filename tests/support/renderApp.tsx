import { act, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';

import { AppProviders } from '@/components/app/AppProviders';
import { openMemberSession } from '@/services/session/memberSession';
import { SessionManager } from '@/services/session/sessionManager';
import { writeSession } from '@/storage/sessionStorage';

import { createAccount, openHeadlessSession } from './accounts';
import { createTestServices } from './testServices';

/** Starts the real routes on `services`, with whatever its storage holds. */
export async function launchApp(services = createTestServices(), route = '/') {
  const sessionManager = new SessionManager(services);
  await sessionManager.loadSession();
  await render(
    <AppProviders services={services} sessionManager={sessionManager}>
      <ExpoRoot context={getMockContext('./app')} location={route} />
    </AppProviders>,
  );
  await waitFor(() => expect(screen.queryAllByText(/./)).not.toHaveLength(0));

  const app = {
    services,
    sessionManager,
    get member() {
      return sessionManager.state.getState().member;
    },
    get store() {
      return app.member.store;
    },
    setOnline: (isOnline) => act(async () => services.network.setOnline(isOnline)),
    syncRecords: () => act(() => app.member.sync.syncRecordsOrThrow()),
    /** Discards all state in memory and launches again from storage. Returns the new app. */
    async restart(nextRoute = '/') {
      await screen.unmount();
      await app.member?.persister.close();
      return launchApp(services, nextRoute);
    },
  };
  return app;
}

/** Stores a signed-in, restored session in `services`, plus the records that `seed` saves. */
export async function storeSession(services, account, seed) {
  const storedSession = { userId: account.userId, email: account.email, isNew: account.isNew };
  await writeSession(services.storage, storedSession);
  await services.tokenStore.setToken(account.token);
  const session = await openMemberSession(services, storedSession, account.token);
  await session.sync.syncRecordsOrThrow();
  await seed?.(session.store, services);
  await session.persister.close();
}

/** Launches the app signed in. Without `account`, it creates one from the `profile` overrides. */
export async function renderApp({
  route = '/',
  profile = {},
  account = undefined,
  seed = undefined,
  services = createTestServices(),
  isOnline = true,
} = {}) {
  account ??= await createAccount(profile);
  await storeSession(services, account, seed);
  services.network.setOnline(isOnline);
  return Object.assign(await launchApp(services, route), { account });
}

/** Syncs `app`, and returns the records of `type` that a second phone then pulls. */
export async function listSyncedRecords(app, type) {
  await app.syncRecords();
  return (await openHeadlessSession(app.account)).store.listRecords(type);
}
