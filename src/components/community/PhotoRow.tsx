import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { RowText } from '@/components/common/RowText';
import { Touchable } from '@/components/common/Touchable';
import { createStyleHook } from '@/theme/createStyleHook';
import { MIN_TOUCH_TARGET, radii, spacing } from '@/theme/tokens';

interface PhotoRowProps {
  thumbnail: ReactNode;
  title: string;
  caption?: string;
  /** Puts a small thumbnail beside the text, instead of a full-width one above it. */
  compact?: boolean;
  onPress?: () => void;
  onRemove: () => void;
  children?: ReactNode;
}

/** The layout of one photo of a draft. */
export function PhotoRow({
  thumbnail,
  title,
  caption,
  compact,
  onPress,
  onRemove,
  children,
}: PhotoRowProps): ReactElement {
  const styles = useStyles();
  const summaryStyle = compact ? styles.compactSummary : styles.summary;
  const summary = (
    <>
      <View style={[styles.thumbnail, compact && styles.compactThumbnail]}>{thumbnail}</View>
      <View style={[styles.text, compact && styles.compactText]}>
        <RowText title={title} caption={caption} />
      </View>
    </>
  );

  return (
    <Card style={styles.card}>
      <View>
        {onPress ? (
          <Touchable onPress={onPress} style={summaryStyle}>
            {summary}
          </Touchable>
        ) : (
          <View style={summaryStyle}>{summary}</View>
        )}
        <View style={styles.removeButton}>
          <IconButton
            variant={compact ? 'plain' : 'overlay'}
            icon="close"
            label="Remove photo"
            onPress={onRemove}
          />
        </View>
      </View>
      {children}
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: { padding: spacing.sm },
  summary: { gap: spacing.sm },
  compactSummary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginRight: MIN_TOUCH_TARGET + spacing.sm,
  },
  thumbnail: {
    width: '100%',
    aspectRatio: 4 / 3,
    borderRadius: radii.md,
    overflow: 'hidden',
    backgroundColor: colors.surfaceVariant,
  },
  compactThumbnail: { width: 84 },
  text: { flexDirection: 'row', paddingLeft: spacing.xs },
  compactText: { flex: 1 },
  removeButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
}));
