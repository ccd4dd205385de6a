import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';
import { radii, spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const TONE_COLORS = {
  reward: { background: 'rewardContainer', content: 'onRewardContainer' },
  primary: { background: 'primaryContainer', content: 'onPrimaryContainer' },
  neutral: { background: 'surfaceVariant', content: 'onSurface' },
  overlay: { background: 'photoOverlay', content: 'onPhotoOverlay' },
} as const;

interface PillProps {
  label: string;
  icon?: IconName;
  tone?: keyof typeof TONE_COLORS;
  /** A pastel, severity or mood colour that replaces `tone`. */
  fillColor?: string;
  style?: StyleProp<ViewStyle>;
}

export function Pill({ label, icon, tone = 'reward', fillColor, style }: PillProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = fillColor ?? colors[TONE_COLORS[tone].background];
  const contentColor = fillColor ? 'onPastel' : TONE_COLORS[tone].content;
  return (
    <View style={[styles.pill, { backgroundColor }, style]}>
      {icon && <Icon name={icon} size={15} color={contentColor} />}
      <AppText variant="captionStrong" color={contentColor} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.sheet,
  },
  label: { flexShrink: 1 },
});
