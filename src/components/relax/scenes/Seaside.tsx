import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { useSceneColors } from '@/theme/sceneColors';

import { Cloud } from './Cloud';

export function Seaside(): ReactElement {
  const colors = useSceneColors().seaside;
  return (
    <G strokeLinecap="round">
      <Circle cx={226} cy={232} r={66} fill={colors.glow} />
      <Circle cx={226} cy={232} r={28} fill={colors.sun} />
      <Cloud x={190} y={-50} scale={1.4} fill={colors.foam} />
      <Cloud x={64} y={96} scale={1.2} fill={colors.foam} />
      <Cloud x={238} y={136} scale={0.9} fill={colors.foam} />
      <Cloud x={98} y={188} scale={0.6} fill={colors.foam} />
      <Path
        d="M170 76q7-7 12 1q5-8 12-1M202 58q5-5 9 1q4-6 9-1"
        fill="none"
        stroke={colors.boat}
        strokeWidth={2}
      />
      <Rect y={240} width={300} height={50} fill={colors.farSea} />
      <Path d="M0 268q25-8 50 0t50 0t50 0t50 0t50 0t50 0v28h-300z" fill={colors.nearSea} />
      <Path
        d="M208 248h38M218 256h20M22 256h18"
        stroke={colors.foam}
        strokeWidth={2.5}
        opacity={0.7}
      />
      <Path d="M66 206v32h-20zM69 214l14 24h-14z" fill={colors.foam} />
      <Path d="M44 241h42l-8 10h-27z" fill={colors.boat} />
      <Path d="M0 286q38-10 75 0t75 0t75 0t75 0v12h-300z" fill={colors.foam} />
      <Path d="M0 292q38-9 75 0t75 0t75 0t75 0v10h-300z" fill={colors.ground} />
    </G>
  );
}
