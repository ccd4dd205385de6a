import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { useApplyAction } from '@/hooks/moderation/useModerationActions';
import type { ModerationCase } from '@/services/moderation/requests';
import { spacing } from '@/theme/tokens';

import { SuspendButton } from './SuspendButton';

export function CaseActions({ moderationCase }: { moderationCase: ModerationCase }): ReactElement {
  const { mutate: applyAction, isPending, variables: kind } = useApplyAction(moderationCase.id);

  return (
    <>
      <View style={styles.actions}>
        <Button
          variant="secondary"
          label="Dismiss"
          loading={isPending && kind === 'dismiss'}
          disabled={isPending && kind !== 'dismiss'}
          onPress={() => applyAction('dismiss')}
          style={styles.action}
        />
        <Button
          label="Hide"
          loading={isPending && kind === 'hide'}
          disabled={isPending && kind !== 'hide'}
          onPress={() => applyAction('hide')}
          style={styles.action}
        />
      </View>
      {!moderationCase.isAuthorSuspended && (
        <View style={styles.suspension}>
          <SuspendButton caseId={moderationCase.id} authorName={moderationCase.authorName} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
  action: { flexGrow: 1, minWidth: '48%' },
  suspension: { marginBottom: -spacing.sm },
});
