import type { RatingScale } from './types';

/** Keys of the 0–100 answers in `JournalEntry.answers`. */
export const RATING_KEYS = {
  feelingBefore: 'feeling_before',
  feelingAfter: 'feeling_after',
  distressBefore: 'distress_before',
  distressAfter: 'distress_after',
  belief: 'belief_rating',
} as const;

export const RATING_SCALES = {
  feeling: { minimumLabel: 'Barely there', maximumLabel: 'As strong as it gets' },
  distress: { minimumLabel: 'At ease', maximumLabel: 'As hard as it gets' },
  belief: { minimumLabel: 'Not at all', maximumLabel: 'Completely' },
  urge: { minimumLabel: 'No pull', maximumLabel: 'As strong as it gets' },
} satisfies Record<string, RatingScale>;
