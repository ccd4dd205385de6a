import { omitEmptyAnswers } from '@/logic/journal/entryForm';
import type { PauseChoice, PauseValues } from '@/logic/practice/pause';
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
  return store.saveRecord('sortingSession', {
    id: createId(),
    planStepId: draft.planStepId,
    distressBefore: draft.distressBefore,
    distressAfter: draft.distressAfter ?? draft.distressBefore,
    ...countChoices(draft.decisions),
    durationSeconds: calculateDurationSeconds(draft),
    ...createEntryTimestamps(store),
  });
}

export function saveAcquiringPause(
  store: RecordStore,
  values: PauseValues,
  choice: PauseChoice,
): RecordOf<'acquiringPause'> {
  return store.saveRecord('acquiringPause', {
    id: createId(),
    itemName: values.itemName,
    urgeBefore: values.urgeBefore,
    urgeAfter: values.urgeAfter ?? values.urgeBefore,
    answers: omitEmptyAnswers(values.answers),
    choice,
    ...createEntryTimestamps(store),
  });
}
