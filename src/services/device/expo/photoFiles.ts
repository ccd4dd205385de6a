import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import type { PhotoFiles } from '@/services/device/photoFiles';

const PHOTO_EXTENSION = '.jpg';
const DOWNLOAD_DIRECTORY_NAME = 'PhotoDownloads';
// expo-camera, expo-image-picker and expo-image-manipulator choose the first three names.
const TEMPORARY_DIRECTORY_NAMES = [
  'Camera',
  'ImagePicker',
  'ImageManipulator',
  DOWNLOAD_DIRECTORY_NAME,
];

function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, 'photos');
}

function getPhotoFile(photoId: string): File {
  return new File(getPhotoDirectory(), photoId + PHOTO_EXTENSION);
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

export function createExpoPhotoFiles(): PhotoFiles {
  return {
    async savePhoto(photoId, sourceUri) {
      getPhotoDirectory().create({ idempotent: true });
      await new File(sourceUri).copy(getPhotoFile(photoId), { overwrite: true });
    },

    async downloadPhoto(photoId, url, headers) {
      // Android leaves a partial file after a failure, so the download goes to the cache first.
      const downloadDirectory = new Directory(Paths.cache, DOWNLOAD_DIRECTORY_NAME);
      downloadDirectory.create({ idempotent: true });
      const file = new File(downloadDirectory, photoId + PHOTO_EXTENSION);
      await File.downloadFileAsync(url, file, { headers, idempotent: true });
      getPhotoDirectory().create({ idempotent: true });
      await file.move(getPhotoFile(photoId), { overwrite: true });
      return getPhotoFile(photoId).uri;
    },

    async getPhotoUri(photoId) {
      const file = getPhotoFile(photoId);
      return file.exists ? file.uri : null;
    },

    async listPhotoIds() {
      const directory = getPhotoDirectory();
      const entries = directory.exists ? directory.list() : [];
      return entries.map((entry) => entry.name.slice(0, -PHOTO_EXTENSION.length));
    },

    deletePhoto: async (photoId) => deleteIfExists(getPhotoFile(photoId)),

    async clearCaches() {
      for (const directoryName of TEMPORARY_DIRECTORY_NAMES) {
        deleteIfExists(new Directory(Paths.cache, directoryName));
      }
      await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    },

    deleteTemporaryFile: async (uri) => deleteIfExists(new File(uri)),

    getByteCount: async (uri) => new File(uri).size,

    async createUploadForm(uri) {
      const form = new FormData();
      // React Native streams a {uri, name, type} part from disk; the DOM typings declare only Blob.
      form.append('file', { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob);
      return form;
    },
  };
}
