export interface Size {
  width: number;
  height: number;
}

/** A rectangle in fractions (0 to 1) of an image's width and height. */
export interface Region extends Size {
  x: number;
  y: number;
}

export const FULL_REGION: Region = { x: 0, y: 0, width: 1, height: 1 };

/** Returns the largest size with the aspect ratio of `size` that fits inside `bounds`. */
export function fitSize(size: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / size.width, bounds.height / size.height);
  return { width: size.width * scale, height: size.height * scale };
}

/** Converts `region` to whole pixels, clamped to `imageSize` because native cropping rejects overflow. */
export function convertRegionToPixels(region: Region, imageSize: Size): Region {
  const x = Math.max(0, Math.round(region.x * imageSize.width));
  const y = Math.max(0, Math.round(region.y * imageSize.height));
  return {
    x,
    y,
    width: Math.min(Math.round(region.width * imageSize.width), imageSize.width - x),
    height: Math.min(Math.round(region.height * imageSize.height), imageSize.height - y),
  };
}
