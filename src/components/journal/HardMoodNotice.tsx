import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { SupportNotice } from '@/components/support/SupportNotice';
import type { EntryValues } from '@/logic/journal/entryForm';

const HARD_MOOD = 1;

/** Links to Support while the lowest mood is selected. It needs a FormProvider of EntryValues. */
export function HardMoodNotice(): ReactNode {
  const mood = useWatch<EntryValues, 'mood'>({ name: 'mood' });
  return (
    mood === HARD_MOOD && (
      <SupportNotice message="When things are hard, there are people you can talk to." />
    )
  );
}
