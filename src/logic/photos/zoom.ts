import { clampValue } from '@/logic/numbers';

import type { Size } from './geometry';

/** A scale around the centre of a viewport, followed by a translation in points. */
export type Zoom = Record<'scale' | 'offsetX' | 'offsetY', number>;

export const INITIAL_ZOOM: Zoom = { scale: 1, offsetX: 0, offsetY: 0 };
export const MAX_SCALE = 5;

// Gesture handlers call these functions on the UI thread, hence the worklet directives.

/** Translates `zoom`, stopping where the content's edge meets the viewport's. */
export function panZoom(zoom: Zoom, viewport: Size, deltaX: number, deltaY: number): Zoom {
  'worklet';
  const maxOffsetX = (viewport.width * (zoom.scale - 1)) / 2;
  const maxOffsetY = (viewport.height * (zoom.scale - 1)) / 2;
  return {
    scale: zoom.scale,
    offsetX: clampValue(zoom.offsetX + deltaX, -maxOffsetX, maxOffsetX),
    offsetY: clampValue(zoom.offsetY + deltaY, -maxOffsetY, maxOffsetY),
  };
}

/** Multiplies the scale by `scaleChange`, and keeps the content at the focal point stationary. */
export function scaleZoom(
  zoom: Zoom,
  viewport: Size,
  { scaleChange, focalX, focalY }: { scaleChange: number; focalX: number; focalY: number },
): Zoom {
  'worklet';
  const scale = clampValue(zoom.scale * scaleChange, 1, MAX_SCALE);
  const scaleDelta = scale / zoom.scale - 1;
  const deltaX = (viewport.width / 2 + zoom.offsetX - focalX) * scaleDelta;
  const deltaY = (viewport.height / 2 + zoom.offsetY - focalY) * scaleDelta;
  return panZoom({ ...zoom, scale }, viewport, deltaX, deltaY);
}
