import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import { convertRegionToPixels } from '@/logic/photos/geometry';
import type { ImageProcessor, JpegOptions, LocalImage } from '@/services/device/imageProcessor';

async function encodeJpeg(
  sourceUri: string,
  { maxEdge, quality, cropRegion }: JpegOptions,
): Promise<LocalImage> {
  // Loading applies the EXIF orientation and downsamples, so the full bitmap is never in memory.
  const context = ImageManipulator.manipulate(sourceUri, { maxWidth: maxEdge, maxHeight: maxEdge });
  let uncroppedImage: ImageRef | undefined;
  let outputImage: ImageRef | undefined;
  try {
    if (cropRegion) {
      uncroppedImage = await context.renderAsync();
      const { x, y, ...cropSize } = convertRegionToPixels(cropRegion, uncroppedImage);
      context.crop({ originX: x, originY: y, ...cropSize });
    }
    outputImage = await context.renderAsync();
    const file = await outputImage.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    return { uri: file.uri, width: file.width, height: file.height };
  } finally {
    outputImage?.release();
    uncroppedImage?.release();
    context.release();
  }
}

export function createExpoImageProcessor(): ImageProcessor {
  return { encodeJpeg };
}
