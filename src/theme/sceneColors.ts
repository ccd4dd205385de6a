import type { SceneId } from '@/data/scenes';

import type { ColorName } from './colors';
import { useTheme } from './ThemeProvider';

interface ScenePalette extends Record<string, string> {
  backdrop: string;
  ground: string;
  /** The theme colour of text on `ground`. */
  onGround: ColorName;
}

export const lightSceneColors = {
  sunny_room: {
    backdrop: '#FFE3D6',
    ground: '#F6C3B4',
    onGround: 'onPastel',
    frame: '#FFFFFF',
    sky: '#FFEDB8',
    sun: '#FFC95C',
    beam: '#FFF3CF',
    shelf: '#D9997F',
    pot: '#C987C4',
    leaf: '#7CCBA2',
    darkLeaf: '#56AE88',
    book: '#9CC8F0',
  },
  rainy_window: {
    backdrop: '#55648F',
    ground: '#3A4468',
    onGround: 'onPhotoOverlay',
    frame: '#E4EAF8',
    sky: '#9DB6DD',
    cloud: '#CBD9F0',
    rain: '#EEF4FF',
    hill: '#7F9CC8',
    curtain: '#C79BD6',
    fold: '#B083C2',
    mug: '#FFD98A',
  },
  seaside: {
    backdrop: '#FFD9E4',
    ground: '#FBE6BC',
    onGround: 'onPastel',
    glow: '#FFE7D4',
    sun: '#FFC95C',
    foam: '#FFFFFF',
    farSea: '#6FB7DD',
    nearSea: '#9AD6E8',
    boat: '#C9569F',
  },
  woodland: {
    backdrop: '#DDF2E0',
    ground: '#2F6B57',
    onGround: 'onPhotoOverlay',
    sun: '#FFE7A8',
    cloud: '#FFFFFF',
    farHill: '#B5E0BF',
    nearHill: '#86C79E',
    farTree: '#79BD9A',
    nearTree: '#43917A',
    trunk: '#8A6248',
    mushroom: '#F08F86',
  },
  hearth: {
    backdrop: '#6B4054',
    ground: '#472A3C',
    onGround: 'onPhotoOverlay',
    glow: '#FFB35C',
    brick: '#B9705F',
    wood: '#E8BC94',
    firebox: '#33202C',
    flame: '#FF9548',
    innerFlame: '#FFD98A',
    log: '#8A5A44',
    picture: '#8F6A9C',
    leaf: '#7CCBA2',
  },
  starry_night: {
    backdrop: '#2F2A5C',
    ground: '#241F45',
    onGround: 'onPhotoOverlay',
    moon: '#FFE7A8',
    star: '#FFF6DD',
    farHill: '#584A94',
    nearHill: '#423876',
  },
} as const satisfies Record<SceneId, ScenePalette>;

/** Shows the daylight scenes at dusk. The others are dark in both themes. */
export const darkSceneColors = {
  ...lightSceneColors,
  sunny_room: {
    ...lightSceneColors.sunny_room,
    backdrop: '#5A3C5C',
    ground: '#412C46',
    onGround: 'onPhotoOverlay',
    frame: '#96709A',
    sky: '#F2A27E',
    sun: '#FFD98A',
    beam: '#8A5A66',
    shelf: '#B07F78',
  },
  rainy_window: {
    ...lightSceneColors.rainy_window,
    backdrop: '#3D4770',
    ground: '#2B3252',
    frame: '#8F9BC4',
    sky: '#465A8C',
    cloud: '#6679AB',
    rain: '#B4C4EA',
    hill: '#374A78',
    curtain: '#8E6AA3',
    fold: '#77568C',
  },
  seaside: {
    backdrop: '#5C4272',
    ground: '#54424E',
    onGround: 'onPhotoOverlay',
    glow: '#96597C',
    sun: '#FFB06B',
    foam: '#B9A3CF',
    farSea: '#36508A',
    nearSea: '#4A6BA3',
    boat: '#E58CC0',
  },
  woodland: {
    backdrop: '#2F4A5C',
    ground: '#1C3833',
    onGround: 'onPhotoOverlay',
    sun: '#FFE7A8',
    cloud: '#7891A3',
    farHill: '#375E66',
    nearHill: '#2A524E',
    farTree: '#467A70',
    nearTree: '#569A80',
    trunk: '#7A5A48',
    mushroom: '#E08A84',
  },
} as const satisfies Record<SceneId, ScenePalette>;

/** Returns the palettes of the Relax scenes for the current theme. */
export function useSceneColors(): typeof lightSceneColors | typeof darkSceneColors {
  return useTheme().isDark ? darkSceneColors : lightSceneColors;
}
