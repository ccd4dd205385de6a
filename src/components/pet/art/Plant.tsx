import type { ReactElement } from 'react';
import { Ellipse, Path, Rect } from 'react-native-svg';

import { Flower, Leaf, Mirror, Sprout } from '@/components/illustrations/shapes';
import { Stroke } from '@/components/illustrations/Stroke';
import type { SpeciesArtProps } from '@/components/pet/petAppearance';
import { artColors } from '@/theme/artColors';

import { Eyes } from './Eyes';

const FOLIAGE: Record<SpeciesArtProps['stage'], ReactElement> = {
  egg: (
    <>
      <Stroke d="M103 84q0-8 4-11" color={artColors.stem} width={3.5} />
      <Leaf x={106} y={74} rotation={56} scale={0.3} color={artColors.leafLight} />
      <Ellipse cx={100} cy={104} rx={20} ry={23} fill={artColors.wood} />
      <Stroke
        d="M101 85q-3 12-1 24M93 87q-8 9-6 22M108 88q6 9 5 21"
        color={artColors.cream}
        width={2.5}
      />
    </>
  ),
  baby: <Sprout x={100} y={112} />,
  young: (
    <>
      <Stroke d="M100 112V50" color={artColors.stem} width={6} />
      <Leaf x={100} y={102} rotation={-64} scale={0.85} />
      <Leaf x={100} y={94} rotation={62} scale={0.85} color={artColors.leafLight} />
      <Leaf x={100} y={72} rotation={-48} scale={0.66} color={artColors.leafLight} />
      <Leaf x={100} y={68} rotation={50} scale={0.56} />
      <Ellipse cx={100} cy={40} rx={9} ry={12} fill={artColors.pink} />
      <Path d="M90 40l10 6 10-6q0 14-10 14t-10-14z" fill={artColors.stem} />
    </>
  ),
  adult: (
    <>
      <Stroke d="M100 112V40" color={artColors.stem} width={6} />
      <Mirror>
        <Leaf x={98} y={108} rotation={-72} scale={1.15} />
        <Leaf x={100} y={96} rotation={-48} scale={0.95} color={artColors.leafLight} />
      </Mirror>
      <Flower x={100} y={37} />
    </>
  ),
};

export function Plant({ stage, expression }: SpeciesArtProps): ReactElement {
  const isDormant = stage === 'egg' && expression === 'awake';
  return (
    <>
      {FOLIAGE[stage]}
      <Path d="M57 122h86l-8 52q-2 13-16 13H81q-14 0-16-13z" fill={artColors.clay} />
      <Rect x={50} y={108} width={100} height={21} rx={10} fill={artColors.clayShade} />
      <Eyes
        x={100}
        y={147}
        scale={0.74}
        radius={7.6}
        expression={isDormant ? 'asleep' : expression}
      />
      {expression === 'happy' ? (
        <Stroke d="M94 156h12q-1 7-6 7t-6-7z" fill={artColors.ink} width={2} />
      ) : (
        <Stroke d="M94 156q6 7 12 0" />
      )}
    </>
  );
}
