import { memo, type ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { artColors } from '@/theme/artColors';
import { useTheme } from '@/theme/ThemeProvider';

const VIEW_BOX_WIDTH = 170;
const VIEW_BOX_HEIGHT = 176;

/** A window, its beam of light and the patch of sun on the floor. */
export const SunlitWindow = memo(function SunlitWindow({ width }: { width: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg
      width={width}
      height={(width * VIEW_BOX_HEIGHT) / VIEW_BOX_WIDTH}
      viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}
      aria-hidden
    >
      <Path d="M80 102h82l-14 38H36z" fill={artColors.sunLight} opacity={0.28} />
      <Path d="M36 140h112l-16 31H2z" fill={artColors.sunPatch} />
      <Path
        d="M78 100V52a42 42 0 0 1 84 0v48z"
        fill={artColors.sunLight}
        stroke={colors.sceneWindowFrame}
        strokeWidth={6}
      />
      <Circle cx={139} cy={40} r={12} fill={artColors.sun} />
      <Path d="M120 10v90M78 58h84" stroke={colors.sceneWindowFrame} strokeWidth={4} />
    </Svg>
  );
});
