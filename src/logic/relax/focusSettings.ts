import { SCENE_IDS, type SceneId } from '@/data/scenes';
import { SOUND_IDS } from '@/data/sounds';

import type { MixSound } from './mix';

/** The choices that a FocusPreset stores. */
export interface FocusSettings {
  sounds: MixSound[];
  timerMinutes: number;
  sceneId: SceneId;
}

interface StoredFocusSettings {
  sounds: { soundId: string; volume: number }[];
  timerMinutes: number;
  sceneId: string;
}

export const DEFAULT_FOCUS_SETTINGS: FocusSettings = {
  sounds: [],
  timerMinutes: 15,
  sceneId: 'sunny_room',
};

/** Omits unknown sounds and replaces an unknown scene, which a newer app version may have synced. */
export function parseFocusSettings({
  sounds,
  timerMinutes,
  sceneId,
}: StoredFocusSettings): FocusSettings {
  return {
    sounds: sounds.filter((sound): sound is MixSound =>
      SOUND_IDS.some((id) => id === sound.soundId),
    ),
    timerMinutes,
    sceneId: SCENE_IDS.find((id) => id === sceneId) ?? DEFAULT_FOCUS_SETTINGS.sceneId,
  };
}
