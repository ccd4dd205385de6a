import { accentColors, darkColors, lightColors, type Colors } from './colors';

export interface Theme {
  isDark: boolean;
  colors: Colors;
}

export const lightTheme: Theme = { isDark: false, colors: lightColors };
export const darkTheme: Theme = { isDark: true, colors: darkColors };

/** Applies inside the pink call-to-action card, in both light and dark mode. */
export const accentTheme: Theme = { isDark: false, colors: accentColors };
