import type { SystemTheme } from '@/services/device/systemTheme';

interface SystemThemeStandIn extends SystemTheme {
  colorScheme?: string;
  backgroundColor?: string;
}

/** Records the requested values. A browser cannot override its colour scheme. */
export function createSystemThemeStandIn(): SystemThemeStandIn {
  return {
    setColorScheme(colorScheme) {
      this.colorScheme = colorScheme;
    },
    async setBackgroundColor(color) {
      this.backgroundColor = color;
    },
  };
}
