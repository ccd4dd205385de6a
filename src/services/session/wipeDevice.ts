import type { AppServices } from '@/services/device/appServices';
import { deleteMemberPhotos } from '@/services/photos/deleteMemberPhotos';
import { RecordStore } from '@/storage/recordStore';
import { removeSession, writeSession, type StoredSession } from '@/storage/sessionStorage';
import { readMemberData, removeMemberData } from '@/storage/storageFormat';

/**
 * Removes the token, reminder, files and records of `session` from this device. It is safe to
 * repeat after an interruption. Without `openStore`, it reads the member's data from storage.
 */
export async function wipeDevice(
  { storage, tokenStore, notifier, fileSharing, photoFiles }: AppServices,
  { userId, email, isNew }: StoredSession,
  openStore?: RecordStore,
): Promise<void> {
  // This write fails on a full disk, which must not prevent the wipe.
  await Promise.allSettled([writeSession(storage, { userId, email, isNew, isWipePending: true })]);
  await tokenStore.removeToken();
  await notifier.cancel();
  await fileSharing.deleteDownloads();
  // The records identify the photos, and the session identifies the records, hence this order.
  const store = openStore ?? new RecordStore(await readMemberData(storage, userId));
  await deleteMemberPhotos(photoFiles, store);
  await removeMemberData(storage, userId);
  await removeSession(storage);
}
