import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { RowText } from '@/components/common/RowText';
import { Touchable } from '@/components/common/Touchable';
import { createStyleHook } from '@/theme/createStyleHook';
import { radii, spacing } from '@/theme/tokens';

interface PhotoRowProps {
  thumbnail: ReactNode;
  title: string;
  caption?: string;
  onPress?: () => void;
  onRemove: () => void;
  children?: ReactNode;
}

/** The layout of one photo of a draft. */
export function PhotoRow({
  thumbnail,
  title,
  caption,
  onPress,
  onRemove,
  children,
}: PhotoRowProps): ReactElement {
  const styles = useStyles();
  const summary = (
    <>
      <View style={styles.thumbnail}>{thumbnail}</View>
      <RowText title={title} caption={caption} />
    </>
  );

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        {onPress ? (
          <Touchable onPress={onPress} style={styles.summary}>
            {summary}
          </Touchable>
        ) : (
          <View style={styles.summary}>{summary}</View>
        )}
        <IconButton variant="plain" icon="close" label="Remove photo" onPress={onRemove} />
      </View>
      {children}
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: { padding: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: {
    width: 80,
    height: 64,
    borderRadius: radii.md,
    overflow: 'hidden',
    backgroundColor: colors.surfaceVariant,
  },
}));
