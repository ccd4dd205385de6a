import type { NativeStackNavigationOptions } from 'expo-router';

import { useTheme } from '@/theme/ThemeProvider';

/** Screen options shared by every stack navigator. Each Screen draws its own header. */
export function useStackOptions(): NativeStackNavigationOptions {
  const { colors } = useTheme();
  return {
    headerShown: false,
    contentStyle: { backgroundColor: colors.background },
    // From iOS 26, a back swipe can start anywhere by default, which competes with every slider.
    fullScreenGestureEnabled: false,
  };
}
