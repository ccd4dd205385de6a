import { useMemo, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import { SummaryCard } from '@/components/common/SummaryCard';
import type { Challenge } from '@/data/daily/challenges';
import { useIsCompleted } from '@/hooks/useCompletion';
import { useProfile } from '@/hooks/useProfile';
import { useRecords } from '@/hooks/useRecords';
import { useSheetState } from '@/hooks/useSheetState';
import { useToday } from '@/hooks/useToday';
import { listArchiveDayOffsets, listCompletedDates } from '@/logic/challenges/challengeArchive';
import { getDailyContent } from '@/logic/challenges/dailyContent';
import { addLocalDays, formatDayLabel, getLocalDate, type LocalDate } from '@/logic/dates';
import { formatCount } from '@/logic/formatting';
import { screenContentStyle } from '@/theme/tokens';

import { ContentRow } from './ContentRow';
import { ContentSheet } from './ContentSheet';

interface ArchiveRowProps {
  date: LocalDate;
  today: LocalDate;
  onOpen: (challenge: Challenge) => void;
}

function ArchiveRow({ date, today, onOpen }: ArchiveRowProps): ReactElement {
  const isCompleted = useIsCompleted('challenge', date);
  const { challenge } = getDailyContent(date);
  const dayLabel = formatDayLabel(date, today);

  return (
    <ContentRow
      title={challenge.title}
      caption={isCompleted ? `${dayLabel} · Done` : dayLabel}
      icon="sunny-outline"
      isCompleted={isCompleted}
      onPress={() => onOpen(challenge)}
    />
  );
}

export function ChallengeArchive(): ReactElement {
  const { createdAt, timezone } = useProfile();
  const today = useToday();
  const awards = useRecords('xpAward');
  const completedDates = useMemo(() => listCompletedDates(awards), [awards]);
  const dayOffsets = listArchiveDayOffsets(
    getLocalDate(createdAt, timezone),
    today,
    completedDates,
  );
  const hasCompletions = completedDates.length > 0;
  const { target: challenge, isVisible, openSheet, closeSheet } = useSheetState<Challenge>();

  return (
    <>
      <FlatList
        data={dayOffsets}
        keyExtractor={(dayOffset) => addLocalDays(today, dayOffset)}
        renderItem={({ item: dayOffset }) => (
          <ArchiveRow date={addLocalDays(today, dayOffset)} today={today} onOpen={openSheet} />
        )}
        ListHeaderComponent={
          <SummaryCard
            illustration="calendar"
            title={
              hasCompletions
                ? `${formatCount(completedDates.length, 'challenge')} done`
                : 'Your challenges will gather here'
            }
            message={
              hasCompletions
                ? 'Each one counts, and there’s nothing to catch up on.'
                : 'There’s a new one each day. Try the ones that suit you.'
            }
          />
        }
        contentContainerStyle={screenContentStyle}
      />
      {challenge && (
        <ContentSheet
          title={challenge.title}
          text={challenge.description}
          visible={isVisible}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
