import type { ReactElement } from 'react';
import type { CSSAnimationKeyframes } from 'react-native-reanimated';

export const SCENE_WIDTH = 160;
export const SCENE_HEIGHT = 160;
export const FLOOR_HEIGHT = 40;

/** Three SVG layers on a SCENE_WIDTH by SCENE_HEIGHT canvas. Only `subject` is animated. */
export interface Scene {
  background?: ReactElement;
  /** Drawn in its resting position, which is what reduced motion shows. */
  subject: ReactElement;
  foreground?: ReactElement;
  /** Transforms are relative to the centre of the canvas. */
  keyframes: CSSAnimationKeyframes;
}

/** The subject fades in at the given offset, moves to its resting position, and fades out. */
export function createSlideKeyframes(offsetX: number, offsetY: number): CSSAnimationKeyframes {
  const start = [{ translateX: offsetX }, { translateY: offsetY }];
  const end = [{ translateX: 0 }, { translateY: 0 }];
  return {
    '0%': { opacity: 0, transform: start },
    '12%': { opacity: 1, transform: start },
    '50%': { opacity: 1, transform: end },
    '92%': { opacity: 1, transform: end },
    '100%': { opacity: 0, transform: end },
  };
}
