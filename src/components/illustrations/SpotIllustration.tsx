import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { artColors } from '@/theme/artColors';
import { useTheme } from '@/theme/ThemeProvider';

import { Sparkle } from './shapes';
import { FEATURE_SPOTS } from './spots/featureSpots';
import { SYSTEM_SPOTS } from './spots/systemSpots';

const SPOTS = { ...FEATURE_SPOTS, ...SYSTEM_SPOTS };

export type SpotIllustrationName = keyof typeof SPOTS;

interface SpotIllustrationProps {
  name: SpotIllustrationName;
  width?: number;
}

/** One decorative subject in a patch of sun. */
export function SpotIllustration({ name, width = 200 }: SpotIllustrationProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={width} height={width * 0.8} viewBox="0 0 200 160" aria-hidden>
      <Circle cx={100} cy={76} r={72} fill={colors.sceneWall} />
      <Path d="M34 124h158l-26 28H8z" fill={artColors.sunPatch} />
      <Sparkle x={24} y={42} />
      <Sparkle x={178} y={28} scale={0.7} color={artColors.pink} />
      <Sparkle x={186} y={92} scale={0.55} />
      {SPOTS[name]}
    </Svg>
  );
}
