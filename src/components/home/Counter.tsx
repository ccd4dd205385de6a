import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Icon, type IconName } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { useIsNarrowLayout } from '@/hooks/common/useIsNarrowLayout';
import type { ColorName } from '@/theme/colors';
import { createStyleHook } from '@/theme/createStyleHook';
import { radii, spacing } from '@/theme/tokens';

interface CounterProps {
  icon: IconName;
  iconColor: ColorName;
  text: string;
  /** The accessible name. */
  label: string;
  onPress: () => void;
}

export function Counter({ icon, iconColor, text, label, onPress }: CounterProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.counter, isNarrow && styles.narrowCounter]}
    >
      <Icon name={icon} size={isNarrow ? 14 : 18} color={iconColor} />
      <AppText variant={isNarrow ? 'captionStrong' : 'label'}>{text}</AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  counter: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  narrowCounter: { gap: 3, paddingHorizontal: 6 },
}));
