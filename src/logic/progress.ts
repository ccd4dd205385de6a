import type { LocalDate } from './dates';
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
  return {
    totalXp,
    level,
    stage: getPetStage(level),
    xpToNextLevel: level * XP_PER_LEVEL - totalXp,
    activeDates,
    ...calculateStreaks(activeDates, today),
  };
}
