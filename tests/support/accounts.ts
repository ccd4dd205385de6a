import { randomUUID } from 'node:crypto';

import axios, { type AxiosInstance } from 'axios';

import type { Schemas } from '@/logic/records';
import { openMemberSession, type MemberSession } from '@/services/session/memberSession';
import { listChanges } from '@/services/sync/pushBatch';
import type { RecordStore } from '@/storage/recordStore';

import { createMemoryStorage } from '../../dev/standIns/keyValueStorage';
import { getSharedServer } from './testServer';

export const TEST_CODE = '000000';

export type TestAccount = Schemas['Session'] & { email: string; api: AxiosInstance };

export function createTestEmail(): string {
  return `${randomUUID()}@sunpatch.test`;
}

/** Signs in through the API. Each call gets a new device token. */
export async function signInAccount(email: string): Promise<TestAccount> {
  const api = axios.create({ baseURL: getSharedServer().apiUrl, adapter: 'http' });
  const { data } = await api.post<Schemas['Session']>('/auth/verify', { email, code: TEST_CODE });
  api.defaults.headers.Authorization = `Bearer ${data.token}`;
  return { ...data, email, api };
}

/** Creates an onboarded account: Robin, in UTC, with a cat named Miso. */
export async function createAccount(
  overrides: Partial<Schemas['OnboardingRequest']> = {},
): Promise<TestAccount> {
  const account = await signInAccount(createTestEmail());
  await account.api.post('/profile', {
    displayName: 'Robin',
    timezone: 'UTC',
    reminderTime: null,
    pet: { name: 'Miso', species: 'cat' },
    ...overrides,
  });
  return { ...account, isNew: false };
}

/** Opens a synced store and sync client for `account`, as another phone without a UI. */
export async function openHeadlessSession(account: TestAccount): Promise<MemberSession> {
  const session = await openMemberSession(
    { apiUrl: getSharedServer().apiUrl, httpAdapter: 'http', storage: createMemoryStorage() },
    account,
    account.token,
  );
  await session.sync.syncRecordsOrThrow();
  return session;
}

/** Pushes the records that `seed` saves to the server. */
export async function seedAccount(
  account: TestAccount,
  seed: (store: RecordStore) => unknown,
): Promise<void> {
  const session = await openHeadlessSession(account);
  await seed(session.store);
  await session.sync.syncRecordsOrThrow();
  const [rejectedChange] = listChanges(session.store, 'rejected');
  if (rejectedChange) throw new Error(`server rejected ${JSON.stringify(rejectedChange)}`);
}
