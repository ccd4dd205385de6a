import axios from 'axios';

import type { FileSharing } from '@/services/device/fileSharing';

export interface SharedFile {
  uri: string;
  mimeType: string;
  /** Set for a file from `downloadFile`, whose `uri` is its file name. */
  content?: ArrayBuffer;
}

/** Keeps downloads in memory, and calls `onShare` in place of the share sheet. */
export function createFileSharingStandIn(onShare: (file: SharedFile) => void): FileSharing {
  const downloads = new Map<string, ArrayBuffer>();
  return {
    async downloadFile({ url, headers, fileName, onProgress, signal }) {
      const { data } = await axios.get<ArrayBuffer>(url, {
        adapter: ['http', 'xhr'],
        headers,
        signal,
        responseType: 'arraybuffer',
        onDownloadProgress: ({ progress = 0 }) => onProgress(progress),
      });
      downloads.set(fileName, data);
      return fileName;
    },
    shareFile: async (uri, mimeType) => onShare({ uri, mimeType, content: downloads.get(uri) }),
    deleteDownloads: async () => downloads.clear(),
  };
}

export function saveFileInBrowser({ uri, mimeType, content }: SharedFile): void {
  const link = document.createElement('a');
  link.href = content ? URL.createObjectURL(new Blob([content], { type: mimeType })) : uri;
  link.download = content ? uri : 'photo';
  link.click();
}
