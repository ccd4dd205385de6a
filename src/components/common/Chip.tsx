import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '@/theme/createStyleHook';
import { radii, spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import type { ButtonAction } from './Button';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps extends ButtonAction {
  selected?: boolean;
  /** Defaults to `checkbox` when `selected` is defined, and to `button` otherwise. */
  role?: 'button' | 'radio' | 'checkbox';
  disabled?: boolean;
  'aria-label'?: string;
}

export function Chip({
  label,
  onPress,
  icon,
  selected,
  role = selected === undefined ? 'button' : 'checkbox',
  disabled,
  'aria-label': accessibleName = label,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const contentColor = selected ? 'onPrimary' : 'onSurface';
  return (
    <Touchable
      role={role}
      aria-label={accessibleName}
      aria-checked={role === 'button' ? undefined : selected}
      disabled={disabled}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selectedChip]}>
        {icon && <Icon name={icon} size={17} color={contentColor} />}
        <AppText variant="label" color={contentColor} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  target: { maxWidth: '100%', justifyContent: 'center', paddingVertical: 3 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 13,
    paddingVertical: 10,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
