import type { ReactElement } from 'react';
import { Ellipse, Path } from 'react-native-svg';

import { Mirror } from '@/components/illustrations/shapes';
import { Stroke } from '@/components/illustrations/Stroke';
import type { SpeciesArtProps } from '@/components/pet/petAppearance';
import { artColors } from '@/theme/artColors';

import { Animal } from './Animal';
import { Eyes } from './Eyes';

function CatHead({ stage, expression }: SpeciesArtProps): ReactElement {
  const isBaby = stage === 'baby';
  return (
    <>
      <Mirror>
        <Path
          d={isBaby ? 'M46 68q-8-30 1-38 10-4 35 12z' : 'M48 62q-5-36 4-43 10-2 36 22z'}
          fill={artColors.catStripe}
        />
        <Path
          d={isBaby ? 'M53 58q-4-16-1-21 7-1 19 9z' : 'M56 52q-2-19 1-23 7 1 19 13z'}
          fill={artColors.catEar}
        />
        {stage === 'adult' && (
          <Stroke
            d="M45 78l-10 17 8 1-5 11 20 3z"
            color={artColors.catHead}
            fill={artColors.catHead}
          />
        )}
      </Mirror>
      <Path
        d="M100 34c36 0 59 21 59 50 0 27-25 40-59 40s-59-13-59-40c0-29 23-50 59-50z"
        fill={artColors.catHead}
      />
      <Stroke
        d={isBaby ? 'M99 39q-1-9-8-12M101 39q1-11 10-14' : 'M100 37v14M87 39l2 10M113 39l-2 10'}
        color={artColors.catStripe}
        width={5}
      />
      <Ellipse cx={100} cy={101} rx={20} ry={14} fill={artColors.cream} />
      <Eyes x={100} y={83} expression={expression} radius={isBaby ? 8.5 : 7} />
      {expression === 'happy' && <Path d="M94 104l6-3 6 3q0 9-6 9t-6-9z" fill={artColors.blush} />}
      <Stroke d="M95 92h10l-5 6z" color={artColors.catNose} fill={artColors.catNose} width={2} />
      <Stroke d="M89 102q6 6 11-2 5 8 11 2" width={2.6} />
      {!isBaby && (
        <Mirror>
          <Stroke d="M30 89l19 4M31 103l18-3" color={artColors.whisker} width={2.2} />
        </Mirror>
      )}
    </>
  );
}

function AdultCatTail(): ReactElement {
  return (
    <>
      <Stroke d="M140 174c30 2 37-16 33-32-3-12-2-19 4-24" color={artColors.catStripe} width={19} />
      <Stroke d="M172 128q1-6 5-10" color={artColors.cream} width={19} />
    </>
  );
}

export function Cat(props: SpeciesArtProps): ReactElement {
  return (
    <Animal
      {...props}
      bodyColor={artColors.catBody}
      markingColor={artColors.catStripe}
      head={<CatHead {...props} />}
      tail={
        props.stage === 'adult' ? (
          <AdultCatTail />
        ) : (
          <Stroke d="M136 174q40 2 36-38" color={artColors.catStripe} width={16} />
        )
      }
      adultMarkings={
        <Mirror>
          <Stroke d="M59 137l8 3M56 150l10 3" color={artColors.catStripe} width={4.5} />
        </Mirror>
      }
    />
  );
}
