import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { SectionHeader } from '@/components/common/SectionHeader';
import { ChoiceCounts } from '@/components/practice/ChoiceCounts';
import { PracticeSummary } from '@/components/practice/PracticeSummary';
import { ResumePrompt } from '@/components/practice/ResumePrompt';
import { SortingForm } from '@/components/practice/SortingForm';
import { RatingChangeCard } from '@/components/ratings/RatingChangeCard';
import { StepCard } from '@/components/rooms/plan/StepCard';
import { SORTING_DRAFT_KEY } from '@/hooks/practice/useSortingDraft';
import { useRecord } from '@/hooks/useRecords';
import {
  countSortedItems,
  describeSortingDraft,
  formatSessionSummary,
} from '@/logic/practice/sorting';
import type { RecordOf } from '@/logic/records';

export function SortingPracticePage(): ReactElement {
  const { planStepId } = useLocalSearchParams<{ planStepId?: string }>();
  const [session, setSession] = useState<RecordOf<'sortingSession'>>();
  const planStep = useRecord('planStep', session?.planStepId);

  if (!session) {
    return (
      <ResumePrompt
        title="Sorting practice"
        draftKey={SORTING_DRAFT_KEY}
        describeDraft={describeSortingDraft}
      >
        <SortingForm planStepId={planStepId} onSaved={setSession} />
      </ResumePrompt>
    );
  }
  const hasDecidedItems = countSortedItems(session) > session.undecidedCount;
  return (
    <PracticeSummary
      title={hasDecidedItems ? 'You practised deciding' : 'You made a start'}
      message={
        hasDecidedItems
          ? 'Whichever way they went, those decisions were yours. Have a rest now.'
          : 'Some days, looking is as far as it goes. That’s practice too.'
      }
    >
      <Card>
        <AppText variant="bodyStrong">{formatSessionSummary(session)}</AppText>
        <ChoiceCounts counts={session} />
      </Card>
      <RatingChangeCard
        subject="unease"
        change={{ before: session.distressBefore, after: session.distressAfter }}
      />
      {planStep && (
        <>
          <SectionHeader title="From your plan" caption="Tick it off if it feels finished." />
          <StepCard step={planStep} />
        </>
      )}
    </PracticeSummary>
  );
}
