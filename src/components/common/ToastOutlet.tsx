import { useIsFocused } from 'expo-router';
import { use, type ReactNode } from 'react';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { createStyleHook } from '@/theme/createStyleHook';
import { ThemeContext, useTheme } from '@/theme/ThemeProvider';
import { darkTheme, lightTheme } from '@/theme/themes';
import { radii, spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { Button } from './Button';
import { CurrentToastContext, useToast, type Toast } from './ToastProvider';

/** Renders the current toast at the bottom of its parent view while the route is focused. */
export function ToastOutlet(): ReactNode {
  const toast = use(CurrentToastContext);
  return toast && <ToastMessage {...toast} />;
}

function ToastMessage({ message, action }: Toast): ReactNode {
  const { isDark } = useTheme();
  const styles = useStyles();
  const { hideToast } = useToast();
  const isFocused = useIsFocused();

  if (!isFocused) return null;
  return (
    <Animated.View entering={FadeInDown.duration(200)} role="status" style={styles.toast}>
      <ThemeContext value={isDark ? lightTheme : darkTheme}>
        <AppText variant="bodyStrong" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Button
            variant="text"
            compact
            label={action.label}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          />
        )}
      </ThemeContext>
    </Animated.View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  toast: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.md,
    left: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.field,
    backgroundColor: colors.onSurface,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
  message: { flex: 1, paddingVertical: 15 },
}));
