import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { IconButton } from '@/components/common/IconButton';
import { OptionSheet, type SheetOption } from '@/components/common/OptionSheet';
import { type ContentDraft, EMPTY_DRAFT } from '@/logic/community/draft';
import type { DraftEditor } from '@/services/community/drafts';

import { GuidelinesSheet } from './GuidelinesSheet';

interface ComposerMenuProps {
  draft: ContentDraft;
  editor: DraftEditor;
}

export function ComposerMenu({ draft, editor }: ComposerMenuProps): ReactElement {
  const [openModal, setOpenModal] = useState<'menu' | 'guidelines' | 'discard' | null>(null);

  function closeModal(): void {
    setOpenModal(null);
  }

  const options: SheetOption[] = [
    {
      label: 'Community guidelines',
      icon: 'heart',
      pastel: 'rose',
      onPress: () => setOpenModal('guidelines'),
    },
  ];
  if (draft !== EMPTY_DRAFT) {
    options.push({
      label: 'Discard draft',
      icon: 'trash',
      destructive: true,
      onPress: () => setOpenModal('discard'),
    });
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="More options"
        onPress={() => setOpenModal('menu')}
      />
      <OptionSheet
        visible={openModal === 'menu'}
        onClose={closeModal}
        title="More options"
        options={options}
      />
      <GuidelinesSheet visible={openModal === 'guidelines'} onClose={closeModal} />
      <ConfirmDialog
        visible={openModal === 'discard'}
        title="Discard this draft?"
        message="Its words and photos will be removed from here."
        confirmLabel="Discard"
        cancelLabel="Keep it"
        destructive
        onConfirm={() => {
          closeModal();
          void editor.discardDraft();
        }}
        onCancel={closeModal}
      />
    </>
  );
}
