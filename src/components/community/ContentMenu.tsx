import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { OptionSheet, type SheetOption } from '@/components/common/OptionSheet';
import { useToast } from '@/components/common/ToastProvider';
import { useCommunityMutation } from '@/hooks/community/useCommunityMutation';
import { useAccountStatus } from '@/hooks/useProfile';
import { useRecordStore } from '@/hooks/useRecords';
import { getTargetType, type Content, type TargetType } from '@/logic/community/content';
import { evictOfflinePosts } from '@/services/community/offlinePosts';
import { evictCachedContent } from '@/services/community/queryCache';
import { blockMember, deleteContent } from '@/services/community/requests';

import { ReportSheet } from './ReportSheet';

const DELETION_WARNINGS: Record<TargetType, string> = {
  post: 'It will be removed for everyone, with its photos and replies. This can’t be undone.',
  reply: 'It will be removed for everyone. This can’t be undone.',
};

const SUPPORT_OPTION: SheetOption = {
  label: 'Find support',
  caption: 'Reporting is paused for your account',
  icon: 'help-buoy',
  pastel: 'peach',
  onPress: () => router.navigate('/support'),
};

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
  const store = useRecordStore();
  const queryClient = useQueryClient();
  const { suspended } = useAccountStatus();
  const { showToast } = useToast();
  const [openDialog, setOpenDialog] = useState<'delete' | 'report' | 'block' | null>(null);
  const { authorId, authorName } = content;
  const targetType = getTargetType(content);

  function closeDialog(): void {
    setOpenDialog(null);
  }

  function finishRemoval(message: string, shouldEvict: (item: Content) => boolean): void {
    evictCachedContent(queryClient, shouldEvict);
    evictOfflinePosts(store, shouldEvict);
    closeDialog();
    showToast(message);
    onRemoved?.(content);
  }

  const deletionMutation = useCommunityMutation(deleteContent, () =>
    finishRemoval(`Your ${targetType} has been deleted.`, (item) => item.id === content.id),
  );
  const blockMutation = useCommunityMutation(blockMember, () =>
    finishRemoval(`You’ve blocked ${authorName}.`, (item) => item.authorId === authorId),
  );

  function listOptions(): SheetOption[] {
    if (content.isOwn) {
      return [
        {
          label: `Delete ${targetType}`,
          icon: 'trash',
          destructive: true,
          onPress: () => setOpenDialog('delete'),
        },
      ];
    }
    const reportOption: SheetOption = {
      label: `Report ${targetType}`,
      caption: 'Ask a moderator to take a look',
      icon: 'flag',
      pastel: 'peach',
      onPress: () => setOpenDialog('report'),
    };
    const options = [suspended ? SUPPORT_OPTION : reportOption];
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
        title={content.isOwn ? `Your ${targetType}` : `This ${targetType}`}
        options={listOptions()}
      />
      <ReportSheet content={content} visible={openDialog === 'report'} onClose={closeDialog} />
      <ConfirmDialog
        visible={openDialog === 'delete'}
        title={`Delete this ${targetType}?`}
        message={DELETION_WARNINGS[targetType]}
        confirmLabel="Delete"
        cancelLabel="Keep it"
        destructive
        loading={deletionMutation.isPending}
        onConfirm={() => deletionMutation.mutate(content, { onError: closeDialog })}
        onCancel={closeDialog}
      />
      {authorId && (
        <ConfirmDialog
          visible={openDialog === 'block'}
          title={`Block ${authorName}?`}
          message="You won’t see what they share. They can still read your posts, but not reply. We won’t tell them. You can undo this in Settings."
          confirmLabel="Block"
          loading={blockMutation.isPending}
          onConfirm={() => blockMutation.mutate(authorId, { onError: closeDialog })}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}
