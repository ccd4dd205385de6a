export const SCENE_NAMES = {
  sunny_room: 'Sunny room',
  rainy_window: 'Rainy window',
  seaside: 'Seaside',
  woodland: 'Woodland',
  hearth: 'By the fire',
  starry_night: 'Starry night',
} as const;

export type SceneId = keyof typeof SCENE_NAMES;

export const SCENE_IDS = Object.keys(SCENE_NAMES) as SceneId[];
