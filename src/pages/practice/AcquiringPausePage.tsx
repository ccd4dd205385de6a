import { useState, type ReactElement } from 'react';

import { RelatedGoalCard } from '@/components/goals/RelatedGoalCard';
import { PauseForm } from '@/components/practice/PauseForm';
import { PracticeSummary } from '@/components/practice/PracticeSummary';
import { ResumePrompt } from '@/components/practice/ResumePrompt';
import { RatingChangeCard } from '@/components/ratings/RatingChangeCard';
import { PAUSE_DRAFT_KEY } from '@/hooks/practice/usePauseForm';
import { describePauseDraft, type PauseChoice } from '@/logic/practice/pause';
import type { RecordOf } from '@/logic/records';

const SUMMARY_TEXTS: Record<PauseChoice, { title: string; message: string }> = {
  left: {
    title: 'You left it there',
    message:
      'You may think of it for a little while, and that’s all right. The space it would have taken is still yours.',
  },
  acquired: {
    title: 'You chose it with care',
    message: 'You stopped, asked yourself some questions and then decided. We hope you enjoy it.',
  },
};

export function AcquiringPausePage(): ReactElement {
  const [pause, setPause] = useState<RecordOf<'acquiringPause'>>();

  if (!pause) {
    return (
      <ResumePrompt
        title="Pause before acquiring"
        draftKey={PAUSE_DRAFT_KEY}
        describeDraft={describePauseDraft}
      >
        <PauseForm onSaved={setPause} />
      </ResumePrompt>
    );
  }
  return (
    <PracticeSummary {...SUMMARY_TEXTS[pause.choice]}>
      <RatingChangeCard
        subject="urge"
        change={{ before: pause.urgeBefore, after: pause.urgeAfter }}
      />
      {pause.choice === 'acquired' && (
        <RelatedGoalCard title="Unpack my new find and give it a home" />
      )}
    </PracticeSummary>
  );
}
