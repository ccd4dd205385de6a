import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { useSceneColors } from '@/theme/sceneColors';

import { Cloud } from './Cloud';

const TREES = [
  { x: 98, y: 268, scale: 0.7, colorName: 'farTree' },
  { x: 204, y: 266, scale: 0.6, colorName: 'farTree' },
  { x: 8, y: 290, scale: 1.7, colorName: 'farTree' },
  { x: 294, y: 290, scale: 1.9, colorName: 'farTree' },
  { x: 58, y: 294, scale: 1.05, colorName: 'nearTree' },
  { x: 246, y: 294, scale: 0.95, colorName: 'nearTree' },
] as const;

export function Woodland(): ReactElement {
  const colors = useSceneColors().woodland;
  return (
    <G>
      <Circle cx={200} cy={184} r={20} fill={colors.sun} />
      <Cloud x={120} y={-50} scale={1.4} fill={colors.cloud} />
      <Cloud x={84} y={104} scale={1.1} fill={colors.cloud} />
      <Cloud x={216} y={70} scale={0.8} fill={colors.cloud} />
      <Path d="M0 244q70-36 150-6q80-32 150 0v58h-300z" fill={colors.farHill} />
      <Path d="M0 276q80-24 160-6q70-16 140 4v24h-300z" fill={colors.nearHill} />
      {TREES.map(({ x, y, scale, colorName }) => (
        <G key={x} transform={`translate(${x} ${y}) scale(${scale})`}>
          <Rect x={-4} y={-18} width={8} height={20} fill={colors.trunk} />
          <Path
            d="M0-96l15 28h-8l15 25h-9l15 25h-56l15-25h-9l15-25h-8z"
            fill={colors[colorName]}
            stroke={colors[colorName]}
            strokeWidth={5}
            strokeLinejoin="round"
          />
        </G>
      ))}
      <Rect x={211} y={281} width={6} height={12} rx={2} fill={colors.cloud} />
      <Path d="M204 283a10 10 0 0 1 20 0z" fill={colors.mushroom} />
      <Path d="M0 293q150-10 300 0v9h-300z" fill={colors.ground} />
    </G>
  );
}
