import type { ReactElement } from 'react';
import { Circle, Ellipse, Path, Rect } from 'react-native-svg';

import { Flower, Heart, Leaf, Mirror } from '@/components/illustrations/shapes';
import { Stroke } from '@/components/illustrations/Stroke';
import type { AccessoryId } from '@/data/accessories';
import { artColors } from '@/theme/artColors';

/** Each drawing fits an adult cat and has its origin at the anchor of its slot. */
export const ACCESSORY_ART: Record<AccessoryId, ReactElement> = {
  scarf: (
    <>
      <Stroke
        d="M-36-6q36 14 72 0l2 10q-38 17-76 0z"
        color={artColors.magenta}
        fill={artColors.magenta}
      />
      <Stroke d="M16 5l13-3 9 23q-6 5-15 4z" color={artColors.orchid} fill={artColors.orchid} />
      <Stroke d="M22 21l13-4" color={artColors.pinkLight} width={2.5} />
    </>
  ),
  'flower-crown': (
    <>
      <Stroke d="M-38 8q38-20 76 0" color={artColors.stem} width={4} />
      <Mirror axisX={0}>
        <Leaf x={-30} y={4} rotation={-112} scale={0.34} />
        <Flower x={-23} y={1} scale={0.38} color={artColors.white} />
      </Mirror>
      <Flower x={0} y={-4} scale={0.48} color={artColors.orchid} />
    </>
  ),
  glasses: (
    <Mirror axisX={0}>
      <Circle cx={-25} r={16} fill="none" stroke={artColors.magenta} strokeWidth={3.5} />
      <Stroke d="M-9-2q4-4 9-4M-41-3l-10-3" color={artColors.magenta} width={3.5} />
    </Mirror>
  ),
  'bow-tie': (
    <>
      <Mirror axisX={0}>
        <Stroke d="M0 7l-21-9q-4 9 0 19z" color={artColors.blue} fill={artColors.blue} width={5} />
        <Circle cx={-17} cy={3} r={2} fill={artColors.white} />
        <Circle cx={-14} cy={11} r={2} fill={artColors.white} />
      </Mirror>
      <Rect x={-6} y={0} width={12} height={14} rx={5} fill={artColors.violet} />
    </>
  ),
  'bobble-hat': (
    <>
      <Path d="M-31 4c0-38 62-38 62 0z" fill={artColors.blue} />
      <Stroke d="M-20-9l7-5 6 5 7-5 7 5 6-5 7 5" color={artColors.white} width={2.5} />
      <Stroke d="M-30 6q30-9 60 0" color={artColors.sky} width={12} />
      <Circle cy={-29} r={8.5} fill={artColors.sun} />
    </>
  ),
  sunglasses: (
    <>
      <Mirror axisX={0}>
        <Stroke
          d="M-42-11h33q2 24-16 24t-17-24z"
          color={artColors.orchid}
          fill={artColors.ink}
          width={4}
        />
        <Stroke d="M-9-7h9M-42-8l-9-1" color={artColors.orchid} width={4} />
      </Mirror>
      <Stroke d="M-33 2l7-7M17 2l7-7" color={artColors.white} width={2.5} />
    </>
  ),
  'sun-hat': (
    <>
      <Ellipse cy={5} rx={52} ry={12} fill={artColors.amber} />
      <Ellipse cy={2} rx={52} ry={11} fill={artColors.sun} />
      <Path d="M-26 0c-2-36 54-36 52 0z" fill={artColors.butter} />
      <Path d="M-25-9q25 7 50 0l2 10q-27 9-54 0z" fill={artColors.magenta} />
      <Flower x={20} y={-4} scale={0.3} color={artColors.white} />
    </>
  ),
  wings: (
    <Mirror axisX={0}>
      <Path d="M-25 0c-34-6-60 6-52 24 9 16 40 4 52-24z" fill={artColors.pink} />
      <Path d="M-25 4c-14-42-56-58-65-34-7 24 26 42 65 34z" fill={artColors.violet} />
      <Circle cx={-71} cy={-21} r={8} fill={artColors.skyLight} />
      <Circle cx={-66} cy={18} r={4.5} fill={artColors.white} />
    </Mirror>
  ),
  crown: (
    <>
      <Stroke
        d="M-22 2l-5-24 15 10L0-29l12 17 15-10-5 24z"
        color={artColors.amber}
        fill={artColors.sun}
      />
      <Stroke d="M-21 3q21-4 42 0" color={artColors.amber} width={6} />
      <Mirror axisX={0}>
        <Circle cx={-27} cy={-23} r={4} fill={artColors.orchid} />
      </Mirror>
      <Circle cy={-30} r={4} fill={artColors.orchid} />
      <Heart x={0} y={-9} scale={0.5} color={artColors.magenta} />
    </>
  ),
};
