import type { ReactElement } from 'react';
import { Circle, Ellipse } from 'react-native-svg';

import { Mirror, Transform, type Placement } from '@/components/illustrations/shapes';
import { Stroke } from '@/components/illustrations/Stroke';
import type { PetExpression } from '@/components/pet/petAppearance';
import { artColors } from '@/theme/artColors';

interface EyesProps extends Placement {
  expression: PetExpression;
  radius?: number;
}

const CLOSED_EYE_PATHS = { asleep: 'M-33 0q8 8 16 0', happy: 'M-33 3q8-11 16 0' };

/** Two eyes 50 units apart, and the cheeks. */
export function Eyes({ expression, radius = 7, ...placement }: EyesProps): ReactElement {
  return (
    <Transform {...placement}>
      <Mirror axisX={0}>
        <Ellipse cx={-35} cy={14} rx={8} ry={5} fill={artColors.blush} opacity={0.7} />
        {expression === 'awake' ? (
          <Ellipse cx={-25} rx={radius} ry={radius * 1.15} fill={artColors.ink} />
        ) : (
          <Stroke d={CLOSED_EYE_PATHS[expression]} width={3.8} />
        )}
      </Mirror>
      {expression === 'awake' &&
        [-23, 27].map((highlightX) => (
          <Circle
            key={highlightX}
            cx={highlightX}
            cy={-2.8}
            r={radius * 0.37}
            fill={artColors.white}
          />
        ))}
    </Transform>
  );
}
