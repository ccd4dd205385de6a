import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowLayout } from '@/hooks/common/useIsNarrowLayout';
import { spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { Card, CARD_PADDING } from './Card';
import { Checkmark } from './Checkmark';
import { IconButton } from './IconButton';
import { Pill } from './Pill';
import { Touchable } from './Touchable';

interface TaskCardProps {
  title: string;
  caption?: string;
  checked: boolean;
  onToggle: (checked: boolean) => void;
  rewardLabel?: string;
  onMenuPress?: () => void;
  disabled?: boolean;
}

export function TaskCard({
  title,
  caption,
  checked,
  onToggle,
  rewardLabel,
  onMenuPress,
  disabled,
}: TaskCardProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  const rewardPill = rewardLabel !== undefined && <Pill label={rewardLabel} />;

  return (
    <Card padded={false} style={styles.card}>
      <Touchable
        role="checkbox"
        aria-checked={checked}
        aria-label={title}
        accessibilityHint={caption}
        disabled={disabled}
        onPress={() => onToggle(!checked)}
        style={[styles.checkbox, onMenuPress && styles.checkboxBesideMenu]}
      >
        <Checkmark checked={checked} />
        <View style={styles.text}>
          <AppText variant="bodyStrong" color={checked ? 'onSurfaceVariant' : 'onSurface'}>
            {title}
          </AppText>
          <View style={styles.details}>
            {caption ? (
              <AppText variant="caption" color="onSurfaceVariant">
                {caption}
              </AppText>
            ) : null}
            {isNarrow && rewardPill}
          </View>
        </View>
        {!isNarrow && rewardPill}
      </Touchable>
      {onMenuPress && (
        <IconButton
          icon="ellipsis-vertical"
          label={`Options for ${title}`}
          variant="plain"
          color="onSurfaceVariant"
          onPress={onMenuPress}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  checkbox: {
    flex: 1,
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 10,
  },
  checkboxBesideMenu: { paddingRight: 0 },
  text: { flex: 1 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});
