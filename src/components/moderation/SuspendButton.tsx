import { type ReactElement, useState } from 'react';

import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { useApplyAction } from '@/hooks/moderation/useModerationActions';

interface SuspendButtonProps {
  caseId: number;
  authorName: string;
}

export function SuspendButton({ caseId, authorName }: SuspendButtonProps): ReactElement {
  const { mutate: applyAction, isPending } = useApplyAction(caseId);
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  return (
    <>
      <Button
        variant="text"
        compact
        label="Suspend author"
        aria-label={`Suspend author, ${authorName}`}
        loading={isPending}
        onPress={() => setIsDialogVisible(true)}
      />
      <ConfirmDialog
        visible={isDialogVisible}
        title={`Suspend ${authorName}?`}
        message="They can still read, but not post, reply, send hearts or report. You can undo this in History."
        confirmLabel="Suspend"
        destructive
        onConfirm={() => {
          setIsDialogVisible(false);
          applyAction('suspend');
        }}
        onCancel={() => setIsDialogVisible(false)}
      />
    </>
  );
}
