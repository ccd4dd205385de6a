import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { getMoodColor } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';

interface MoodAppearance {
  label: string;
  mouthPath: string;
  isMouthOpen?: boolean;
}

const MOOD_APPEARANCES: MoodAppearance[] = [
  { label: 'Hard', mouthPath: 'M16 34q8-10 16 0' },
  { label: 'Low', mouthPath: 'M17 32.5q7-5 14 0' },
  { label: 'Okay', mouthPath: 'M17 31h14' },
  { label: 'Good', mouthPath: 'M16 29q8 8 16 0' },
  { label: 'Bright', mouthPath: 'M15 28h18a9 9 0 0 1-18 0z', isMouthOpen: true },
];

export const MOODS = [1, 2, 3, 4, 5] as const;

function getMoodAppearance(mood: number): MoodAppearance {
  const appearance = MOOD_APPEARANCES[mood - 1];
  if (!appearance) throw new RangeError(`mood must be an integer between 1 and 5, got ${mood}`);
  return appearance;
}

export function getMoodLabel(mood: number): string {
  return getMoodAppearance(mood).label;
}

/** A decorative face. Pair it with `getMoodLabel(mood)`. */
export function MoodFace({ mood, size = 48 }: { mood: number; size?: number }): ReactElement {
  const { colors } = useTheme();
  const { mouthPath, isMouthOpen } = getMoodAppearance(mood);
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <Circle cx={24} cy={24} r={24} fill={getMoodColor(mood)} />
      <Circle cx={17} cy={20} r={2.6} fill={colors.onPastel} />
      <Circle cx={31} cy={20} r={2.6} fill={colors.onPastel} />
      <Path
        d={mouthPath}
        fill={isMouthOpen ? colors.onPastel : 'none'}
        stroke={colors.onPastel}
        strokeWidth={2.4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
