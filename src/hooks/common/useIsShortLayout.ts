import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 740;

/** Returns true if full-size illustrations would push a form's field off the screen. */
export function useIsShortLayout(): boolean {
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
}
