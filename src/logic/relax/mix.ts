import { SOUNDS, type SoundId } from '@/data/sounds';

export interface MixSound {
  soundId: SoundId;
  volume: number;
}

export const MAX_MIX_SOUND_COUNT = 3;
const DEFAULT_SOUND_VOLUME = 0.7;

export function hasSound(sounds: MixSound[], soundId: SoundId): boolean {
  return sounds.some((sound) => sound.soundId === soundId);
}

export function canToggleSound(sounds: MixSound[], soundId: SoundId): boolean {
  return hasSound(sounds, soundId) || sounds.length < MAX_MIX_SOUND_COUNT;
}

/** Removes `soundId` if present, otherwise adds it. A full mix is returned unchanged. */
export function toggleMixSound(sounds: MixSound[], soundId: SoundId): MixSound[] {
  if (!canToggleSound(sounds, soundId)) return sounds;
  return hasSound(sounds, soundId)
    ? sounds.filter((sound) => sound.soundId !== soundId)
    : [...sounds, { soundId, volume: DEFAULT_SOUND_VOLUME }];
}

/** Returns member-facing text such as "Rain, Fan & Forest". */
export function describeMix(sounds: MixSound[]): string {
  const names = sounds.map(({ soundId }) => SOUNDS[soundId].name);
  const lastName = names.pop() ?? 'Quiet time';
  return names.length === 0 ? lastName : `${names.join(', ')} & ${lastName}`;
}
