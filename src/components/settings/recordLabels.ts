import { formatCount } from '@/logic/formatting';
import type { RecordType } from '@/logic/records';

/** Member-facing singular noun of each record type. */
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
  journalEntry: 'journal entry',
  sortingSession: 'practice result',
  acquiringPause: 'practice result',
  focusPreset: 'saved mix',
};

const IRREGULAR_PLURALS: Record<string, string> = {
  [RECORD_LABELS.journalEntry]: 'journal entries',
  [RECORD_LABELS.focusPreset]: 'saved mixes',
};

/** `label` is a value of `RECORD_LABELS`. */
export function formatRecordCount(count: number, label: string): string {
  return formatCount(count, label, IRREGULAR_PLURALS[label]);
}

/** Rewrites the leading field name of a server message: "displayName: …" as "Display name: …". */
export function formatRejectionMessage(message: string): string {
  return message.replace(/^[\w.]+:/, (fieldPath) => {
    const words = fieldPath.replace(/\.|(?=[A-Z])/g, ' ').toLowerCase();
    return words.charAt(0).toUpperCase() + words.slice(1);
  });
}
