import type { ReactElement } from 'react';
import { Ellipse, Path } from 'react-native-svg';

import { Mirror } from '@/components/illustrations/shapes';
import { Stroke } from '@/components/illustrations/Stroke';
import type { SpeciesArtProps } from '@/components/pet/petAppearance';
import { artColors } from '@/theme/artColors';

import { Animal } from './Animal';
import { Eyes } from './Eyes';

function DogEars({ stage }: Pick<SpeciesArtProps, 'stage'>): ReactElement {
  if (stage === 'young') {
    return (
      <>
        <Path d="M70 38q-28-3-39 34-7 27 10 31 15 2 19-25 3-22 10-40z" fill={artColors.brown} />
        <Path d="M122 37q6-20 22-22 14 18 6 48-8-19-28-26z" fill={artColors.dogSpot} />
        <Path d="M136 18q14-9 27 3 13 13 9 27-5 7-15-2-9-9-21-28z" fill={artColors.brown} />
      </>
    );
  }
  const earPath =
    stage === 'adult'
      ? 'M72 37q-32-4-44 42-8 36 12 39 17 1 19-34 2-27 13-47z'
      : 'M74 37q-26-5-37 22-6 19 8 21 11 0 17-16 5-14 12-27z';
  return (
    <Mirror>
      <Path d={earPath} fill={artColors.brown} />
    </Mirror>
  );
}

function DogHead({ stage, expression }: SpeciesArtProps): ReactElement {
  const isBaby = stage === 'baby';
  const isTongueVisible = expression === 'happy' || !isBaby;
  return (
    <>
      <Path
        d="M100 32c34 0 54 21 54 50 0 28-22 42-54 42s-54-14-54-42c0-29 20-50 54-50z"
        fill={artColors.dogHead}
      />
      {stage === 'adult' && <Ellipse cx={126} cy={75} rx={16} ry={18} fill={artColors.dogSpot} />}
      {!isBaby && (
        <Path d="M100 33q-9 0-8 22 1 18-8 32h32q-9-14-8-32 1-22-8-22z" fill={artColors.cream} />
      )}
      <Ellipse cx={100} cy={101} rx={25} ry={19} fill={artColors.cream} />
      <Eyes x={100} y={79} scale={0.92} expression={expression} radius={isBaby ? 9 : 7.6} />
      <DogEars stage={stage} />
      {isTongueVisible && <Path d="M93 105l7-4 7 4q0 13-7 13t-7-13z" fill={artColors.blush} />}
      <Ellipse cx={100} cy={92} rx={8} ry={5.5} fill={artColors.ink} />
      <Stroke d="M87 102q7 7 13-2 6 9 13 2" width={2.6} />
    </>
  );
}

function AdultDogTail(): ReactElement {
  return (
    <>
      <Path d="M140 182q42 2 44-34 0-16-10-26-4 14-13 22-8 10-21 14z" fill={artColors.brown} />
      <Path d="M184 148q0-16-10-26-3 11-10 19l8-1 2 8 5-4z" fill={artColors.cream} />
    </>
  );
}

export function Dog(props: SpeciesArtProps): ReactElement {
  return (
    <Animal
      {...props}
      bodyColor={artColors.dogBody}
      markingColor={artColors.dogSpot}
      head={<DogHead {...props} />}
      tail={
        props.stage === 'adult' ? (
          <AdultDogTail />
        ) : (
          <Stroke d="M136 174q32-4 34-30" color={artColors.brown} width={16} />
        )
      }
      adultMarkings={<Ellipse cx={65} cy={150} rx={7} ry={10} fill={artColors.dogSpot} />}
    />
  );
}
