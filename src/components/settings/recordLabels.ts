import type { RecordType } from '@/logic/records';

/** Member-facing singular noun of each record type. Its plural adds "s". */
export const RECORD_LABELS: Record<RecordType, string> = {
  profile: 'setting',
  pet: 'setting',
  preferences: 'setting',
  guidelinesAcceptance: 'setting',
  room: 'room',
  roomPhoto: 'photo rating',
  plan: 'plan',
  planStep: 'plan step',
  goal: 'goal',
  goalSchedule: 'goal',
  xpAward: 'reward',
  userBadge: 'reward',
  accessoryUnlock: 'reward',
  tipRead: 'tip marker',
  safetyCheck: 'safety check',
  journalEntry: 'journal reflection',
  sortingSession: 'practice result',
  acquiringPause: 'practice result',
  focusPreset: 'sound preset',
};
