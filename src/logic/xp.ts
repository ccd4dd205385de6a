import type { RecordOf } from './records';

export type XpSourceType = RecordOf<'xpAward'>['sourceType'];

export const XP_AMOUNTS: Record<XpSourceType, number> = {
  goal: 10,
  plan_step: 5,
  challenge: 15,
  exercise: 20,
  module: 50,
  // One per saved thought record, so that "Thought reframer" still counts a deleted entry.
  thought_record: 0,
};

/** Returns the natural key of an XpAward, so that two devices create the same record. */
export function getAwardId(sourceType: XpSourceType, sourceId: string): string {
  return `${sourceType}:${sourceId}`;
}

/** Returns the reward for a source of `sourceType`, for example "+10 XP". */
export function formatXpReward(sourceType: XpSourceType): string {
  return `+${XP_AMOUNTS[sourceType]} XP`;
}
