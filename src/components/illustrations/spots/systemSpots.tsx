import { Circle, Path, Rect } from 'react-native-svg';

import { CalmFace, Heart, Sun, Transform } from '@/components/illustrations/shapes';
import { Stroke } from '@/components/illustrations/Stroke';
import { artColors } from '@/theme/artColors';

const LANDSCAPE = (
  <>
    <Rect x={-32} y={-30} width={64} height={60} rx={5} fill={artColors.skyLight} />
    <Circle cx={15} cy={-13} r={8} fill={artColors.sun} />
    <Path
      d="M-32 16l19-21 20 22 9-9 16 14v3a5 5 0 0 1-5 5h-54a5 5 0 0 1-5-5z"
      fill={artColors.leaf}
    />
  </>
);

/** Subjects for error, offline, permission and account states, in the `FEATURE_SPOTS` view box. */
export const SYSTEM_SPOTS = {
  search: (
    <>
      <Stroke d="M120 102l26 28" color={artColors.magenta} width={14} />
      <Circle
        cx={92}
        cy={72}
        r={37}
        fill={artColors.skyLight}
        stroke={artColors.violet}
        strokeWidth={9}
      />
      <CalmFace x={92} y={73} scale={0.95} />
    </>
  ),
  lock: (
    <>
      <Stroke d="M76 76V58a24 24 0 0 1 48 0v18" color={artColors.violet} width={11} />
      <Rect x={57} y={70} width={86} height={67} rx={18} fill={artColors.lilac} />
      <Heart x={100} y={103} scale={1.6} color={artColors.white} />
    </>
  ),
  camera: (
    <>
      <Rect x={78} y={48} width={44} height={26} rx={9} fill={artColors.violet} />
      <Rect x={56} y={54} width={15} height={14} rx={4} fill={artColors.orchid} />
      <Rect x={45} y={61} width={110} height={76} rx={17} fill={artColors.lilac} />
      <Circle
        cx={100}
        cy={99}
        r={24}
        fill={artColors.ink}
        stroke={artColors.white}
        strokeWidth={8}
      />
      <Circle cx={107} cy={92} r={6} fill={artColors.white} />
      <Circle cx={140} cy={76} r={5} fill={artColors.sunLight} />
    </>
  ),
  photos: (
    <>
      <Transform x={84} y={82} rotation={-14}>
        <Rect x={-38} y={-44} width={76} height={90} rx={8} fill={artColors.lilac} />
      </Transform>
      <Transform x={110} y={80} rotation={7}>
        <Rect x={-39} y={-37} width={78} height={91} rx={8} fill={artColors.white} />
        {LANDSCAPE}
      </Transform>
    </>
  ),
  reminder: (
    <>
      <Circle cx={100} cy={124} r={12} fill={artColors.violet} />
      <Circle cx={100} cy={36} r={7} fill={artColors.violet} />
      <Stroke
        d="M100 42c40 0 26 50 44 72H56c18-22 4-72 44-72z"
        color={artColors.lilac}
        fill={artColors.lilac}
        width={8}
      />
      <Stroke d="M55 50q-8 10-8 23M145 50q8 10 8 23" color={artColors.orchid} width={4} />
      <CalmFace x={100} y={86} />
    </>
  ),
  offline: (
    <>
      <Sun x={130} y={54} scale={1.35} />
      <Path d="M64 118a23 23 0 0 1-3-46 32 32 0 0 1 62-3c34-8 46 49 9 49z" fill={artColors.sky} />
      <CalmFace x={96} y={90} scale={1.1} />
    </>
  ),
  error: (
    <>
      <Stroke
        d="M100 133c30 8 58 0 54-16-4-13-22-5-14 7 6 9 20 12 30 8"
        color={artColors.orchid}
        width={3.5}
      />
      <Circle cx={88} cy={94} r={43} fill={artColors.orchid} />
      <Stroke
        d="M56 70q36 6 58 54M68 59q34 8 55 52M85 54q27 10 43 40M50 92q10-8 22-13M53 110q14-15 32-22M64 124q14-17 32-25M82 132q9-12 23-20"
        color={artColors.pinkLight}
        width={2.5}
      />
    </>
  ),
  mail: (
    <>
      <Path d="M48 80l52-42 52 42v20H48z" fill={artColors.violet} />
      <Rect x={63} y={44} width={74} height={70} rx={8} fill={artColors.white} />
      <Sun x={100} y={72} scale={0.75} />
      <Path
        d="M48 80l52 28 52-28v45a12 12 0 0 1-12 12H60a12 12 0 0 1-12-12z"
        fill={artColors.lilac}
      />
    </>
  ),
  otherPhone: (
    <>
      <Rect
        x={69}
        y={30}
        width={62}
        height={104}
        rx={13}
        fill={artColors.white}
        stroke={artColors.violet}
        strokeWidth={6}
      />
      <Stroke d="M93 41h14M90 123h20" color={artColors.lilac} width={4} />
      <Transform x={100} y={81} scale={0.72}>
        {LANDSCAPE}
      </Transform>
    </>
  ),
  export: (
    <>
      <Path
        d="M48 60a10 10 0 0 1 10-10h26l10 11h48a10 10 0 0 1 10 10v30H48z"
        fill={artColors.blue}
      />
      <Transform x={108} y={70} rotation={6}>
        <Rect x={-30} y={-32} width={60} height={60} rx={6} fill={artColors.white} />
        <Stroke d="M-18-18h36M-18-6h22" color={artColors.pinkLight} width={5} />
      </Transform>
      <Rect x={46} y={76} width={108} height={61} rx={11} fill={artColors.sky} />
      <Stroke d="M100 92v28m-12-11l12 12 12-12" color={artColors.white} width={6} />
    </>
  ),
};
