import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasLargeText } from '@/hooks/common/useHasLargeText';
import type { PastelName } from '@/theme/colors';
import { spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { CARD_PADDING } from './Card';
import { Chevron } from './Chevron';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { RowText } from './RowText';
import { Touchable } from './Touchable';

export interface ListRowContent {
  title: string;
  caption?: string;
  icon?: IconName;
  pastel?: PastelName;
}

interface ListRowProps extends ListRowContent {
  value?: string;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row; `null` removes it. */
  trailing?: ReactNode;
  onPress?: () => void;
  destructive?: boolean;
  disabled?: boolean;
}

export function ListRow({
  title,
  caption,
  icon,
  pastel,
  value,
  leading,
  trailing,
  onPress,
  destructive = false,
  disabled,
}: ListRowProps): ReactElement {
  // With large text, the title takes the width of the icon and of the value, which moves below it.
  const hasLargeText = useHasLargeText();
  const captionText = hasLargeText ? [value, caption].filter(Boolean).join('\n') : caption;
  const content = (
    <>
      {leading}
      {icon && !hasLargeText && <IconTile icon={icon} pastel={pastel} size={40} />}
      <RowText
        title={title}
        caption={captionText}
        titleColor={destructive ? 'error' : 'onSurface'}
      />
      {value && !hasLargeText ? (
        <AppText color="onSurfaceVariant" align="right" style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={[title, caption, value].filter(Boolean).join(', ')}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}
    >
      {content}
      {trailing === undefined && <Chevron />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 10,
  },
  value: { maxWidth: '40%' },
});
