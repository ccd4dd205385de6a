import type { ReactElement, ReactNode } from 'react';

import { useHasLargeText } from '@/hooks/common/useHasLargeText';
import { createStyleHook } from '@/theme/createStyleHook';
import { radii, spacing } from '@/theme/tokens';

import { Checkmark } from './Checkmark';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import type { ListRowContent } from './ListRow';
import { RowText } from './RowText';
import { Touchable } from './Touchable';

interface OptionCardProps extends ListRowContent {
  selected: boolean;
  onPress: () => void;
  leading?: ReactNode;
  role?: 'radio' | 'checkbox';
}

export function OptionCard({
  title,
  caption,
  icon,
  pastel,
  selected,
  onPress,
  leading,
  role = 'radio',
}: OptionCardProps): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <Touchable
      role={role}
      aria-checked={selected}
      aria-label={title}
      accessibilityHint={caption}
      onPress={onPress}
      style={[styles.card, selected && styles.selectedCard]}
    >
      {leading}
      {icon && !hasLargeText && <IconTile icon={icon} pastel={pastel} />}
      <RowText title={title} caption={caption} />
      {role === 'checkbox' ? (
        <Checkmark checked={selected} />
      ) : (
        <Icon
          name={selected ? 'radio-button-on' : 'radio-button-off'}
          size={28}
          color={selected ? 'primary' : 'outlineStrong'}
        />
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md + 1,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  // The padding offsets the wider border, so selection does not move the content.
  selectedCard: { padding: spacing.md, borderWidth: 2, borderColor: colors.primary },
}));
