import type { Region, Size } from '@/logic/photos/geometry';
import type { AppServices } from '@/services/device/appServices';
import type { LocalImage } from '@/services/device/imageProcessor';

export type PhotoServices = Pick<AppServices, 'imageProcessor' | 'photoFiles'>;

export const MAX_PHOTO_BYTE_COUNT = 5_000_000;
const MAX_PHOTO_EDGE = 2048;
const JPEG_QUALITY = 0.8;
const EDGE_REDUCTION_FACTOR = 0.75;

export function getReducedEdge({ width, height }: Size): number {
  return Math.floor(Math.max(width, height) * EDGE_REDUCTION_FACTOR);
}

/** Encodes `sourceUri` as a new temporary JPEG within the edge and byte limits. */
export async function preparePhoto(
  services: PhotoServices,
  sourceUri: string,
  { maxEdge = MAX_PHOTO_EDGE, cropRegion }: { maxEdge?: number; cropRegion?: Region } = {},
): Promise<LocalImage> {
  const { imageProcessor, photoFiles } = services;
  const options = { maxEdge, cropRegion, quality: JPEG_QUALITY };
  const image = await imageProcessor.encodeJpeg(sourceUri, options);
  if ((await photoFiles.getByteCount(image.uri)) <= MAX_PHOTO_BYTE_COUNT) return image;
  await photoFiles.deleteTemporaryFile(image.uri);
  return preparePhoto(services, sourceUri, { maxEdge: getReducedEdge(image), cropRegion });
}

/** Prepares the output of the camera or picker, then deletes it, because it can contain GPS data. */
export async function importPhoto(services: PhotoServices, sourceUri: string): Promise<LocalImage> {
  try {
    return await preparePhoto(services, sourceUri);
  } finally {
    await services.photoFiles.deleteTemporaryFile(sourceUri);
  }
}
