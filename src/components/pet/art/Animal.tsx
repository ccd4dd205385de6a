import type { ReactElement, ReactNode } from 'react';
import { Ellipse, G, Path } from 'react-native-svg';

import { Mirror } from '@/components/illustrations/shapes';
import { Stroke } from '@/components/illustrations/Stroke';
import type { SpeciesArtProps } from '@/components/pet/petAppearance';
import { artColors } from '@/theme/artColors';

import { Egg, HatchedShell } from './Egg';

interface AnimalProps extends SpeciesArtProps {
  bodyColor: string;
  markingColor: string;
  head: ReactNode;
  tail: ReactNode;
  adultMarkings: ReactNode;
}

export const PROPORTIONS = {
  baby: { bodyScale: 0.7, headScale: 0.8, chinY: 142 },
  young: { bodyScale: 0.8, headScale: 0.9, chinY: 134 },
  adult: { bodyScale: 1, headScale: 1, chinY: 122 },
};

/** The body plan shared by the cat and the dog. `head` and `tail` use adult coordinates. */
export function Animal({
  stage,
  expression,
  bodyColor,
  markingColor,
  head,
  tail,
  adultMarkings,
}: AnimalProps): ReactElement {
  if (stage === 'egg') return <Egg spotColor={bodyColor} expression={expression} />;
  const { bodyScale, headScale, chinY } = PROPORTIONS[stage];
  const isAdult = stage === 'adult';

  return (
    <>
      <G transform={`translate(100 186) scale(${bodyScale}) translate(-100 -186)`}>
        {tail}
        {isAdult && (
          <Mirror>
            <Ellipse cx={62} cy={167} rx={18} ry={18} fill={markingColor} />
          </Mirror>
        )}
        <Path d="M68 108q-20 36-13 60 5 17 28 17h34q23 0 28-17 7-24-13-60z" fill={bodyColor} />
        {isAdult ? (
          <>
            <Path
              d="M73 114q-6 18 1 32l5-4q1 14 9 21l3-5q3 10 9 14 6-4 9-14l3 5q8-7 9-21l5 4q7-14 1-32z"
              fill={artColors.cream}
            />
            {adultMarkings}
          </>
        ) : (
          <Ellipse cx={100} cy={154} rx={25} ry={29} fill={artColors.cream} />
        )}
        {stage !== 'baby' && (
          <Mirror>
            <Ellipse cx={80} cy={180} rx={15} ry={9} fill={artColors.paw} />
            <Stroke d="M76 182v5m8-5v5" color={artColors.pawLine} width={2} />
          </Mirror>
        )}
      </G>
      {stage === 'baby' && <HatchedShell spotColor={bodyColor} />}
      <G transform={`translate(100 ${chinY}) scale(${headScale}) translate(-100 -124)`}>{head}</G>
    </>
  );
}
