import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { IconTile } from '@/components/common/IconTile';
import type { ListRowContent } from '@/components/common/ListRow';
import { QuestionAndAnswer } from '@/components/common/QuestionAndAnswer';
import { RowText } from '@/components/common/RowText';
import { PAUSE_QUESTIONS } from '@/data/practice';
import { useHasLargeText } from '@/hooks/common/useHasLargeText';
import { useUndoableDelete } from '@/hooks/useUndoableDelete';
import { formatSessionSummary } from '@/logic/practice/sorting';
import type { RecordOf } from '@/logic/records';
import { spacing } from '@/theme/tokens';

import { CHOICE_APPEARANCES } from './choiceAppearance';
import { ChoiceCounts } from './ChoiceCounts';

interface RecordCardProps extends Required<ListRowContent> {
  onDelete: () => void;
  children: ReactNode;
}

function RecordCard({
  title,
  caption,
  icon,
  pastel,
  onDelete,
  children,
}: RecordCardProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <Card>
      <View style={styles.header}>
        {!hasLargeText && <IconTile icon={icon} pastel={pastel} />}
        <RowText title={title} caption={caption} />
        <IconButton
          icon="trash-outline"
          label={`Delete ${title}`}
          variant="plain"
          color="onSurfaceVariant"
          onPress={onDelete}
        />
      </View>
      {children}
    </Card>
  );
}

interface SortingSessionCardProps {
  session: RecordOf<'sortingSession'>;
}

export function SortingSessionCard({ session }: SortingSessionCardProps): ReactElement {
  const deleteWithUndo = useUndoableDelete();
  return (
    <RecordCard
      title={formatSessionSummary(session)}
      caption={`Unease ${session.distressBefore} before, ${session.distressAfter} after`}
      icon="file-tray-full"
      pastel="peach"
      onDelete={() => deleteWithUndo('sortingSession', session, 'Practice deleted')}
    >
      <ChoiceCounts counts={session} />
    </RecordCard>
  );
}

export function AcquiringPauseCard({ pause }: { pause: RecordOf<'acquiringPause'> }): ReactElement {
  const deleteWithUndo = useUndoableDelete();
  const choiceLabel = pause.choice === 'left' ? 'Left it' : 'Took it home';
  return (
    <RecordCard
      title={pause.itemName}
      caption={`${choiceLabel} · urge ${pause.urgeBefore}, then ${pause.urgeAfter}`}
      {...CHOICE_APPEARANCES[pause.choice]}
      onDelete={() => deleteWithUndo('acquiringPause', pause, 'Pause deleted')}
    >
      {PAUSE_QUESTIONS.map(({ answerKey, question }) => {
        const answer = pause.answers[answerKey];
        return answer ? (
          <QuestionAndAnswer key={answerKey} question={question} answer={answer} />
        ) : null;
      })}
    </RecordCard>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginRight: -spacing.sm },
});
