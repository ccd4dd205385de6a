import type { ReactElement } from 'react';

import type { ColorName } from '@/theme/colors';
import { createStyleHook } from '@/theme/createStyleHook';
import { MIN_TOUCH_TARGET, radii } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = {
  outlined: 'onSurface',
  plain: 'onSurface',
  tonal: 'onPrimaryContainer',
  overlay: 'onPhotoOverlay',
} as const;

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  color = ICON_COLORS[variant],
  disabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, styles[variant]]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.outline },
  plain: {},
  tonal: { backgroundColor: colors.primaryContainer },
  overlay: { backgroundColor: colors.photoOverlay },
}));
