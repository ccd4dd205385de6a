import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharing } from '@/services/device/fileSharing';

function getDownloadDirectory(): Directory {
  return new Directory(Paths.cache, 'downloads');
}

export function createExpoFileSharing(): FileSharing {
  return {
    async downloadFile({ url, headers, fileName, onProgress, signal }) {
      const directory = getDownloadDirectory();
      directory.create({ idempotent: true });
      const file = await File.downloadFileAsync(url, new File(directory, fileName), {
        headers,
        signal,
        idempotent: true,
        // totalBytes is -1 if a proxy removed Content-Length.
        onProgress: ({ bytesWritten, totalBytes }) =>
          onProgress(Math.max(0, bytesWritten / totalBytes)),
      });
      return file.uri;
    },
    shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
    async deleteDownloads() {
      const directory = getDownloadDirectory();
      if (directory.exists) directory.delete();
    },
  };
}
