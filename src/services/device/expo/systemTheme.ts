import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { SystemTheme } from '@/services/device/systemTheme';

export function createExpoSystemTheme(): SystemTheme {
  return { setColorScheme: Appearance.setColorScheme, setBackgroundColor: setBackgroundColorAsync };
}
