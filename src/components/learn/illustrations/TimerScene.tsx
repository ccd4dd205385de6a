import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { CalmFace, Heart, Leaf, Sparkle, Transform } from '@/components/illustrations/shapes';
import { Stroke } from '@/components/illustrations/Stroke';
import { artColors } from '@/theme/artColors';

import { Box, FloorShadow, SunPatch } from './sceneObjects';

export function TimerScene(): ReactElement {
  return (
    <>
      <SunPatch x={14} width={124} />
      <Transform x={80} y={133}>
        <FloorShadow radius={42} />
        <Stroke
          d="M-24-14l-6 12M24-14l6 12M0-96v-10M-10-108h20"
          color={artColors.clayShade}
          width={8}
        />
        <Circle cy={-52} r={47} fill={artColors.clay} />
        <Circle cy={-52} r={38} fill={artColors.shell} />
        <Path d="M0-56v-30a34 34 0 0 1 28 15z" fill={artColors.sun} />
        <Stroke d="M0-56l22-12" color={artColors.magenta} width={3.5} />
        <Circle cy={-56} r={4} fill={artColors.magenta} />
        <CalmFace x={0} y={-39} scale={0.85} />
      </Transform>
      <Box x={176} y={131} color={artColors.mint}>
        <Stroke d="M-8-8v-9l8-7 8 7v9z" color={artColors.white} fill={artColors.white} />
      </Box>
      <Box x={236} y={131} color={artColors.rose}>
        <Heart x={0} y={-16} color={artColors.white} />
      </Box>
      <Box x={296} y={131} color={artColors.sky}>
        <Leaf x={-6} y={-7} scale={0.38} rotation={35} color={artColors.white} />
      </Box>
      <Transform x={232} y={54} rotation={18}>
        <Rect x={-13} y={-17} width={26} height={34} rx={4} fill={artColors.violet} />
        <Stroke d="M-5-8h11M-5-1h7" color={artColors.white} />
      </Transform>
      <Stroke d="M160 52q6-10 14-15M184 32q10-3 20-1" color={artColors.sun} />
      <Sparkle x={284} y={40} />
    </>
  );
}
