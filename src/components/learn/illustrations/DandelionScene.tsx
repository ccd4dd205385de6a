import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';

import {
  CalmFace,
  Leaf,
  Sparkle,
  Transform,
  type Placement,
} from '@/components/illustrations/shapes';
import { Stroke } from '@/components/illustrations/Stroke';
import { artColors } from '@/theme/artColors';

import { Pot, SunPatch } from './sceneObjects';

const ATTACHED_SEED_ANGLES = [-150, -120, -90, -60, -30, 0, 30, 120, 150];

function Seed(placement: Placement): ReactElement {
  return (
    <Transform {...placement}>
      <Circle cy={-25} r={9} fill={artColors.white} />
      <Stroke d="M0 0v-29M0-21l-5-6M0-21l5-6" color={artColors.wood} width={1.5} />
      <Circle r={2.5} fill={artColors.brown} />
    </Transform>
  );
}

export function DandelionScene(): ReactElement {
  return (
    <>
      <SunPatch x={30} width={120} />
      <Stroke d="M94 96q-4-26 2-48" color={artColors.stem} width={5} />
      <Leaf x={93} y={96} rotation={-62} scale={0.55} />
      <Leaf x={95} y={96} rotation={58} scale={0.6} color={artColors.leafLight} />
      {ATTACHED_SEED_ANGLES.map((angle) => (
        <Seed key={angle} x={96} y={42} rotation={angle} />
      ))}
      <Circle cx={96} cy={42} r={8} fill={artColors.sun} />
      <Pot x={94} y={136} scale={0.82}>
        <CalmFace x={0} y={-22} scale={0.9} />
      </Pot>
      <Stroke d="M150 92q30 10 56-4M222 92q34 4 50-12" color={artColors.sky} />
      <Seed x={160} y={66} rotation={35} />
      <Seed x={208} y={50} rotation={18} scale={0.9} />
      <Seed x={246} y={68} rotation={42} scale={0.8} />
      <Seed x={290} y={42} rotation={24} scale={0.7} />
      <Sparkle x={306} y={78} scale={0.8} />
    </>
  );
}
