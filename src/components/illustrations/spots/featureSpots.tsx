import { Circle, Path, Rect } from 'react-native-svg';

import { CalmFace, Heart, Mirror, Sprout, Sun, Transform } from '@/components/illustrations/shapes';
import { Stroke } from '@/components/illustrations/Stroke';
import { artColors } from '@/theme/artColors';

/** Subjects for the empty state of each feature, in a 200 × 160 view box with the floor at y = 136. */
export const FEATURE_SPOTS = {
  goals: (
    <Transform x={100} y={84} rotation={-5}>
      <Rect x={-40} y={-50} width={80} height={102} rx={12} fill={artColors.wood} />
      <Rect x={-33} y={-42} width={66} height={87} rx={7} fill={artColors.white} />
      <Rect x={-16} y={-56} width={32} height={17} rx={7} fill={artColors.violet} />
      <Rect x={-24} y={-26} width={18} height={18} rx={6} fill={artColors.magenta} />
      <Stroke d="M-19-17l3 3 6-7" color={artColors.white} width={2.5} />
      <Rect
        x={-23}
        y={3}
        width={16}
        height={16}
        rx={5}
        fill="none"
        stroke={artColors.pink}
        strokeWidth={2.5}
      />
      <Stroke d="M3-17h20M3 11h14M-21 33h30" color={artColors.pinkLight} width={5} />
    </Transform>
  ),
  journal: (
    <>
      <Rect x={58} y={42} width={76} height={95} rx={10} fill={artColors.shell} />
      <Path d="M104 124h13v22l-6.5-5-6.5 5z" fill={artColors.magenta} />
      <Rect x={54} y={34} width={80} height={95} rx={10} fill={artColors.lilac} />
      <Path d="M64 34h5v103h-5a10 10 0 0 1-10-10V44a10 10 0 0 1 10-10z" fill={artColors.violet} />
      <Rect x={80} y={56} width={43} height={36} rx={9} fill={artColors.white} />
      <Heart x={101.5} y={74} scale={1.1} />
      <Transform x={146} y={104} rotation={14}>
        <Rect x={-6} y={-40} width={12} height={20} rx={5} fill={artColors.blush} />
        <Rect x={-6} y={-30} width={12} height={50} fill={artColors.amber} />
        <Path d="M-6 20H6L0 34z" fill={artColors.cream} />
        <Path d="M-2.5 28h5L0 34z" fill={artColors.ink} />
      </Transform>
    </>
  ),
  rooms: (
    <>
      <Stroke d="M152 60v76m-9 0h18M58 126v10m58-10v10" color={artColors.brown} width={5} />
      <Stroke d="M143 34h18l8 26h-34z" color={artColors.sun} fill={artColors.sun} width={5} />
      <Rect x={52} y={56} width={70} height={62} rx={20} fill={artColors.leaf} />
      <Rect x={50} y={102} width={74} height={26} rx={9} fill={artColors.leafLight} />
      <Mirror axisX={87}>
        <Rect x={40} y={88} width={20} height={40} rx={10} fill={artColors.stem} />
      </Mirror>
      <Heart x={87} y={88} scale={1.5} color={artColors.pinkLight} />
    </>
  ),
  community: (
    <>
      <Path
        d="M80 24h40a16 16 0 0 1 16 16v8a16 16 0 0 1-16 16h-12l-8 10-8-10H80a16 16 0 0 1-16-16v-8a16 16 0 0 1 16-16z"
        fill={artColors.white}
      />
      <Heart x={100} y={44} scale={1.25} />
      <Stroke d="M48 98c-20-4-20 26 0 24" color={artColors.blue} width={6} />
      <Path d="M46 86h50v34a17 17 0 0 1-17 17H63a17 17 0 0 1-17-17z" fill={artColors.sky} />
      <CalmFace x={71} y={110} scale={0.75} />
      <Stroke d="M152 98c20-4 20 26 0 24" color={artColors.clayShade} width={6} />
      <Path d="M104 86h50v34a17 17 0 0 1-17 17h-16a17 17 0 0 1-17-17z" fill={artColors.clay} />
      <CalmFace x={129} y={110} scale={0.75} />
    </>
  ),
  moderation: (
    <>
      <Stroke
        d="M100 32q20 14 42 14c2 44-10 72-42 88-32-16-44-44-42-88q22 0 42-14z"
        color={artColors.leaf}
        fill={artColors.mint}
        width={7}
      />
      <Stroke d="M82 82l13 14 24-28" color={artColors.white} width={9} />
    </>
  ),
  progress: (
    <>
      <Sun x={62} y={54} scale={0.85} />
      <Rect x={46} y={112} width={33} height={25} rx={8} fill={artColors.lilac} />
      <Rect x={84} y={94} width={33} height={43} rx={8} fill={artColors.sky} />
      <Sprout x={138} y={74} scale={0.75} />
      <Rect x={122} y={72} width={33} height={65} rx={8} fill={artColors.orchid} />
    </>
  ),
  presets: (
    <>
      <Stroke d="M56 104V84a44 44 0 0 1 88 0v20" color={artColors.violet} width={10} />
      <Mirror>
        <Rect x={44} y={94} width={22} height={38} rx={11} fill={artColors.violet} />
        <Rect x={57} y={88} width={18} height={49} rx={9} fill={artColors.lilac} />
      </Mirror>
      <Stroke d="M87 88v12M100 76v36M113 84v20" color={artColors.orchid} width={6} />
    </>
  ),
  calendar: (
    <>
      <Rect x={52} y={42} width={96} height={95} rx={14} fill={artColors.white} />
      <Path d="M52 68V56a14 14 0 0 1 14-14h68a14 14 0 0 1 14 14v12z" fill={artColors.orchid} />
      <Stroke d="M76 34v16m48-16v16" color={artColors.violet} width={7} />
      <Sun x={100} y={102} />
    </>
  ),
  support: (
    <>
      <Heart x={100} y={84} scale={5.2} color={artColors.rose} />
      <CalmFace x={100} y={82} scale={1.1} />
    </>
  ),
  tips: (
    <>
      <Rect x={86} y={108} width={28} height={29} rx={10} fill={artColors.violet} />
      <Path
        d="M100 34c38 0 50 44 24 66q-6 6-6 16H82q0-10-6-16c-26-22-14-66 24-66z"
        fill={artColors.sun}
      />
      <Stroke d="M84 119h32" color={artColors.lilac} width={7} />
      <Stroke
        d="M100 16v8M60 32l6 6M140 32l-6 6M44 70h8M148 70h8"
        color={artColors.amber}
        width={4}
      />
      <CalmFace x={100} y={74} />
    </>
  ),
  sorting: (
    <>
      <Transform x={80} y={70} rotation={-12}>
        <Rect x={-13} y={-28} width={26} height={52} rx={4} fill={artColors.blue} />
        <Stroke d="M-5-17H5" color={artColors.white} />
      </Transform>
      <Circle cx={118} cy={72} r={19} fill={artColors.orchid} />
      <Stroke d="M104 64q16-2 28 14M113 56q13 2 21 12" color={artColors.pinkLight} width={2} />
      <Rect x={56} y={80} width={88} height={57} rx={8} fill={artColors.wood} />
      <Rect x={50} y={77} width={100} height={15} rx={6} fill={artColors.woodShade} />
      <CalmFace x={100} y={112} />
    </>
  ),
};
