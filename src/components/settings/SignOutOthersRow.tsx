import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { ListRow } from '@/components/common/ListRow';
import { useToast } from '@/components/common/ToastProvider';
import { useApi } from '@/hooks/useMember';
import type { Schemas } from '@/logic/records';
import { getErrorMessage } from '@/services/api/errors';

const REQUEST_BODY: Schemas['LogoutRequest'] = { scope: 'others' };

export function SignOutOthersRow(): ReactElement {
  const api = useApi();
  const { showToast } = useToast();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const signOutMutation = useMutation({
    mutationFn: () => api.post('/auth/logout', REQUEST_BODY),
    onSuccess: () => showToast('Every other phone is now signed out.'),
    onError: (error) => showToast(getErrorMessage(error)),
    onSettled: () => setIsDialogVisible(false),
  });
  return (
    <>
      <ListRow
        icon="phone-portrait"
        title="Sign out of all other phones"
        onPress={() => setIsDialogVisible(true)}
      />
      <ConfirmDialog
        visible={isDialogVisible}
        title="Sign out of all other phones?"
        message="You’ll stay signed in here. Any other phone will ask for a new code the next time it’s online."
        confirmLabel="Sign them out"
        loading={signOutMutation.isPending}
        onConfirm={signOutMutation.mutate}
        onCancel={() => setIsDialogVisible(false)}
      />
    </>
  );
}
