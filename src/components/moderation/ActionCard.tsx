import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card, CARD_PADDING } from '@/components/common/Card';
import { ListRow, type ListRowContent } from '@/components/common/ListRow';
import { Pill } from '@/components/common/Pill';
import { QuotedText } from '@/components/common/QuotedText';
import { useRevertAction } from '@/hooks/moderation/useModerationActions';
import { useRelativeTime } from '@/hooks/useRelativeTime';
import type { ModerationAction } from '@/services/moderation/requests';
import { spacing } from '@/theme/tokens';

import { SuspendButton } from './SuspendButton';

function describeAction(action: ModerationAction): ListRowContent {
  const target = `${action.authorName}’s ${action.case?.targetType ?? 'reply'}`;
  switch (action.kind) {
    case 'hide':
      return { title: `Hid ${target}`, icon: 'eye-off', pastel: 'lilac' };
    case 'dismiss':
      return { title: `Dismissed reports on ${target}`, icon: 'checkmark', pastel: 'mint' };
    case 'suspend':
      return { title: `Suspended ${action.authorName}`, icon: 'pause-circle', pastel: 'peach' };
  }
}

export function ActionCard({ action }: { action: ModerationAction }): ReactElement {
  const revertMutation = useRevertAction();
  const relativeTime = useRelativeTime(action.createdAt);
  const description = describeAction(action);
  const isContentDeleted = !action.case || action.case.contentState === 'deleted';
  const canRevert = !action.revertedAt && (action.kind === 'suspend' || !isContentDeleted);
  const canSuspend = !action.revertedAt && action.kind === 'hide' && !action.isAuthorSuspended;

  return (
    <Card padded={false}>
      <ListRow {...description} caption={`By ${action.moderatorName} · ${relativeTime}`} />
      <View style={styles.details}>
        <QuotedText
          text={isContentDeleted ? 'Since deleted' : action.case?.text || 'Photos only'}
          lineCount={3}
        />
        <View style={styles.footer}>
          {canSuspend && action.case && (
            <SuspendButton caseId={action.case.id} authorName={action.authorName} />
          )}
          {action.revertedAt && (
            <Pill tone="neutral" icon="arrow-undo" label={`Undone by ${action.revertedByName}`} />
          )}
          {canRevert && (
            <Button
              variant="tonal"
              icon="arrow-undo"
              label="Undo"
              aria-label={`Undo: ${description.title}`}
              loading={revertMutation.isPending}
              onPress={() => revertMutation.mutate(action.id)}
            />
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.sm, padding: CARD_PADDING, paddingTop: 0 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.lg,
  },
});
