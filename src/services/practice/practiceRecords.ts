import { omitEmptyAnswers } from '@/logic/journal/entryForm';
import type { PauseValues } from '@/logic/practice/pause';
import {
  calculateDurationSeconds,
  countChoices,
  type SortingDraft,
} from '@/logic/practice/sorting';
import type { RecordOf } from '@/logic/records';
import { createId } from '@/services/ids';
import { createEntryTimestamps } from '@/services/journal/entries';
import type { RecordStore } from '@/storage/recordStore';

export function saveSortingSession(
  store: RecordStore,
  draft: SortingDraft,
): RecordOf<'sortingSession'> {
  const { distressBefore, distressAfter } = draft;
  if (distressBefore === null || distressAfter === null) {
    throw new Error(
      `distressBefore and distressAfter must not be null, got ${distressBefore} and ${distressAfter}`,
    );
  }
  return store.saveRecord('sortingSession', {
    id: createId(),
    planStepId: draft.planStepId,
    distressBefore,
    distressAfter,
    ...countChoices(draft.decisions),
    durationSeconds: calculateDurationSeconds(draft),
    ...createEntryTimestamps(store),
  });
}

export function saveAcquiringPause(
  store: RecordStore,
  { itemName, urgeBefore, urgeAfter, answers, choice }: PauseValues,
): RecordOf<'acquiringPause'> {
  if (urgeBefore === null || urgeAfter === null || choice === null) {
    throw new Error(
      `urgeBefore, urgeAfter and choice must not be null, got ${urgeBefore}, ${urgeAfter} and ${choice}`,
    );
  }
  return store.saveRecord('acquiringPause', {
    id: createId(),
    itemName,
    urgeBefore,
    urgeAfter,
    answers: omitEmptyAnswers(answers),
    choice,
    ...createEntryTimestamps(store),
  });
}
