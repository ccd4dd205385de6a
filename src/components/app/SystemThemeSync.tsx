import { NavigationBar } from 'expo-navigation-bar';
import { type ReactElement, useEffect } from 'react';

import { useServices } from '@/hooks/useServices';
import { type ThemePreference, useTheme } from '@/theme/ThemeProvider';

/** Applies the app's theme to system views, which otherwise follow the device's setting. */
export function SystemThemeSync({ preference }: { preference: ThemePreference }): ReactElement {
  const { systemTheme } = useServices();
  const { colors, isDark } = useTheme();

  useEffect(() => {
    systemTheme.setColorScheme(preference === 'system' ? 'auto' : preference);
  }, [systemTheme, preference]);

  useEffect(() => {
    void systemTheme.setBackgroundColor(colors.background);
  }, [systemTheme, colors.background]);

  // React Native styles the Android navigation bar only when the activity is created.
  return <NavigationBar style={isDark ? 'light' : 'dark'} />;
}
