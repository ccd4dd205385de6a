import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '@/theme/createStyleHook';
import { radii } from '@/theme/tokens';

import type { PetAppearance } from './petAppearance';
import { PetFigure } from './PetFigure';

/** The fraction of the size by which each stage moves up to be centred on the disc. */
const VERTICAL_OFFSETS = { egg: 0.12, baby: 0.12, young: 0.07, adult: 0.02 };

export function PetAvatar({
  size = 44,
  ...appearance
}: PetAppearance & { size?: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.disc, { width: size, height: size }]}>
      <View style={{ top: -size * VERTICAL_OFFSETS[appearance.stage] }}>
        <PetFigure
          {...appearance}
          size={appearance.stage === 'adult' ? size * 0.88 : size}
          hasShadow={false}
        />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.rewardContainer,
  },
}));
