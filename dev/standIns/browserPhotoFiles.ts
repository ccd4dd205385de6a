import { createStore, del, get, keys, set } from 'idb-keyval';

import type { PhotoFiles } from '@/services/device/photoFiles';

async function readBlob(uri: string, headers?: Record<string, string>): Promise<Blob> {
  const response = await fetch(uri, { headers });
  if (!response.ok) throw new Error(`GET ${uri} returned status ${response.status}`);
  return response.blob();
}

/** Keeps photos in IndexedDB, so that they survive a reload. */
export function createBrowserPhotoFiles(): PhotoFiles {
  const blobStore = createStore('sunpatch-photos', 'photos');
  const objectUrls = new Map<string, string>();

  return {
    savePhoto: async (photoId, sourceUri) => set(photoId, await readBlob(sourceUri), blobStore),

    async downloadPhoto(photoId, url, headers) {
      const blob = await readBlob(url, headers);
      await set(photoId, blob, blobStore);
      return URL.createObjectURL(blob);
    },

    async getPhotoUri(photoId) {
      const blob = await get<Blob>(photoId, blobStore);
      if (!blob) return null;
      const objectUrl = objectUrls.get(photoId) ?? URL.createObjectURL(blob);
      objectUrls.set(photoId, objectUrl);
      return objectUrl;
    },

    listPhotoIds: () => keys<string>(blobStore),
    deletePhoto: (photoId) => del(photoId, blobStore),

    async clearCaches() {
      objectUrls.forEach((objectUrl) => URL.revokeObjectURL(objectUrl));
      objectUrls.clear();
    },

    deleteTemporaryFile: async (uri) => URL.revokeObjectURL(uri),
    getByteCount: async (uri) => (await readBlob(uri)).size,

    async createUploadForm(uri) {
      const form = new FormData();
      form.append('file', await readBlob(uri), 'photo.jpg');
      return form;
    },
  };
}
