import { useEffect, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook } from '@/theme/createStyleHook';
import { MAX_CONTENT_WIDTH, radii, spacing } from '@/theme/tokens';

import { MODAL_EXIT_DURATION_MS } from './modalQueue';
import { SheetHandle } from './SheetHandle';

export interface ModalPanelProps {
  visible: boolean;
  onClose: () => void;
  placement: 'bottom' | 'center';
  children: ReactNode;
}

const ENTER_DURATION_MS = 260;

/** The backdrop, keyboard avoidance and transitions of a sheet or dialog. */
export function ModalPanel({
  visible,
  onClose,
  placement,
  children,
}: ModalPanelProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const isSheet = placement === 'bottom';
  const hiddenOffset = isSheet ? windowHeight : spacing.xl;
  const progress = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  useEffect(() => {
    const duration = visible ? ENTER_DURATION_MS : MODAL_EXIT_DURATION_MS;
    const easing = visible ? Easing.out(Easing.cubic) : Easing.quad;
    progress.set(withTiming(visible ? 1 : 0, { duration, easing }));
  }, [visible, progress]);

  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    opacity: isSheet ? 1 : progress.get(),
    transform: [{ translateY: (1 - progress.get()) * hiddenOffset + dragOffset.get() }],
  }));

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      aria-hidden={!visible}
      onAccessibilityEscape={onClose}
      // Focus events bubble through a Modal, and would scroll the screen behind it.
      onFocus={(event) => event.stopPropagation()}
      style={[
        styles.container,
        isSheet && styles.sheetContainer,
        !visible && styles.closing,
        { paddingTop: insets.top + spacing.lg },
      ]}
    >
      {/* A responder instead of a Pressable, so that the backdrop never receives focus. */}
      <Animated.View
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
        style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]}
      />
      <Animated.View
        style={[
          styles.panel,
          isSheet
            ? [styles.sheet, { paddingBottom: insets.bottom }]
            : [styles.dialog, { marginBottom: insets.bottom + spacing.lg }],
          panelStyle,
        ]}
      >
        {children}
        {isSheet && <SheetHandle dragOffset={dragOffset} onClose={onClose} />}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  sheetContainer: { justifyContent: 'flex-end' },
  closing: { pointerEvents: 'none' },
  backdrop: { backgroundColor: colors.scrim },
  panel: { flexShrink: 1, overflow: 'hidden', backgroundColor: colors.background },
  sheet: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  dialog: {
    width: '88%',
    maxWidth: 380,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.outline,
  },
}));
