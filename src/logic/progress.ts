import { addLocalDays, type LocalDate } from './dates';
import { calculateLevel, getPetStage, XP_PER_LEVEL, type PetStage } from './levels';
import type { RecordOf } from './records';
import { calculateStreaks, type Streaks } from './streaks';

export interface Progress extends Streaks {
  totalXp: number;
  level: number;
  stage: PetStage;
  xpToNextLevel: number;
  /** Dates with at least one completed goal or challenge. */
  activeDates: ReadonlySet<LocalDate>;
  /** True if the member was active on an earlier date, but has no award of any type yesterday. */
  isReturning: boolean;
}

export function calculateProgress(
  awards: readonly RecordOf<'xpAward'>[],
  today: LocalDate,
): Progress {
  let totalXp = 0;
  const activeDates = new Set<LocalDate>();
  for (const award of awards) {
    totalXp += award.xpAmount;
    if (award.sourceType === 'goal' || award.sourceType === 'challenge') {
      activeDates.add(award.activityDate);
    }
  }
  const level = calculateLevel(totalXp);
  const yesterday = addLocalDays(today, -1);
  const hasEarlierActiveDate = [...activeDates].some((date) => date < yesterday);
  const hasAwardYesterday = awards.some(({ activityDate }) => activityDate === yesterday);
  return {
    totalXp,
    level,
    stage: getPetStage(level),
    xpToNextLevel: level * XP_PER_LEVEL - totalXp,
    activeDates,
    isReturning: hasEarlierActiveDate && !hasAwardYesterday,
    ...calculateStreaks(activeDates, today),
  };
}
