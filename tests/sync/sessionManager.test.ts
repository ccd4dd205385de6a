import { SessionManager } from '@/services/session/sessionManager';

import { createAccount, TEST_CODE } from '../support/accounts';
import { seedPhoto } from '../support/roomFixtures';
import { createHttpError, createTestServices, sendRequest } from '../support/testServices';

const EMPTY_DEVICE = { storageKeys: [], photoUris: [], token: null };

let account;
let services;
let sessionManager;
let member;

async function signIn({ email }) {
  await sessionManager.verifyLoginCode({ email, code: TEST_CODE });
  return sessionManager.state.getState().member;
}

async function readDevice() {
  return {
    storageKeys: await services.storage.getAllKeys(),
    photoUris: services.photoFiles.listUris(),
    token: await services.tokenStore.getToken(),
  };
}

/** Suspends the next call of `target[methodName]`. Resolves, at that call, to its resume function. */
function suspendNextCall(target, methodName) {
  const method = target[methodName];
  return new Promise((onSuspended) => {
    target[methodName] = async (...args) => {
      target[methodName] = method;
      await new Promise((resumeCall) => onSuspended(resumeCall));
      return method(...args);
    };
  });
}

beforeEach(async () => {
  account = await createAccount();
  services = createTestServices();
  sessionManager = new SessionManager(services);
  member = await signIn(account);
  await member.sync.syncRecordsOrThrow();
  const [uri] = await services.photoPicker.pickPhotos(1);
  await services.photoFiles.savePhoto(seedPhoto(member.store).id, uri);
});

describe('sign-out', () => {
  it.each([
    ['tokenStore', 'removeToken'],
    ['photoFiles', 'deletePhoto'],
    ['storage', 'multiRemove'],
  ])('is finished by the next launch after a kill at %s.%s', async (serviceName, methodName) => {
    const suspension = suspendNextCall(services[serviceName], methodName);
    services.network.setOnline(false);
    void sessionManager.signOut(member);
    await suspension;

    await new SessionManager(services).loadSession();

    expect(await readDevice()).toEqual(EMPTY_DEVICE);
  });

  it('wipes a device whose disk is full', async () => {
    jest.spyOn(services.storage, 'multiSet').mockRejectedValue(new Error('disk full'));

    await sessionManager.signOut(member);

    expect(await readDevice()).toEqual(EMPTY_DEVICE);
  });

  it('stores nothing from a sync response that arrives afterwards', async () => {
    services.handleRequest = async (config) => {
      const response = await sendRequest(config);
      if (config.url === '/sync') await sessionManager.signOut(member);
      return response;
    };

    await member.sync.syncRecords();

    expect(await readDevice()).toEqual(EMPTY_DEVICE);
  });

  it('does not remove the session of a member who signs in during the wipe', async () => {
    const nextAccount = await createAccount();
    const suspension = suspendNextCall(services.photoFiles, 'clearCaches');
    const signOut = sessionManager.signOut(member);
    const resumeWipe = await suspension;
    services.handleRequest = (config) => sendRequest(config).finally(() => setTimeout(resumeWipe));

    await Promise.all([signOut, signIn(nextAccount)]);
    await sessionManager.loadSession();

    expect(sessionManager.state.getState().member?.userId).toBe(nextAccount.userId);
  });
});

it('ignores a 401 for a session that has ended', async () => {
  await sessionManager.signOut(member);
  const nextMember = await signIn(await createAccount());
  services.handleRequest = (config) =>
    Promise.reject(createHttpError(config, 401, 'account_deleted'));

  await member.sync.syncRecords();

  expect(await services.tokenStore.getToken()).toBe(nextMember.token);
});

it('wipes the data kept after a 401 once its address has a new account', async () => {
  await account.api.post('/auth/logout', { scope: 'others' });
  await member.sync.syncRecords();
  await account.api.delete('/account');

  await signIn(account);

  const { storageKeys, photoUris } = await readDevice();
  expect(storageKeys.join()).not.toContain(account.userId);
  expect(photoUris).toEqual([]);
});

it('opens one store for concurrent loads', async () => {
  const onStateChange = jest.fn();
  const restartedManager = new SessionManager(services);
  restartedManager.state.subscribe(onStateChange);

  await Promise.all([restartedManager.loadSession(), restartedManager.loadSession()]);

  expect(onStateChange).toHaveBeenCalledTimes(1);
});
