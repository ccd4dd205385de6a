import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { useApplyAction } from '@/hooks/moderation/useModerationActions';
import type { ModerationCase } from '@/services/moderation/requests';
import { spacing } from '@/theme/tokens';

export function CaseActions({ moderationCase }: { moderationCase: ModerationCase }): ReactElement {
  const { mutate: applyAction, isPending, variables: kind } = useApplyAction(moderationCase.id);
  const [isConfirmingSuspension, setIsConfirmingSuspension] = useState(false);

  return (
    <>
      <View style={styles.rulings}>
        <Button
          variant="secondary"
          label="Dismiss"
          loading={isPending && kind === 'dismiss'}
          disabled={isPending && kind !== 'dismiss'}
          onPress={() => applyAction('dismiss')}
          style={styles.ruling}
        />
        <Button
          label="Hide"
          loading={isPending && kind === 'hide'}
          disabled={isPending && kind !== 'hide'}
          onPress={() => applyAction('hide')}
          style={styles.ruling}
        />
      </View>
      {!moderationCase.isAuthorSuspended && (
        <Button
          variant="text"
          label="Suspend author"
          disabled={isPending}
          onPress={() => setIsConfirmingSuspension(true)}
          style={styles.suspension}
        />
      )}
      <ConfirmDialog
        visible={isConfirmingSuspension}
        title={`Suspend ${moderationCase.authorName}?`}
        message="They can still read, but not post, reply, send hearts or report. You can undo this in History."
        confirmLabel="Suspend"
        destructive
        onConfirm={() => {
          setIsConfirmingSuspension(false);
          applyAction('suspend');
        }}
        onCancel={() => setIsConfirmingSuspension(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  rulings: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
  ruling: { flexGrow: 1, minWidth: '48%' },
  suspension: { marginBottom: -spacing.sm },
});
