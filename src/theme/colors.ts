/** Pastel fills that are identical in both themes. Content on them uses `colors.onPastel`. */
export const pastelColors = {
  lilac: '#B9A7E6',
  sky: '#9CC8F0',
  butter: '#FFD98A',
  mint: '#A9DDB4',
  rose: '#FFA9D4',
  peach: '#FFBF9B',
} as const;

export type PastelName = keyof typeof pastelColors;

const SEVERITY_COLORS = ['#5FB8A6', '#9CCB86', '#E2C36B', '#E5A56C', '#C99AD9'];

const MOOD_COLORS = [
  pastelColors.lilac,
  pastelColors.sky,
  pastelColors.butter,
  pastelColors.mint,
  pastelColors.rose,
];

function getScaleColor(scale: string[], rating: number): string {
  const color = scale[rating - 1];
  if (color === undefined) {
    throw new RangeError(`rating must be an integer between 1 and ${scale.length}, got ${rating}`);
  }
  return color;
}

export function getSeverityColor(severity: number): string {
  return getScaleColor(SEVERITY_COLORS, severity);
}

export function getMoodColor(mood: number): string {
  return getScaleColor(MOOD_COLORS, mood);
}

const sharedColors = {
  primaryContainer: '#F9CDEA',
  primaryContainerOutline: '#EFA9D8',
  onPrimaryContainer: '#7E1466',
  reward: '#FFC95C',
  rewardContainer: '#FFE7A8',
  onRewardContainer: '#6B4400',
  tabBar: '#8F1D7C',
  onTabBar: '#FBDDF2',
  onPastel: '#2A2230',
  streakIcon: '#F2762E',
  xpIcon: '#E9A21B',
  thumb: '#FFFFFF',
  scrim: 'rgba(26, 16, 26, 0.6)',
  shadow: 'rgba(42, 34, 48, 0.25)',
  photoBackdrop: '#141014',
  photoOverlay: 'rgba(42, 34, 48, 0.85)',
  onPhotoOverlay: '#FFFFFF',
};

export const lightColors = {
  ...sharedColors,
  background: '#FFF1F7',
  surface: '#FFFFFF',
  surfaceVariant: '#F6E2EE',
  outline: '#EFD3E3',
  outlineStrong: '#9C8497',
  onSurface: '#2A2230',
  onSurfaceVariant: '#6B5B69',
  primary: '#B0218F',
  onPrimary: '#FFFFFF',
  primaryShadow: '#7E1466',
  error: '#B3261E',
  onError: '#FFFFFF',
  errorShadow: '#7D1712',
  errorContainer: '#FDE3E0',
  welcomeGlow: '#FFEFCB',
  sceneWall: '#FBDCEC',
  sceneFloor: '#F0C3D9',
  sceneWindowFrame: '#FFFFFF',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...sharedColors,
  background: '#272226',
  surface: '#352E35',
  surfaceVariant: '#4A404A',
  outline: '#4A404A',
  outlineStrong: '#8F808D',
  onSurface: '#F8F1F6',
  onSurfaceVariant: '#C6B8C4',
  primary: '#FF9ADA',
  onPrimary: '#2A2230',
  primaryShadow: '#C965A6',
  error: '#FFB4AB',
  onError: '#2A2230',
  errorShadow: '#C97E76',
  errorContainer: '#553230',
  welcomeGlow: '#4B3350',
  sceneWall: '#4B3350',
  sceneFloor: '#5E4062',
  sceneWindowFrame: '#7B5A80',
};

/** The light colours, darkened so that text keeps a 4.5:1 contrast on `primaryContainer`. */
export const accentColors: Colors = {
  ...lightColors,
  onSurfaceVariant: '#5E4D5C',
  primary: '#A61D87',
  error: '#A3201A',
};
