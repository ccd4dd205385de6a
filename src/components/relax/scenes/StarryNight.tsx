import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { useSceneColors } from '@/theme/sceneColors';

const STARS = Array.from({ length: 57 }, (_, index) => ({
  x: 8 + ((index * 109) % 283),
  y: 241 - index * 7,
  scale: index % 4 === 0 ? 1 : 0.45,
}));

export function StarryNight(): ReactElement {
  const colors = useSceneColors().starry_night;
  return (
    <G>
      {STARS.map(({ x, y, scale }) => (
        <Path
          key={y}
          d="M0-6q1 5 6 6q-5 1-6 6q-1-5-6-6q5-1 6-6z"
          fill={colors.star}
          transform={`translate(${x} ${y}) scale(${scale})`}
        />
      ))}
      <Circle cx={222} cy={208} r={32} fill={colors.nearHill} />
      <Path d="M220 188a20 20 0 1 0 21 27a17 17 0 0 1-21-27z" fill={colors.moon} />
      <Path d="M0 268q54-40 130-4q90-30 170 2v32h-300z" fill={colors.farHill} />
      <Path d="M0 290q90-26 170-8q70-18 130-2v19h-300z" fill={colors.nearHill} />
      <Path d="M0 297q150-14 300 0v5h-300z" fill={colors.ground} />
    </G>
  );
}
