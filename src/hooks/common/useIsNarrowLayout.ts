import { useWindowDimensions } from 'react-native';

const MIN_ROW_LAYOUT_WIDTH = 340;

/** Returns true when the window width or the font scale requires rows to stack vertically. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_ROW_LAYOUT_WIDTH;
}
