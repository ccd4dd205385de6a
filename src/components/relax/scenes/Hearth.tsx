import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { useSceneColors } from '@/theme/sceneColors';

export function Hearth(): ReactElement {
  const colors = useSceneColors().hearth;
  return (
    <G strokeLinecap="round">
      <Circle cx={228} cy={272} r={128} fill={colors.glow} opacity={0.1} />
      <Circle cx={228} cy={272} r={88} fill={colors.glow} opacity={0.12} />
      <Rect
        x={104}
        y={66}
        width={92}
        height={64}
        rx={4}
        fill={colors.picture}
        stroke={colors.wood}
        strokeWidth={5}
      />
      <Path d="M112 123l24-32l16 20l12-12l24 24z" fill={colors.leaf} />
      <Circle cx={174} cy={83} r={7} fill={colors.innerFlame} />
      <Rect x={186} y={226} width={84} height={74} fill={colors.brick} />
      <Rect x={180} y={218} width={96} height={10} rx={4} fill={colors.wood} />
      <Path d="M200 300v-34a28 28 0 0 1 56 0v34z" fill={colors.firebox} />
      <Path
        d="M228 293c-24-2-20-22-13-30q1 7 5 8q-1-14 10-22c0 14 16 18 15 31q-1 12-17 13z"
        fill={colors.flame}
      />
      <Path d="M228 293c-13-3-7-14 1-21c2 8 13 17-1 21z" fill={colors.innerFlame} />
      <Path d="M211 295h34" stroke={colors.log} strokeWidth={7} />
      <Rect x={208} y={201} width={8} height={17} rx={2} fill={colors.wood} />
      <Path d="M212 199q-7-4 0-12q7 8 0 12z" fill={colors.innerFlame} />
      <Circle cx={70} cy={212} r={42} fill={colors.glow} opacity={0.14} />
      <Path d="M70 224v73M58 298h24" stroke={colors.wood} strokeWidth={4} />
      <Path d="M58 196h24l9 30h-42z" fill={colors.innerFlame} />
    </G>
  );
}
