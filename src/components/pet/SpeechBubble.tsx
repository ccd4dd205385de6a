import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemeContext } from '@/theme/ThemeProvider';
import { lightTheme } from '@/theme/themes';
import { radii, spacing } from '@/theme/tokens';

interface SpeechBubbleProps {
  children: ReactNode;
  isAbovePet: boolean;
}

export function SpeechBubble({ children, isAbovePet }: SpeechBubbleProps): ReactElement {
  return (
    <View style={[styles.bubble, isAbovePet ? styles.bubbleAbove : styles.bubbleBeside]}>
      <View style={[styles.tail, isAbovePet ? styles.bottomTail : styles.rightTail]} />
      <ThemeContext value={lightTheme}>{children}</ThemeContext>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    zIndex: 1,
    marginTop: spacing.lg,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
    backgroundColor: lightTheme.colors.surface,
  },
  bubbleAbove: { alignSelf: 'stretch', marginBottom: spacing.sm },
  bubbleBeside: { flex: 1, alignSelf: 'flex-start', marginBottom: spacing.xl },
  tail: {
    position: 'absolute',
    width: 14,
    height: 14,
    borderRadius: 2,
    backgroundColor: lightTheme.colors.surface,
    transform: [{ rotate: '45deg' }],
  },
  rightTail: { right: -6, bottom: 22 },
  bottomTail: { bottom: -6, left: '42%' },
});
