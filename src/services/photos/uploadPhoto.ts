import type { Schemas } from '@/logic/records';
import type { ApiClient } from '@/services/api/client';
import { getHttpStatus } from '@/services/api/errors';
import type { LocalImage } from '@/services/device/imageProcessor';

import { getReducedEdge, type PhotoServices, preparePhoto } from './preparePhoto';

const UPLOAD_TIMEOUT_MS = 90_000;
const MIN_PHOTO_EDGE = 480;

interface UploadOptions extends Omit<Schemas['UploadRequest'], 'file'> {
  /** Receives the fraction of the request body that has been sent, from 0 to 1. */
  onProgress?: (progress: number) => void;
  signal?: AbortSignal;
}

/** Uploads a prepared `image`. After a 413 it uploads a smaller copy; `image` is never changed. */
export async function uploadPhoto(
  api: ApiClient,
  services: PhotoServices,
  image: LocalImage,
  options: UploadOptions,
): Promise<Schemas['Media']> {
  const { purpose = 'room', blurFaces, roomPhotoId, onProgress, signal } = options;
  const form = await services.photoFiles.createUploadForm(image.uri);
  form.append('purpose', purpose);
  if (blurFaces !== undefined) form.append('blurFaces', String(blurFaces));
  if (roomPhotoId !== undefined) form.append('roomPhotoId', roomPhotoId);

  try {
    const response = await api.post<Schemas['Media']>('/media', form, {
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: UPLOAD_TIMEOUT_MS,
      signal,
      onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
    });
    return response.data;
  } catch (error) {
    const maxEdge = getReducedEdge(image);
    if (getHttpStatus(error) !== 413 || maxEdge < MIN_PHOTO_EDGE) throw error;
    const smallerImage = await preparePhoto(services, image.uri, { maxEdge });
    return uploadPhoto(api, services, smallerImage, options).finally(() =>
      services.photoFiles.deleteTemporaryFile(smallerImage.uri),
    );
  }
}
