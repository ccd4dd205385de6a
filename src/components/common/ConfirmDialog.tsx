import type { ReactElement, ReactNode } from 'react';

import { Button } from './Button';
import { Dialog } from './Dialog';

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  destructive?: boolean;
  loading?: boolean;
  confirmDisabled?: boolean;
  children?: ReactNode;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
  destructive = false,
  loading,
  confirmDisabled,
  children,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  function handleClose(): void {
    // The confirmed action cannot be cancelled once it has started.
    if (!loading) onCancel();
  }

  return (
    <Dialog {...dialogProps} onClose={handleClose}>
      {children}
      <Button
        label={confirmLabel}
        variant={destructive ? 'destructive' : 'primary'}
        loading={loading}
        disabled={confirmDisabled}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="secondary" disabled={loading} onPress={onCancel} />
    </Dialog>
  );
}
