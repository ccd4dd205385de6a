import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { ListRow } from '@/components/common/ListRow';
import { TextField } from '@/components/common/TextField';
import { useMember } from '@/hooks/useMember';
import { useSessionManager } from '@/hooks/useSession';
import { getErrorMessage } from '@/services/api/errors';

const CONFIRMATION_WORD = 'DELETE';

export function DeleteAccountRow(): ReactElement {
  const member = useMember();
  const sessionManager = useSessionManager();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const [confirmationText, setConfirmationText] = useState('');
  const deletionMutation = useMutation({ mutationFn: () => sessionManager.deleteAccount(member) });

  function openDialog(): void {
    deletionMutation.reset();
    setConfirmationText('');
    setIsDialogVisible(true);
  }

  return (
    <>
      <ListRow icon="trash" title="Delete account" destructive onPress={openDialog} />
      <ConfirmDialog
        visible={isDialogVisible}
        title="Delete your account?"
        message="This removes your journal, photos, goals, pet and posts for good. To keep a copy, export your data first."
        confirmLabel="Delete my account"
        cancelLabel="Keep my account"
        destructive
        confirmDisabled={confirmationText.trim().toUpperCase() !== CONFIRMATION_WORD}
        loading={deletionMutation.isPending}
        onConfirm={deletionMutation.mutate}
        onCancel={() => setIsDialogVisible(false)}
      >
        <TextField
          label={`Type ${CONFIRMATION_WORD} to confirm`}
          autoCapitalize="characters"
          autoCorrect={false}
          value={confirmationText}
          onChangeText={setConfirmationText}
          error={deletionMutation.isError ? getErrorMessage(deletionMutation.error) : undefined}
        />
      </ConfirmDialog>
    </>
  );
}
