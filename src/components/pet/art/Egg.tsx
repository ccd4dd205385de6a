import type { ReactElement } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';

import { Mirror } from '@/components/illustrations/shapes';
import { Stroke } from '@/components/illustrations/Stroke';
import type { PetExpression } from '@/components/pet/petAppearance';
import { artColors } from '@/theme/artColors';

import { Eyes } from './Eyes';

interface EggProps {
  spotColor: string;
  expression: PetExpression;
}

export function Egg({ spotColor, expression }: EggProps): ReactElement {
  return (
    <>
      <Stroke
        d="M100 56c31 0 52 45 52 80 0 32-22 51-52 51s-52-19-52-51c0-35 21-80 52-80z"
        color={artColors.shellShade}
        fill={artColors.shellShade}
      />
      <Path
        d="M100 56c27 0 45 40 45 72 0 31-20 51-49 51-29 0-48-15-48-43 0-35 21-80 52-80z"
        fill={artColors.shell}
      />
      <Circle cx={88} cy={85} r={11} fill={spotColor} />
      <Circle cx={121} cy={102} r={7.5} fill={spotColor} />
      <Circle cx={68} cy={113} r={5} fill={spotColor} />
      <Eyes x={100} y={138} scale={0.76} expression={expression === 'happy' ? 'happy' : 'asleep'} />
      <Stroke d="M96 149q4 4 8 0" />
    </>
  );
}

/** The lower half of the shell, with the paws of the hatched pet on its edge. */
export function HatchedShell({ spotColor }: { spotColor: string }): ReactElement {
  return (
    <>
      <Stroke
        d="M56 146l13 12 10-7 11 12 10-7 10 7 11-12 10 7 13-12c1 27-17 41-44 41s-45-14-44-41z"
        color={artColors.shellShade}
        fill={artColors.shell}
        width={2.5}
      />
      <Circle cx={92} cy={176} r={5} fill={spotColor} />
      <Circle cx={116} cy={175} r={3.5} fill={spotColor} />
      <Mirror>
        <Ellipse cx={76} cy={158} rx={9.5} ry={8} fill={artColors.paw} />
        <Stroke d="M73 161v3m6-3v3" color={artColors.pawLine} width={1.6} />
      </Mirror>
    </>
  );
}
