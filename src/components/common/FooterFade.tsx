import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';
import { spacing } from '@/theme/tokens';

/** Fades scrolling content into the background at the bottom edge of its parent. */
export function FooterFade(): ReactElement {
  const { background } = useTheme().colors;
  // "transparent" is transparent black, which iOS would blend through grey.
  const transparentBackground = `${background}00`;
  return <LinearGradient colors={[transparentBackground, background]} style={styles.fade} />;
}

const styles = StyleSheet.create({
  fade: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    height: spacing.lg,
    pointerEvents: 'none',
  },
});
