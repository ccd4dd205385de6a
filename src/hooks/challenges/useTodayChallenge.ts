import type { Challenge } from '@/data/daily/challenges';
import { useCompletionFeedback, useIsCompleted } from '@/hooks/useCompletion';
import { useRecordStore } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { getDailyContent } from '@/logic/challenges/dailyContent';
import { grantXp, revokeXp } from '@/services/xpAwards';

interface TodayChallenge {
  challenge: Challenge;
  isCompleted: boolean;
  completeChallenge: () => void;
  uncompleteChallenge: () => void;
}

/** The award's sourceId is the date, so a challenge gives XP once per date on all devices. */
export function useTodayChallenge(): TodayChallenge {
  const store = useRecordStore();
  const today = useToday();
  const isCompleted = useIsCompleted('challenge', today);
  const playCompletionFeedback = useCompletionFeedback();

  return {
    challenge: getDailyContent(today).challenge,
    isCompleted,
    completeChallenge: () => {
      if (grantXp(store, 'challenge', today)) playCompletionFeedback('challenge');
    },
    uncompleteChallenge: () => revokeXp(store, 'challenge', today),
  };
}
