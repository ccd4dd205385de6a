import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyleHook } from '@/theme/createStyleHook';
import { ThemeContext, useTheme } from '@/theme/ThemeProvider';
import { accentTheme } from '@/theme/themes';
import { radii, spacing } from '@/theme/tokens';

import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** `accent` is the pink call-to-action card. */
  variant?: 'plain' | 'accent';
  onPress?: () => void;
  /** Replaces the text content as the accessible name of a pressable card. */
  'aria-label'?: string;
  padded?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const CARD_PADDING = 14;

export function Card({
  children,
  variant = 'plain',
  onPress,
  'aria-label': accessibleName,
  padded = true,
  style,
}: CardProps): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  const cardStyle = [styles.card, styles[variant], padded && styles.padded, style];
  const content = (
    <ThemeContext value={variant === 'accent' ? accentTheme : theme}>{children}</ThemeContext>
  );

  if (!onPress) return <View style={cardStyle}>{content}</View>;
  return (
    <Touchable aria-label={accessibleName} onPress={onPress} style={cardStyle}>
      {content}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: { borderRadius: radii.card, borderWidth: 1, overflow: 'hidden' },
  plain: { backgroundColor: colors.surface, borderColor: colors.outline },
  accent: { backgroundColor: colors.primaryContainer, borderColor: colors.primaryContainerOutline },
  padded: { padding: CARD_PADDING, gap: spacing.sm },
}));
