import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';

export function WelcomeBackground(): ReactElement {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.welcomeGlow, colors.background]}
      locations={[0, 0.45]}
      style={StyleSheet.absoluteFill}
    />
  );
}
