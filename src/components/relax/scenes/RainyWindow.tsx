import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { useSceneColors } from '@/theme/sceneColors';

import { Cloud } from './Cloud';

// The multipliers are coprime with the pane's dimensions, which scatters the drops evenly.
const RAIN_PATH = Array.from(
  { length: 56 },
  (_, index) => `M${56 + ((index * 73) % 191)} ${92 + ((index * 43) % 173)}l-3 9`,
).join('');

function Curtain({ transform }: { transform?: string }): ReactElement {
  const colors = useSceneColors().rainy_window;
  return (
    <G transform={transform}>
      <Path d="M18 46h66q-2 130-40 186q12 26 10 58h-36z" fill={colors.curtain} />
      <Path
        d="M40 48q0 110-8 180M62 48q-4 110-24 180M19 233h24M34 240l2 48"
        fill="none"
        stroke={colors.fold}
        strokeWidth={3}
      />
    </G>
  );
}

export function RainyWindow(): ReactElement {
  const colors = useSceneColors().rainy_window;
  return (
    <G strokeLinecap="round">
      <Rect x={40} y={56} width={220} height={226} fill={colors.sky} />
      <Path d="M40 256q44-30 100-4q66-36 120-8v38h-220z" fill={colors.hill} />
      <Cloud x={112} y={104} scale={1} fill={colors.cloud} />
      <Cloud x={196} y={126} scale={0.8} fill={colors.cloud} />
      <Cloud x={92} y={208} scale={0.7} fill={colors.cloud} />
      <Path d={RAIN_PATH} stroke={colors.rain} strokeWidth={2} />
      <Path
        d="M40 56h220v226h-220zM150 56v226M40 160h220"
        fill="none"
        stroke={colors.frame}
        strokeWidth={6}
      />
      <Curtain />
      <Curtain transform="translate(300 0) scale(-1 1)" />
      <Path d="M12 46h276" stroke={colors.frame} strokeWidth={5} />
      <Rect x={208} y={261} width={18} height={18} rx={4} fill={colors.mug} />
      <Path d="M226 265a5 5 0 0 1 0 10" fill="none" stroke={colors.mug} strokeWidth={3} />
    </G>
  );
}
