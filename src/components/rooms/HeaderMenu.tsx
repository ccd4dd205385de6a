import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { IconButton } from '@/components/common/IconButton';
import { navigateBack } from '@/components/common/navigateBack';
import { OptionSheet, type SheetOption } from '@/components/common/OptionSheet';

interface HeaderMenuProps {
  label: string;
  options: readonly SheetOption[];
  /** The last option. It asks for confirmation, then leaves the screen. */
  removal: {
    label: string;
    title: string;
    message: string;
    confirmLabel: string;
    destructive: boolean;
    onConfirm: () => void;
  };
}

export function HeaderMenu({ label, options, removal }: HeaderMenuProps): ReactElement {
  const [openModal, setOpenModal] = useState<'menu' | 'confirmation' | null>(null);
  const { label: removalLabel, onConfirm, ...dialogProps } = removal;
  const closeModal = (): void => setOpenModal(null);

  function confirmRemoval(): void {
    closeModal();
    navigateBack();
    onConfirm();
  }

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={label} onPress={() => setOpenModal('menu')} />
      <OptionSheet
        visible={openModal === 'menu'}
        onClose={closeModal}
        title={label}
        options={[
          ...options,
          {
            label: removalLabel,
            icon: removal.destructive ? 'trash-outline' : 'archive-outline',
            destructive: removal.destructive,
            onPress: () => setOpenModal('confirmation'),
          },
        ]}
      />
      <ConfirmDialog
        {...dialogProps}
        visible={openModal === 'confirmation'}
        onConfirm={confirmRemoval}
        onCancel={closeModal}
      />
    </>
  );
}
