import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '@/theme/createStyleHook';
import { radii } from '@/theme/tokens';

import { CenteredPet } from './CenteredPet';
import type { PetAppearance } from './petAppearance';

export const PetAvatar = memo(function PetAvatar({
  size = 44,
  ...appearance
}: PetAppearance & { size?: number }): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.disc,
        appearance.stage === 'egg' && styles.eggDisc,
        { width: size, height: size },
      ]}
    >
      <CenteredPet {...appearance} size={size} />
    </View>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  disc: { overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.rewardContainer },
  // The shell is too pale for the default disc.
  eggDisc: { backgroundColor: colors.reward },
}));
