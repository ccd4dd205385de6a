import { createApiClient, type ApiClient } from '@/services/api/client';
import type { AppServices } from '@/services/device/appServices';
import { SyncClient } from '@/services/sync/syncClient';
import { RecordStore } from '@/storage/recordStore';
import type { StoredSession } from '@/storage/sessionStorage';
import { readMemberData } from '@/storage/storageFormat';
import { StorePersister } from '@/storage/storePersister';

/** Everything that belongs to the signed-in member. */
export interface MemberSession extends StoredSession {
  token: string;
  api: ApiClient;
  store: RecordStore;
  persister: StorePersister;
  sync: SyncClient;
}

export async function openMemberSession(
  services: Pick<AppServices, 'apiUrl' | 'httpAdapter' | 'storage'>,
  storedSession: StoredSession,
  token: string,
): Promise<MemberSession> {
  const store = new RecordStore(await readMemberData(services.storage, storedSession.userId));
  const persister = new StorePersister(services.storage, storedSession.userId, store);
  const api = createApiClient(services, token);
  const sync = new SyncClient(api, store, persister);
  return { ...storedSession, token, api, store, persister, sync };
}
