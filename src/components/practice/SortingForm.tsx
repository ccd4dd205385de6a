import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { ChipGroup } from '@/components/common/ChipGroup';
import { LeaveDraftButton } from '@/components/common/LeaveDraftButton';
import { navigateBack } from '@/components/common/navigateBack';
import { Notice } from '@/components/common/Notice';
import { QuestionPage } from '@/components/common/QuestionPage';
import { SpotIllustration } from '@/components/illustrations/SpotIllustration';
import { RatingInput } from '@/components/ratings/RatingInput';
import { RATING_SCALES } from '@/data/modules';
import { useIsNarrowLayout } from '@/hooks/common/useIsNarrowLayout';
import { SORTING_DRAFT_KEY, useSortingDraft } from '@/hooks/practice/useSortingDraft';
import { useRecord, useRecordStore } from '@/hooks/useRecords';
import { SORTING_STEPS } from '@/logic/practice/sorting';
import type { RecordOf } from '@/logic/records';
import { saveSortingSession } from '@/services/practice/practiceRecords';

import { SortingBoard } from './SortingBoard';

const TIMER_OPTIONS = [0, 5, 10, 15].map((value) => ({
  value,
  label: value === 0 ? 'No timer' : `${value} min`,
}));

interface SortingFormProps {
  planStepId: string | undefined;
  onSaved: (session: RecordOf<'sortingSession'>) => void;
}

export function SortingForm({ planStepId, onSaved }: SortingFormProps): ReactElement {
  const store = useRecordStore();
  const isNarrow = useIsNarrowLayout();
  const { draft, updateDraft, ...actions } = useSortingDraft();
  const planStep = useRecord('planStep', planStepId ?? draft.planStepId);
  const headerAction = <LeaveDraftButton draftKey={SORTING_DRAFT_KEY} />;
  const stepProps = {
    stepIndex: SORTING_STEPS.indexOf(draft.step),
    stepCount: SORTING_STEPS.length,
    headerAction,
  };

  function saveSession(): void {
    onSaved(saveSortingSession(store, draft));
    actions.clearDraft();
  }

  switch (draft.step) {
    case 'setup':
      return (
        <QuestionPage
          {...stepProps}
          title="Sorting practice"
          description="Choose one small patch that’s easy to reach. Pick things up one at a time, and tap what you decide. Keeping counts too."
          illustration={!isNarrow && <SpotIllustration name="sorting" />}
          onBack={navigateBack}
          onNext={() => updateDraft({ step: 'distressBefore', planStepId: planStep?.id ?? null })}
        >
          {planStep && <Notice icon="footsteps" title="From your plan" message={planStep.text} />}
          <AppText variant="bodyStrong">Would you like a timer?</AppText>
          <ChipGroup
            label="Timer"
            options={TIMER_OPTIONS}
            value={draft.timerMinutes}
            onChange={(timerMinutes) => updateDraft({ timerMinutes })}
          />
          {draft.timerMinutes > 0 && (
            <AppText variant="caption" color="onSurfaceVariant">
              Keep Sunpatch open and you’ll hear a soft chime at the end.
            </AppText>
          )}
        </QuestionPage>
      );
    case 'distressBefore':
      return (
        <QuestionPage
          {...stepProps}
          title="How uneasy do you feel about starting?"
          description="Any number is fine. You’ll rate it again afterwards."
          nextLabel="Start sorting"
          nextDisabled={draft.distressBefore === null}
          onBack={() => updateDraft({ step: 'setup' })}
          onNext={actions.startSorting}
        >
          <RatingInput
            scale={RATING_SCALES.distress}
            value={draft.distressBefore}
            onChange={(distressBefore) => updateDraft({ distressBefore })}
          />
        </QuestionPage>
      );
    case 'sorting':
      return (
        <SortingBoard
          draft={draft}
          headerAction={headerAction}
          onChoose={actions.addDecision}
          onUndo={actions.undoDecision}
          onBack={() => updateDraft({ step: 'distressBefore' })}
          onFinish={actions.finishSorting}
        />
      );
    case 'distressAfter':
      return (
        <QuestionPage
          {...stepProps}
          title="How uneasy do you feel now?"
          description="First take each pile to where it’s going, then have one slow breath."
          nextLabel="Save"
          nextDisabled={draft.distressAfter === null}
          onBack={() => updateDraft({ step: 'sorting' })}
          onNext={saveSession}
        >
          <RatingInput
            scale={RATING_SCALES.distress}
            value={draft.distressAfter}
            baseline={draft.distressBefore}
            onChange={(distressAfter) => updateDraft({ distressAfter })}
          />
        </QuestionPage>
      );
  }
}
