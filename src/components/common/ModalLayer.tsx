import {
  createContext,
  memo,
  type ReactElement,
  type ReactNode,
  use,
  useEffect,
  useId,
  useState,
} from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { createStyleHook } from '@/theme/createStyleHook';
import { radii, spacing } from '@/theme/tokens';

import {
  createModalQueue,
  enqueueModal,
  getPresentedModalId,
  MODAL_EXIT_DURATION_MS,
} from './modalQueue';

type ModalLayerProps = {
  visible: boolean;
  onClose: () => void;
  /** The accessible name. */
  label: string;
  placement: 'bottom' | 'center';
  children: ReactNode;
};

const ENTER_DURATION_MS = 260;

const ModalQueueContext = createContext(createModalQueue());

/** Keeps the last visible children during the exit animation, when callers have cleared their state. */
const RetainedContent = memo(
  function RetainedContent({ children }: { visible: boolean; children: ReactNode }): ReactNode {
    return children;
  },
  (_previousProps, nextProps) => !nextProps.visible,
);

/** The native modal, backdrop, keyboard avoidance and transition of sheets and dialogs. */
export function ModalLayer({
  visible,
  onClose,
  label,
  placement,
  children,
}: ModalLayerProps): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const modalId = useId();
  const queue = use(ModalQueueContext);
  const [nestedQueue] = useState(createModalQueue);
  const isPresented = useStore(queue, (state) => getPresentedModalId(state) === modalId);
  const isOpen = visible && isPresented;
  const isSheet = placement === 'bottom';
  const progress = useSharedValue(0);

  useEffect(() => (visible ? enqueueModal(queue, modalId) : undefined), [visible, queue, modalId]);

  useEffect(() => {
    if (isPresented) {
      const duration = isOpen ? ENTER_DURATION_MS : MODAL_EXIT_DURATION_MS;
      progress.set(withTiming(isOpen ? 1 : 0, { duration, easing: Easing.out(Easing.cubic) }));
    }
  }, [isPresented, isOpen, progress]);

  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    opacity: isSheet ? 1 : progress.get(),
    transform: [{ translateY: (1 - progress.get()) * (isSheet ? windowHeight : spacing.xl) }],
  }));

  if (!isPresented) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={() => onClose()}
    >
      {/* An Android modal is a separate window, so it needs its own gesture root. */}
      <GestureHandlerRootView style={styles.fill}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]} />
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          aria-hidden={!visible}
          onAccessibilityEscape={onClose}
          style={[
            styles.container,
            isSheet && styles.sheetContainer,
            !visible && styles.closing,
            { paddingTop: insets.top + spacing.lg },
          ]}
        >
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={() => onClose()}
            style={StyleSheet.absoluteFill}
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
            <ModalQueueContext value={nestedQueue}>
              <RetainedContent visible={visible}>{children}</RetainedContent>
            </ModalQueueContext>
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  fill: { flex: 1 },
  backdrop: { backgroundColor: colors.scrim },
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  sheetContainer: { justifyContent: 'flex-end' },
  closing: { pointerEvents: 'none' },
  panel: { flexShrink: 1, overflow: 'hidden', backgroundColor: colors.background },
  sheet: {
    width: '100%',
    maxWidth: 600,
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
