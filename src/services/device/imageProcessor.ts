import type { Region, Size } from '@/logic/photos/geometry';

export interface LocalImage extends Size {
  uri: string;
}

export interface JpegOptions {
  /** Upper bound for the long edge, in pixels, before cropping. A smaller image is not enlarged. */
  maxEdge: number;
  /** From 0 to 1. */
  quality: number;
  cropRegion?: Region;
}

export interface ImageProcessor {
  /** Writes an upright JPEG without metadata to a new temporary file. */
  encodeJpeg(sourceUri: string, options: JpegOptions): Promise<LocalImage>;
}
