import type { KeyValueStorage } from './keyValueStorage';

const SESSION_KEY = 'session';

/** Identifies the member whose data this device holds. It outlives an expired token. */
export interface StoredSession {
  userId: string;
  email: string;
  /** True if the account had no Profile at sign-in. */
  isNew: boolean;
  /** True from the start of a wipe, so that the next launch finishes an interrupted one. */
  isWipePending?: boolean;
}

export async function readSession(storage: KeyValueStorage): Promise<StoredSession | null> {
  const json = (await storage.multiGet([SESSION_KEY]))[0]?.[1];
  return json ? (JSON.parse(json) as StoredSession) : null;
}

export function writeSession(storage: KeyValueStorage, session: StoredSession): Promise<void> {
  return storage.multiSet([[SESSION_KEY, JSON.stringify(session)]]);
}

export function removeSession(storage: KeyValueStorage): Promise<void> {
  return storage.multiRemove([SESSION_KEY]);
}
