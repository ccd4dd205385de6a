import { clampValue } from '@/logic/numbers';
import type { Region, Size } from '@/logic/photos/geometry';

export const MAX_COVER_COUNT = 50;

/** The nine cells of a 3 × 3 grid, for covering an area without tapping the photo. */
export const GRID_AREAS: readonly { label: string; region: Region }[] = [
  ['Top left', 'Top', 'Top right'],
  ['Left', 'Centre', 'Right'],
  ['Bottom left', 'Bottom', 'Bottom right'],
].flatMap((labels, rowIndex) =>
  labels.map((label, columnIndex) => ({
    label,
    region: { x: columnIndex / 3, y: rowIndex / 3, width: 1 / 3, height: 1 / 3 },
  })),
);

/**
 * Returns a square around `point`, moved inside the photo if necessary. `point` has the units of
 * `photoSize`, and `scale` is the square's side as a fraction of the photo's short edge.
 */
export function createCoverRegion(
  point: { x: number; y: number },
  photoSize: Size,
  scale: number,
): Region {
  const side = Math.min(photoSize.width, photoSize.height) * scale;
  const width = side / photoSize.width;
  const height = side / photoSize.height;
  return {
    x: clampValue(point.x / photoSize.width - width / 2, 0, 1 - width),
    y: clampValue(point.y / photoSize.height - height / 2, 0, 1 - height),
    width,
    height,
  };
}
