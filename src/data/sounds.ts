export const SOUNDS = {
  rain: { name: 'Rain', icon: 'rainy' },
  waves: { name: 'Waves', icon: 'water' },
  brown_noise: { name: 'Brown noise', icon: 'pulse' },
  fan: { name: 'Fan', icon: 'aperture' },
  forest: { name: 'Forest', icon: 'leaf' },
  fireside: { name: 'Fireside', icon: 'bonfire' },
} as const;

export type SoundId = keyof typeof SOUNDS;

export const SOUND_IDS = Object.keys(SOUNDS) as SoundId[];

/** A file in assets/sounds: a sound that members can mix, the closing chime, or the control track. */
export type TrackId = SoundId | 'chime' | 'silence';
