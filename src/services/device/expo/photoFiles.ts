import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import type { PhotoFiles } from '../photoFiles';

const PHOTO_EXTENSION = '.jpg';
// Cache subdirectories of expo-camera, expo-image-picker and expo-image-manipulator.
const TEMPORARY_DIRECTORY_NAMES = ['Camera', 'ImagePicker', 'ImageManipulator'];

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

    async deleteAllPhotos() {
      deleteIfExists(getPhotoDirectory());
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
