import { readFileSync } from 'node:fs';
import path from 'node:path';
import { Readable } from 'node:stream';

import axios from 'axios';
import NodeFormData from 'form-data';
import { useEffect, useImperativeHandle } from 'react';

import { convertRegionToPixels, FULL_REGION } from '@/logic/photos/geometry';
import type { Camera, CameraPreviewProps } from '@/services/device/camera';
import type { ImageProcessor } from '@/services/device/imageProcessor';
import type { PhotoFiles } from '@/services/device/photoFiles';
import type { PhotoPicker } from '@/services/device/photoPicker';

const PICTURE = readFileSync(path.join(__dirname, '../pictures/room-full.jpg'));
const PICTURE_SIZE = { width: 1024, height: 768 };
const PHOTO_URI_PREFIX = 'file:///photos/';

export interface PhotoStandIns {
  camera: Camera;
  photoPicker: PhotoPicker;
  imageProcessor: ImageProcessor;
  photoFiles: PhotoFiles & { listUris(): string[] };
}

/** Jest stand-ins that share an in-memory file system. Every photo is dev/pictures/room-full.jpg. */
export function createPhotoStandIns(): PhotoStandIns {
  const files = new Map<string, Buffer>();
  let temporaryFileCount = 0;

  function readFile(uri: string): Buffer {
    const content = files.get(uri);
    if (!content) throw new Error(`No file exists at uri ${uri}`);
    return content;
  }

  function createTemporaryFile(content: Buffer): string {
    temporaryFileCount += 1;
    const uri = `file:///cache/${temporaryFileCount}.jpg`;
    files.set(uri, content);
    return uri;
  }

  function Preview({ ref, onReady }: CameraPreviewProps): null {
    useImperativeHandle(ref, () => ({ takePhoto: async () => createTemporaryFile(PICTURE) }));
    useEffect(() => onReady(), [onReady]);
    return null;
  }

  return {
    camera: { hasPermission: async () => true, requestPermission: async () => true, Preview },
    photoPicker: {
      requestPermission: async () => true,
      pickPhotos: async () => [createTemporaryFile(PICTURE)],
    },
    imageProcessor: {
      async encodeJpeg(sourceUri, { cropRegion = FULL_REGION }) {
        const { width, height } = convertRegionToPixels(cropRegion, PICTURE_SIZE);
        return { uri: createTemporaryFile(readFile(sourceUri)), width, height };
      },
    },
    photoFiles: {
      async savePhoto(photoId, sourceUri) {
        files.set(PHOTO_URI_PREFIX + photoId, readFile(sourceUri));
      },
      async downloadPhoto(photoId, url, headers) {
        const response = await axios.get<Buffer>(url, {
          adapter: 'http',
          headers,
          responseType: 'arraybuffer',
        });
        files.set(PHOTO_URI_PREFIX + photoId, response.data);
        return PHOTO_URI_PREFIX + photoId;
      },
      getPhotoUri: async (photoId) =>
        files.has(PHOTO_URI_PREFIX + photoId) ? PHOTO_URI_PREFIX + photoId : null,
      listPhotoIds: async () =>
        [...files.keys()]
          .filter((uri) => uri.startsWith(PHOTO_URI_PREFIX))
          .map((uri) => uri.slice(PHOTO_URI_PREFIX.length)),
      async deletePhoto(photoId) {
        files.delete(PHOTO_URI_PREFIX + photoId);
      },
      async clearCaches() {
        for (const uri of files.keys()) {
          if (!uri.startsWith(PHOTO_URI_PREFIX)) files.delete(uri);
        }
      },
      async deleteTemporaryFile(uri) {
        files.delete(uri);
      },
      getByteCount: async (uri) => readFile(uri).length,
      async createUploadForm(uri) {
        const form = new NodeFormData();
        const content = readFile(uri);
        // With a Buffer, form-data emits `end` before axios listens, so the request stays open.
        form.append('file', Readable.from(content), {
          filename: 'photo.jpg',
          knownLength: content.length,
        });
        // The Node adapter of axios accepts form-data in place of the standard FormData.
        return form as unknown as FormData;
      },
      listUris: () => [...files.keys()],
    },
  };
}
