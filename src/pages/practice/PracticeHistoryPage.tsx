import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';

import { DatedList } from '@/components/common/DatedList';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { AcquiringPauseCard, SortingSessionCard } from '@/components/practice/PracticeRecordCard';
import { useRecords } from '@/hooks/useRecords';
import { sortNewestFirst } from '@/logic/journal/entries';

export function PracticeHistoryPage(): ReactElement {
  const sessions = useRecords('sortingSession');
  const pauses = useRecords('acquiringPause');
  const records = useMemo(() => sortNewestFirst([...sessions, ...pauses]), [sessions, pauses]);

  return (
    <Screen title="Past practice" scrollable={false}>
      <DatedList
        items={records}
        renderItem={(record) =>
          'itemName' in record ? (
            <AcquiringPauseCard pause={record} />
          ) : (
            <SortingSessionCard session={record} />
          )
        }
        emptyState={
          <EmptyState
            illustration="sorting"
            title="Your practice will appear here"
            message="Each time you sort a patch or pause in a shop, we’ll keep a note of how it went."
            action={{
              label: 'Try sorting practice',
              onPress: () => router.replace('/practice/sorting'),
            }}
          />
        }
      />
    </Screen>
  );
}
