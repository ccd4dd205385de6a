import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useHasLargeText } from '@/hooks/common/useHasLargeText';
import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';
import {
  DISABLED_OPACITY,
  MIN_TOUCH_TARGET,
  PRESSED_OPACITY,
  radii,
  spacing,
} from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'tonal' | 'outlined' | 'text';

/** A button that another component renders on behalf of its caller. */
export interface ButtonAction {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

interface ButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  compact?: boolean;
  loading?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

interface VariantColors {
  content: ColorName;
  face?: ColorName;
  border?: ColorName;
  edge?: ColorName;
}

const VARIANT_COLORS: Record<ButtonVariant, VariantColors> = {
  primary: { content: 'onPrimary', face: 'primary', edge: 'primaryShadow' },
  secondary: { content: 'primary', face: 'surface', border: 'outline', edge: 'outline' },
  destructive: { content: 'onError', face: 'error', edge: 'errorShadow' },
  tonal: { content: 'onPrimaryContainer', face: 'primaryContainer' },
  outlined: { content: 'onSurface', face: 'surface', border: 'outline' },
  text: { content: 'primary' },
};

const EDGE_HEIGHT = 4;

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  compact = false,
  loading = false,
  disabled = false,
  'aria-label': accessibleName = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { content, face, border, edge } = VARIANT_COLORS[variant];
  const isRaised = edge !== undefined;
  const isLarge = isRaised && !compact;
  // With large text, the largest label needs the icon's width.
  const hasLargeText = useHasLargeText();
  const isIconVisible = !loading && !(isLarge && hasLargeText);

  return (
    <Pressable
      role="button"
      aria-label={accessibleName}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[styles.target, disabled && styles.disabled, style]}
    >
      {({ pressed }) => (
        <View>
          {edge && <View style={[styles.edge, { backgroundColor: colors[edge] }]} />}
          <View
            style={[
              styles.face,
              isRaised && styles.raisedFace,
              isLarge && styles.largeFace,
              variant === 'text' && compact && styles.unpaddedFace,
              face && { backgroundColor: colors[face] },
              border && { borderWidth: 1, borderColor: colors[border] },
              pressed && (isRaised ? styles.pressedRaisedFace : styles.pressedFlatFace),
            ]}
          >
            {loading && <ActivityIndicator aria-hidden color={colors[content]} />}
            {icon && isIconVisible && <Icon name={icon} size={isLarge ? 22 : 18} color={content} />}
            <AppText
              variant={isLarge ? 'button' : 'label'}
              color={content}
              align="center"
              style={styles.label}
            >
              {label}
            </AppText>
          </View>
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  disabled: { opacity: DISABLED_OPACITY },
  edge: {
    position: 'absolute',
    top: EDGE_HEIGHT,
    right: 0,
    bottom: 0,
    left: 0,
    borderRadius: radii.button,
  },
  face: {
    minHeight: 42,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
  },
  raisedFace: {
    minHeight: MIN_TOUCH_TARGET - EDGE_HEIGHT,
    marginBottom: EDGE_HEIGHT,
    borderRadius: radii.button,
  },
  largeFace: { minHeight: 52, gap: spacing.sm },
  unpaddedFace: { paddingHorizontal: 0 },
  pressedRaisedFace: { transform: [{ translateY: EDGE_HEIGHT }] },
  pressedFlatFace: { opacity: PRESSED_OPACITY },
  label: { flexShrink: 1 },
});
