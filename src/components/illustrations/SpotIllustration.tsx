import type { ReactElement } from 'react';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '@/theme/ThemeProvider';

export type SpotIllustrationName =
  | 'goals'
  | 'journal'
  | 'rooms'
  | 'community'
  | 'moderation'
  | 'progress'
  | 'search'
  | 'presets'
  | 'lock'
  | 'camera'
  | 'photos'
  | 'reminder'
  | 'offline'
  | 'error'
  | 'mail'
  | 'calendar'
  | 'support'
  | 'tips'
  | 'sorting'
  | 'otherPhone'
  | 'export';

export function SpotIllustration({
  width = 200,
}: {
  name: SpotIllustrationName;
  width?: number;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={width} height={width * 0.8} viewBox="0 0 200 160" aria-hidden>
      <Circle cx={100} cy={80} r={70} fill={colors.sceneWall} />
    </Svg>
  );
}
