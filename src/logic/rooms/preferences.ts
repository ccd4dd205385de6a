import { joinCaptionParts } from '@/logic/formatting';

import type { PlanPreferences } from './rooms';

export const ROOM_TYPE_OPTIONS = [
  { value: 'living_room', label: 'Living room' },
  { value: 'bedroom', label: 'Bedroom' },
  { value: 'kitchen', label: 'Kitchen' },
  { value: 'bathroom', label: 'Bathroom' },
  { value: 'hallway', label: 'Hallway' },
  { value: 'dining_room', label: 'Dining room' },
  { value: 'office', label: 'Office' },
  { value: 'storage', label: 'Storage' },
  { value: 'other', label: 'Something else' },
] as const;

export const CONTENTS_OPTIONS = [
  { value: 'papers', label: 'Papers' },
  { value: 'clothes', label: 'Clothes' },
  { value: 'books', label: 'Books' },
  { value: 'packaging', label: 'Boxes and bags' },
  { value: 'food', label: 'Food' },
  { value: 'purchases', label: 'New purchases' },
  { value: 'hobby_supplies', label: 'Hobby supplies' },
  { value: 'gadgets', label: 'Tools and gadgets' },
  { value: 'keepsakes', label: 'Keepsakes' },
] as const;

export const MINUTES_OPTIONS = [
  { value: 5, label: '5 min' },
  { value: 10, label: '10 min' },
  { value: 15, label: '15 min' },
] as const;

export const INTENDED_USE_OPTIONS = [
  { value: 'relaxing', label: 'Relaxing' },
  { value: 'sleeping', label: 'Sleeping' },
  { value: 'cooking', label: 'Cooking' },
  { value: 'eating', label: 'Eating' },
  { value: 'washing', label: 'Washing' },
  { value: 'working', label: 'Working' },
  { value: 'hobbies', label: 'Hobbies' },
  { value: 'visitors', label: 'Having visitors' },
] as const;

/** A plan has at most this many steps for `contents`. */
export const MAX_CONTENTS_COUNT = 3;

/** Returns the member's answers as one line, or an empty string if there are none. */
export function describePreferences(preferences: PlanPreferences): string {
  const { roomType, contents = [], sessionMinutes, intendedUse } = preferences;
  const selectedValues = [roomType, ...contents, sessionMinutes, intendedUse];
  const options = [
    ...ROOM_TYPE_OPTIONS,
    ...CONTENTS_OPTIONS,
    ...INTENDED_USE_OPTIONS,
    ...MINUTES_OPTIONS,
  ];
  const labels = [
    ...options.filter(({ value }) => selectedValues.includes(value)).map(({ label }) => label),
    preferences.hasLimitedMobility && 'Sitting down',
    preferences.isExitBlocked && 'Way out first',
    preferences.isHeatSourceBlocked && 'Space around heat',
  ];
  return joinCaptionParts(labels);
}
