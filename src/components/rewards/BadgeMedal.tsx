import { memo, type ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { Heart, Mirror, Sparkle, Sprout, Sun } from '@/components/illustrations/shapes';
import { Stroke } from '@/components/illustrations/Stroke';
import type { BadgeId } from '@/data/badges';
import { artColors } from '@/theme/artColors';
import { useTheme } from '@/theme/ThemeProvider';

interface BadgeMedalProps {
  badgeId: BadgeId;
  size: number;
  isLocked?: boolean;
}

/** Each emblem is centred on (50, 46) in a 100 × 100 view box. */
const MEDALS: Record<BadgeId, { rimColor: string; faceColor: string; emblem: ReactElement }> = {
  'first-step': {
    rimColor: artColors.leaf,
    faceColor: artColors.shell,
    emblem: (
      <>
        <Sprout x={49} y={62} scale={0.6} />
        <Path d="M34 67q16-16 32 0z" fill={artColors.woodShade} />
      </>
    ),
  },
  '7-day-streak': {
    rimColor: artColors.catStripe,
    faceColor: artColors.cream,
    emblem: (
      <>
        <Path
          d="M49 21c12 8 20 19 20 30a19 19 0 0 1-38 0q0-9 6-16l4 6q8-8 8-20z"
          fill={artColors.flame}
        />
        <Stroke d="M44 47h12l-7 15" color={artColors.white} width={4.5} />
      </>
    ),
  },
  '30-day-streak': {
    rimColor: artColors.amber,
    faceColor: artColors.shell,
    emblem: (
      <>
        <Sun x={50} y={46} scale={1.12} />
        <Circle cx={50} cy={46} r={18} fill={artColors.sun} />
        <Stroke
          d="M40 40c8-4 10 5 3 6 8 0 6 10-3 6M56 39c6 0 6 14 0 14s-6-14 0-14z"
          color={artColors.magenta}
        />
      </>
    ),
  },
  'room-turned-around': {
    rimColor: artColors.blue,
    faceColor: artColors.skyLight,
    emblem: (
      <>
        <Path d="M34 44l16-14 16 14v22H34z" fill={artColors.white} />
        <Stroke d="M30 45l20-18 20 18" color={artColors.magenta} width={5} />
        <Path d="M43 66V54a7 7 0 0 1 14 0v12z" fill={artColors.sun} />
        <Sparkle x={68} y={30} scale={0.55} color={artColors.amber} />
      </>
    ),
  },
  'thought-reframer': {
    rimColor: artColors.violet,
    faceColor: artColors.shell,
    emblem: (
      <>
        <Sun x={57} y={38} scale={0.72} />
        <Path d="M36 60a9 9 0 0 1-1-18 12 12 0 0 1 23 1c13-2 15 17 2 17z" fill={artColors.lilac} />
        <Circle cx={44} cy={65} r={3} fill={artColors.lilac} />
        <Circle cx={39} cy={70} r={2} fill={artColors.lilac} />
      </>
    ),
  },
  supporter: {
    rimColor: artColors.orchid,
    faceColor: artColors.pinkLight,
    emblem: (
      <>
        <Rect x={28} y={29} width={44} height={32} rx={12} fill={artColors.white} />
        <Path d="M38 58h14L38 70z" fill={artColors.white} />
        <Heart x={50} y={44.5} color={artColors.magenta} />
      </>
    ),
  },
};

const SCALLOP_COUNT = 14;

const RIM_POINTS = Array.from({ length: SCALLOP_COUNT + 1 }, (_, index) => {
  const angle = (index / SCALLOP_COUNT) * 2 * Math.PI;
  return `${(50 + 39 * Math.sin(angle)).toFixed(1)} ${(46 - 39 * Math.cos(angle)).toFixed(1)}`;
});
const RIM_PATH = `M${RIM_POINTS.join('A10 10 0 0 1 ')}z`;

export const BadgeMedal = memo(function BadgeMedal({
  badgeId,
  size,
  isLocked = false,
}: BadgeMedalProps): ReactElement {
  const { colors } = useTheme();
  const { rimColor, faceColor, emblem } = MEDALS[badgeId];
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      {!isLocked && (
        <Mirror axisX={50}>
          <Path d="M30 70l18 8-11 22-5-9-11 1z" fill={artColors.magenta} />
        </Mirror>
      )}
      <Path d={RIM_PATH} fill={isLocked ? colors.surfaceVariant : rimColor} />
      <Circle cx={50} cy={46} r={32} fill={isLocked ? colors.background : faceColor} />
      <G opacity={isLocked ? 0.5 : 1}>{emblem}</G>
    </Svg>
  );
});
