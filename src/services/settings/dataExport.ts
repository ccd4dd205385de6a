import { getAuthorizationHeaders } from '@/services/api/client';
import type { AppServices } from '@/services/device/appServices';
import type { DownloadRequest } from '@/services/device/fileSharing';
import { getToday } from '@/services/profile';
import type { MemberSession } from '@/services/session/memberSession';

/** Syncs, so that the export is current, then downloads it. Resolves to the URI of the ZIP. */
export async function downloadExport(
  { apiUrl, fileSharing }: AppServices,
  { sync, store, token }: MemberSession,
  options: Pick<DownloadRequest, 'onProgress' | 'signal'>,
): Promise<string> {
  await sync.syncRecordsOrThrow();
  // An export is not deleted after sharing, because the receiving app can still be reading it.
  await fileSharing.deleteDownloads();
  return fileSharing.downloadFile({
    url: `${apiUrl}/account/export`,
    headers: getAuthorizationHeaders(token),
    fileName: `sunpatch-${getToday(store)}.zip`,
    ...options,
  });
}
