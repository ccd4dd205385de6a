import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '@/theme/createStyleHook';
import { spacing } from '@/theme/tokens';

import { AppText } from './AppText';

interface QuotedTextProps {
  text: string;
  lineCount: number;
}

export function QuotedText({ text, lineCount }: QuotedTextProps): ReactNode {
  const styles = useStyles();
  if (text === '') return null;
  return (
    <View style={styles.quote}>
      <AppText variant="caption" color="onSurfaceVariant" numberOfLines={lineCount}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  quote: { paddingLeft: spacing.md, borderLeftWidth: 3, borderLeftColor: colors.outlineStrong },
}));
