import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '@/theme/createStyleHook';

import { AnimatedPet } from './AnimatedPet';
import { SunlitWindow } from './SunlitWindow';

interface PetRoomProps extends ComponentProps<typeof AnimatedPet> {
  /** Content to the left of the pet, or above it when `isStacked` is true. */
  children?: ReactNode;
  isStacked?: boolean;
}

/** The pet in its patch of sun. The room scales with `size` and grows with `children`. */
export function PetRoom({ children, isStacked = false, ...petProps }: PetRoomProps): ReactElement {
  const styles = useStyles();
  const { size } = petProps;
  return (
    <View style={[styles.room, isStacked ? styles.stackedRoom : styles.rowRoom]}>
      <View style={[styles.floor, { height: size * 0.31 }]} />
      {children}
      <View>
        <SunlitWindow width={size * 1.16} />
        <View style={[styles.pet, { left: size * 0.03, bottom: size * 0.05 }]}>
          <AnimatedPet {...petProps} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  room: { paddingHorizontal: 14, backgroundColor: colors.sceneWall },
  rowRoom: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center' },
  stackedRoom: { alignItems: 'center' },
  floor: { position: 'absolute', right: 0, bottom: 0, left: 0, backgroundColor: colors.sceneFloor },
  pet: { position: 'absolute' },
}));
