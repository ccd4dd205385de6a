import { memo, useState, type ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { DoubleTapGuard } from './DoubleTapGuard';
import { ModalPanel, type ModalPanelProps } from './ModalPanel';
import { createModalQueue } from './modalQueue';
import { ModalQueueContext, useModalPresentation } from './useModalPresentation';

interface ModalLayerProps extends ModalPanelProps {
  /** The accessible name. */
  label: string;
}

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
}: ModalLayerProps): ReactNode {
  const { isOpen, isPresented } = useModalPresentation(visible);
  const [nestedQueue] = useState(createModalQueue);

  function handleClose(): void {
    // The Android back action still arrives during the exit animation.
    if (isOpen) onClose();
  }

  if (!isPresented) return null;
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
        <ModalPanel visible={isOpen} onClose={handleClose} placement={placement}>
          <ModalQueueContext value={nestedQueue}>
            <RetainedContent visible={isOpen}>{children}</RetainedContent>
          </ModalQueueContext>
        </ModalPanel>
        {isOpen && <DoubleTapGuard key={label} />}
      </GestureHandlerRootView>
    </Modal>
  );
}
