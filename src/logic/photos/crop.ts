import { clampValue } from '@/logic/numbers';

import type { Region } from './geometry';

export type CropCorner = 'topLeft' | 'topRight' | 'bottomLeft' | 'bottomRight';

export const MIN_CROP_EXTENT = 0.3;

// Gesture handlers call these functions on the UI thread, hence the worklet directives.

/** Translates `region`, stopping at the image's edges. */
export function moveRegion(region: Region, deltaX: number, deltaY: number): Region {
  'worklet';
  return {
    ...region,
    x: clampValue(region.x + deltaX, 0, 1 - region.width),
    y: clampValue(region.y + deltaY, 0, 1 - region.height),
  };
}

/** Moves `corner` and keeps the opposite corner fixed. */
export function moveCorner(
  region: Region,
  corner: CropCorner,
  deltaX: number,
  deltaY: number,
): Region {
  'worklet';
  let left = region.x;
  let top = region.y;
  let right = region.x + region.width;
  let bottom = region.y + region.height;
  if (corner === 'topLeft' || corner === 'bottomLeft') {
    left = clampValue(left + deltaX, 0, right - MIN_CROP_EXTENT);
  } else {
    right = clampValue(right + deltaX, left + MIN_CROP_EXTENT, 1);
  }
  if (corner === 'topLeft' || corner === 'topRight') {
    top = clampValue(top + deltaY, 0, bottom - MIN_CROP_EXTENT);
  } else {
    bottom = clampValue(bottom + deltaY, top + MIN_CROP_EXTENT, 1);
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/** Adds `delta` to the width and height of `region`, around its centre where the image allows. */
export function resizeRegion(region: Region, delta: number): Region {
  const width = clampValue(region.width + delta, MIN_CROP_EXTENT, 1);
  const height = clampValue(region.height + delta, MIN_CROP_EXTENT, 1);
  return moveRegion(
    { ...region, width, height },
    (region.width - width) / 2,
    (region.height - height) / 2,
  );
}
