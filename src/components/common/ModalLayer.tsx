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
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { ModalPanel, type ModalPanelProps } from './ModalPanel';
import {
  createModalQueue,
  enqueueModal,
  getPresentedModalId,
  ModalsSuspendedContext,
} from './modalQueue';

type ModalLayerProps = ModalPanelProps & {
  /** The accessible name. */
  label: string;
};

const ModalQueueContext = createContext(createModalQueue());

/** Keeps the last visible children during the exit animation, when callers have cleared their state. */
const RetainedContent = memo(
  function RetainedContent({ children }: { visible: boolean; children: ReactNode }): ReactNode {
    return children;
  },
  (_previousProps, nextProps) => !nextProps.visible,
);

/** Presents a sheet or dialog in a native modal once its earlier siblings are dismissed. */
export function ModalLayer({
  visible,
  onClose,
  label,
  placement,
  children,
}: ModalLayerProps): ReactElement | null {
  const modalId = useId();
  const queue = use(ModalQueueContext);
  const isSuspended = use(ModalsSuspendedContext);
  const [nestedQueue] = useState(createModalQueue);
  const isPresented = useStore(queue, (state) => getPresentedModalId(state) === modalId);

  useEffect(() => (visible ? enqueueModal(queue, modalId) : undefined), [visible, queue, modalId]);

  function handleClose(): void {
    // The Android back action still arrives during the exit animation.
    if (visible) onClose();
  }

  if (!isPresented || isSuspended) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={handleClose}
    >
      {/* An Android modal is a separate window, so it needs its own gesture root. */}
      <GestureHandlerRootView>
        <ModalPanel visible={visible} onClose={handleClose} placement={placement}>
          <ModalQueueContext value={nestedQueue}>
            <RetainedContent visible={visible}>{children}</RetainedContent>
          </ModalQueueContext>
        </ModalPanel>
      </GestureHandlerRootView>
    </Modal>
  );
}
