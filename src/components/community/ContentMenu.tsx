import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { OptionSheet, type SheetOption } from '@/components/common/OptionSheet';
import { useToast } from '@/components/common/ToastProvider';
import { useCommunityMutation } from '@/hooks/community/useCommunityMutation';
import { type Content, getTargetType } from '@/logic/community/content';
import { blockMember, deleteContent } from '@/services/community/requests';

import { ReportSheet } from './ReportSheet';

interface ContentMenuProps {
  content: Content;
  visible: boolean;
  onClose: () => void;
  /** Called after `content` is deleted or its author is blocked. */
  onRemoved?: (content: Content) => void;
}

/** The options of a post or reply, and the dialog that each option opens. */
export function ContentMenu({
  content,
  visible,
  onClose,
  onRemoved,
}: ContentMenuProps): ReactElement {
  const { showToast } = useToast();
  const [openDialog, setOpenDialog] = useState<'delete' | 'report' | 'block' | null>(null);
  const { authorId, authorName } = content;
  const noun = getTargetType(content);

  function closeDialog(): void {
    setOpenDialog(null);
  }

  function confirmRemoval(message: string): void {
    closeDialog();
    showToast(message);
    onRemoved?.(content);
  }

  const deletion = useCommunityMutation(deleteContent, () =>
    confirmRemoval(`Your ${noun} has been deleted.`),
  );
  const block = useCommunityMutation(blockMember, () =>
    confirmRemoval(`You’ve blocked ${authorName}.`),
  );

  function listOptions(): SheetOption[] {
    if (content.isOwn) {
      return [
        {
          label: `Delete ${noun}`,
          icon: 'trash',
          destructive: true,
          onPress: () => setOpenDialog('delete'),
        },
      ];
    }
    const options: SheetOption[] = [
      {
        label: `Report ${noun}`,
        caption: 'Ask a moderator to take a look',
        icon: 'flag',
        pastel: 'peach',
        onPress: () => setOpenDialog('report'),
      },
    ];
    if (authorId) {
      options.push({
        label: `Block ${authorName}`,
        caption: 'Stop seeing what they share',
        icon: 'eye-off',
        pastel: 'lilac',
        onPress: () => setOpenDialog('block'),
      });
    }
    return options;
  }

  return (
    <>
      <OptionSheet
        visible={visible}
        onClose={onClose}
        title={content.isOwn ? `Your ${noun}` : `${authorName}’s ${noun}`}
        options={listOptions()}
      />
      <ReportSheet content={content} visible={openDialog === 'report'} onClose={closeDialog} />
      <ConfirmDialog
        visible={openDialog === 'delete'}
        title={`Delete this ${noun}?`}
        message="It will be removed for everyone, with its photos. This can’t be undone."
        confirmLabel="Delete"
        cancelLabel="Keep it"
        destructive
        loading={deletion.isPending}
        onConfirm={() => deletion.mutate(content, { onError: closeDialog })}
        onCancel={closeDialog}
      />
      {authorId && (
        <ConfirmDialog
          visible={openDialog === 'block'}
          title={`Block ${authorName}?`}
          message="You won’t see what they share, and they can’t reply to your posts. We won’t tell them. You can undo this in Settings."
          confirmLabel="Block"
          loading={block.isPending}
          onConfirm={() => block.mutate(authorId, { onError: closeDialog })}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}
