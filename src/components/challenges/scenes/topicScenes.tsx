import { Circle, Ellipse, Path, Rect } from 'react-native-svg';

import {
  CalmFace,
  Flower,
  Heart,
  Sparkle,
  Sprout,
  Sun,
  Transform,
} from '@/components/illustrations/shapes';
import { Stroke } from '@/components/illustrations/Stroke';
import type { TopicId } from '@/data/daily/topics';
import { artColors } from '@/theme/artColors';

import { createSlideKeyframes, type Scene } from './scene';

const TIMER_SCENE: Scene = {
  background: (
    <>
      <Stroke d="M56 118l-8 18M104 118l8 18M80 32v-8" color={artColors.stem} width={8} />
      <Rect x={67} y={14} width={26} height={12} rx={6} fill={artColors.sun} />
      <Circle cx={80} cy={80} r={50} fill={artColors.leafLight} />
      <Circle cx={80} cy={80} r={39} fill={artColors.shell} />
      <Path d="M80 80V41a39 39 0 0 1 33.8 19.5z" fill={artColors.sunPatch} />
      <Stroke d="M80 47v4M80 109v4M47 80h4M109 80h4" color={artColors.woodShade} />
      <Sparkle x={140} y={38} />
    </>
  ),
  subject: (
    <>
      <Stroke d="M80 80l22-13" color={artColors.magenta} width={5} />
      <Circle cx={80} cy={80} r={6} fill={artColors.magenta} />
    </>
  ),
  keyframes: {
    from: { transform: [{ rotate: '0deg' }] },
    to: { transform: [{ rotate: '360deg' }] },
  },
};

const DOOR_SCENE: Scene = {
  background: (
    <>
      <Path d="M26 120h60l14 32H6z" fill={artColors.sunPatch} />
      <Path d="M20 120V50a36 36 0 0 1 72 0v70z" fill={artColors.shell} />
      <Path d="M26 120V50a30 30 0 0 1 60 0v70z" fill={artColors.blue} />
      <Path d="M39 56v-6a17 17 0 0 1 34 0v6z" fill={artColors.sunLight} />
      <Stroke d="M56 33v23" color={artColors.blue} />
      <Rect x={44} y={92} width={24} height={7} rx={3} fill={artColors.skyLight} />
      <Circle cx={77} cy={76} r={4} fill={artColors.sun} />
    </>
  ),
  subject: (
    <>
      <Rect x={108} y={98} width={44} height={36} rx={5} fill={artColors.wood} />
      <Rect x={125} y={98} width={10} height={14} fill={artColors.cream} />
    </>
  ),
  keyframes: createSlideKeyframes(-72, 8),
};

const SHELF_SCENE: Scene = {
  background: (
    <>
      <Sprout x={108} y={38} scale={0.45} />
      <Path d="M97 36h22l-3 18h-16z" fill={artColors.clay} />
      <Stroke d="M36 126v10M124 126v10" color={artColors.brown} width={8} />
      <Rect x={22} y={54} width={116} height={74} rx={9} fill={artColors.wood} />
      <Rect x={30} y={62} width={100} height={58} rx={4} fill={artColors.cream} />
      <Rect x={34} y={74} width={15} height={46} rx={3} fill={artColors.violet} />
      <Rect x={51} y={82} width={13} height={38} rx={3} fill={artColors.leaf} />
      <Rect x={66} y={70} width={16} height={50} rx={3} fill={artColors.blue} />
      <Rect x={106} y={102} width={20} height={18} rx={5} fill={artColors.sun} />
      <Stroke d="M39 83h5M55 91h5M71 79h6" color={artColors.white} width={2.5} />
    </>
  ),
  subject: (
    <>
      <Rect x={84} y={77} width={16} height={43} rx={3} fill={artColors.orchid} />
      <Stroke d="M89 86h6" color={artColors.white} width={2.5} />
    </>
  ),
  keyframes: createSlideKeyframes(54, 30),
};

const DONATION_SCENE: Scene = {
  background: (
    <>
      <Path d="M36 86l10-12h68l10 12z" fill={artColors.brown} />
      <Sparkle x={140} y={44} />
      <Sparkle x={22} y={52} scale={0.7} />
    </>
  ),
  subject: (
    <>
      <Stroke
        d="M68 48q12 10 24 0l20 12-7 12-7-4v26H62V68l-7 4-7-12z"
        color={artColors.violet}
        fill={artColors.violet}
        width={4}
      />
      <Stroke d="M67 70h26M67 79h26" color={artColors.lilac} />
    </>
  ),
  foreground: (
    <>
      <Path d="M36 86h88v48a6 6 0 0 1-6 6H42a6 6 0 0 1-6-6z" fill={artColors.wood} />
      <Stroke d="M36 87L20 99M124 87l16 12M36 87h88" color={artColors.woodShade} width={6} />
      <Heart x={80} y={114} scale={1.3} color={artColors.magenta} />
    </>
  ),
  keyframes: createSlideKeyframes(0, -36),
};

const STALL_SCENE: Scene = {
  background: (
    <>
      <Stroke d="M28 44v60M132 44v60" color={artColors.woodShade} width={5} />
      <Path d="M30 18h100l10 24a12 10 0 0 1-24 0H44a12 10 0 0 1-24 0z" fill={artColors.orchid} />
      <Path d="M68 41h24v1a12 10 0 0 1-24 0z" fill={artColors.orchid} />
      <Path d="M50 18h20l-2 24a12 10 0 0 1-24 0z" fill={artColors.shell} />
      <Path d="M90 18h20l6 24a12 10 0 0 1-24 0z" fill={artColors.shell} />
      <Rect x={39} y={86} width={18} height={18} rx={5} fill={artColors.leaf} />
      <Circle cx={113} cy={93} r={10} fill={artColors.sun} />
      <Rect x={26} y={106} width={108} height={32} rx={5} fill={artColors.wood} />
      <Rect x={20} y={102} width={120} height={9} rx={4} fill={artColors.brown} />
    </>
  ),
  subject: (
    <>
      <Path d="M72 64h16l-2 9c14 8 11 23 3 29H71c-8-6-11-21 3-29z" fill={artColors.blue} />
      <Stroke d="M71 88q9 5 18 0" color={artColors.white} width={2.5} />
    </>
  ),
  keyframes: createSlideKeyframes(62, -12),
};

const ENVELOPE_SCENE: Scene = {
  background: (
    <>
      <Stroke
        d="M30 78l50-34 50 34v56H30z"
        color={artColors.clayShade}
        fill={artColors.clayShade}
        width={8}
      />
      <Sparkle x={138} y={38} />
    </>
  ),
  subject: (
    <>
      <Rect x={44} y={30} width={72} height={76} rx={6} fill={artColors.white} />
      <Circle cx={80} cy={53} r={13} fill={artColors.leaf} />
      <Stroke d="M74 53l4 5 8-9" color={artColors.white} />
      <Stroke d="M58 76h44M66 86h28" color={artColors.shellShade} width={4} />
    </>
  ),
  foreground: (
    <Stroke d="M30 80l50 28 50-28v54H30z" color={artColors.clay} fill={artColors.clay} width={8} />
  ),
  keyframes: createSlideKeyframes(0, 30),
};

const PHOTO_SCENE: Scene = {
  background: (
    <>
      <Transform x={54} y={92} rotation={-13}>
        <Rect x={-32} y={-40} width={64} height={80} rx={5} fill={artColors.cream} />
        <Rect x={-26} y={-34} width={52} height={54} rx={2} fill={artColors.lilac} />
        <Flower x={-6} y={-8} scale={0.55} color={artColors.white} />
      </Transform>
      <Transform x={98} y={94} rotation={8}>
        <Rect x={-37} y={-44} width={74} height={88} rx={5} fill={artColors.white} />
        <Rect x={-30} y={-37} width={60} height={60} fill={artColors.sky} />
        <Sun x={-11} y={-18} scale={0.55} />
        <Path d="M-12 23q22-40 42-20v20z" fill={artColors.leafLight} />
        <Path d="M-30 23V10q22-12 48 13z" fill={artColors.leaf} />
        <Stroke d="M-16 34h32" color={artColors.shellShade} />
      </Transform>
    </>
  ),
  subject: (
    <>
      <Heart x={124} y={32} scale={1.3} />
      <Heart x={96} y={22} scale={0.75} color={artColors.blush} />
      <Heart x={146} y={56} scale={0.6} color={artColors.blush} />
    </>
  ),
  keyframes: createSlideKeyframes(-24, 46),
};

const TEACUP_SCENE: Scene = {
  subject: (
    <>
      <Stroke d="M54 62q-7-8 0-15t0-15M98 62q-7-8 0-15t0-15" color={artColors.white} width={4} />
      <Heart x={76} y={38} scale={1.2} />
    </>
  ),
  foreground: (
    <>
      <Ellipse cx={76} cy={135} rx={54} ry={8} fill={artColors.shell} />
      <Stroke d="M114 86c26-4 24 32-6 30" color={artColors.blue} width={8} />
      <Path d="M40 74h72q5 0 5 6c0 38-12 55-41 55s-41-17-41-55q0-6 5-6z" fill={artColors.sky} />
      <CalmFace x={76} y={100} />
    </>
  ),
  keyframes: createSlideKeyframes(0, 30),
};

export const TOPIC_SCENES: Record<TopicId, Scene> = {
  starting: TIMER_SCENE,
  safety: DOOR_SCENE,
  organising: SHELF_SCENE,
  'letting-go': DONATION_SCENE,
  acquiring: STALL_SCENE,
  paper: ENVELOPE_SCENE,
  memories: PHOTO_SCENE,
  kindness: TEACUP_SCENE,
};
