import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  SaveFormat,
} from 'expo-image-manipulator';

import { convertRegionToPixels, fitSize, FULL_REGION } from '@/logic/photos/geometry';

import type { ImageProcessor, JpegOptions, LocalImage } from '../imageProcessor';

// Bounds the decoded bitmap to about 50 MB; a 200-megapixel original would need 800 MB.
const MAX_DECODED_EDGE = 4096;

async function renderAndRelease(context: ImageManipulatorContext): Promise<ImageRef> {
  try {
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

async function encodeJpeg(
  sourceUri: string,
  { maxEdge, quality, cropRegion = FULL_REGION }: JpegOptions,
): Promise<LocalImage> {
  const requiredEdge = Math.ceil(maxEdge / Math.min(cropRegion.width, cropRegion.height));
  const decodedEdge = Math.min(requiredEdge, MAX_DECODED_EDGE);
  const source = await renderAndRelease(
    ImageManipulator.manipulate(sourceUri, { maxWidth: decodedEdge, maxHeight: decodedEdge }),
  );
  let output: ImageRef | undefined;
  try {
    const { x, y, ...cropSize } = convertRegionToPixels(cropRegion, source);
    const context = ImageManipulator.manipulate(source);
    context.crop({ originX: x, originY: y, ...cropSize });
    if (Math.max(cropSize.width, cropSize.height) > maxEdge) {
      const { width, height } = fitSize(cropSize, { width: maxEdge, height: maxEdge });
      context.resize({ width: Math.round(width), height: Math.round(height) });
    }
    output = await renderAndRelease(context);
    const saved = await output.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    return { uri: saved.uri, width: saved.width, height: saved.height };
  } finally {
    output?.release();
    source.release();
  }
}

export function createExpoImageProcessor(): ImageProcessor {
  return { encodeJpeg };
}
