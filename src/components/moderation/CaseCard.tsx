import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Pill } from '@/components/common/Pill';
import { QuotedText } from '@/components/common/QuotedText';
import { RowText } from '@/components/common/RowText';
import { PhotoGrid } from '@/components/photos/PhotoGrid';
import { useRelativeTime } from '@/hooks/useRelativeTime';
import { REPORT_REASON_LABELS } from '@/logic/community/content';
import type { ModerationCase } from '@/services/moderation/requests';
import { spacing } from '@/theme/tokens';

import { CaseActions } from './CaseActions';

export function CaseCard({ moderationCase }: { moderationCase: ModerationCase }): ReactElement {
  const { authorName, contentState, parentPostText, targetType, text } = moderationCase;
  const relativeTime = useRelativeTime(moderationCase.createdAt);

  return (
    <Card>
      <View style={styles.row}>
        {moderationCase.reportCounts.map(({ reason, count }) => (
          <Pill
            key={reason}
            tone={reason === 'unsafe' ? 'reward' : 'primary'}
            icon={reason === 'unsafe' ? 'warning' : 'flag'}
            label={`${REPORT_REASON_LABELS[reason]} · ${count}`}
          />
        ))}
        {moderationCase.hasHeldTerm && <Pill tone="primary" icon="text" label="Held for wording" />}
        {moderationCase.isAuthorSuspended && (
          <Pill tone="neutral" icon="pause-circle" label="Author suspended" />
        )}
      </View>
      <View style={styles.row}>
        <RowText
          title={`${targetType === 'post' ? 'Post' : 'Reply'} by ${authorName}`}
          caption={`${relativeTime} · ${contentState === 'visible' ? 'Still visible' : 'Hidden for now'}`}
        />
      </View>
      {parentPostText ? <QuotedText text={`In reply to: ${parentPostText}`} lineCount={4} /> : null}
      {text !== '' && <AppText selectable>{text}</AppText>}
      <PhotoGrid mediaIds={moderationCase.mediaIds} />
      <CaseActions moderationCase={moderationCase} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
