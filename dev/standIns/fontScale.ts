import { Dimensions } from 'react-native';

/**
 * Stands in for the system's text size, which a browser reports as 1. From the next resize event,
 * `useWindowDimensions` returns the result of `getFontScale`. Call it before the first render, so
 * that this listener precedes those of the components.
 */
export function overrideFontScale(getFontScale: () => number): void {
  Dimensions.addEventListener('change', ({ window }: { window: { fontScale: number } }) => {
    window.fontScale = getFontScale();
  });
}
