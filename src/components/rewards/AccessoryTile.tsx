import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { ACCESSORY_ART } from '@/components/pet/art/accessoryArt';
import type { Accessory, AccessorySlot } from '@/data/accessories';
import { usePet } from '@/hooks/useProfile';
import { useRecord, useRecordStore } from '@/hooks/useRecords';
import { equipAccessory, unequipAccessory } from '@/services/rewards/accessories';
import { createStyleHook } from '@/theme/createStyleHook';
import { DISABLED_OPACITY, radii, spacing } from '@/theme/tokens';

const VIEW_BOXES: Record<AccessorySlot, string> = {
  head: '-54 -41 108 62',
  eyes: '-56 -32 112 64',
  neck: '-44 -15 88 50',
  back: '-94 -56 188 108',
};

export function AccessoryTile({ accessory }: { accessory: Accessory }): ReactElement {
  const { id, name, slot, unlockLevel } = accessory;
  const styles = useStyles();
  const store = useRecordStore();
  const isUnlocked = useRecord('accessoryUnlock', id) !== undefined;
  const isWorn = usePet().accessories.includes(id);

  const preview = (
    <>
      <View style={!isUnlocked && styles.lockedArt}>
        <Svg width={76} height={48} viewBox={VIEW_BOXES[slot]} aria-hidden>
          {ACCESSORY_ART[id]}
        </Svg>
      </View>
      <AppText
        variant="captionStrong"
        color={isWorn ? 'onPastel' : 'onSurface'}
        align="center"
        style={styles.name}
      >
        {name}
      </AppText>
    </>
  );

  if (!isUnlocked) {
    return (
      <View
        accessible
        role="img"
        aria-label={`${name}, unlocks at level ${unlockLevel}`}
        style={[styles.tile, styles.lockedTile]}
      >
        {preview}
        <View style={styles.status}>
          <Icon name="lock-closed" size={12} color="onSurfaceVariant" />
          <AppText variant="small" color="onSurfaceVariant">{`Level ${unlockLevel}`}</AppText>
        </View>
      </View>
    );
  }
  return (
    <Touchable
      role="checkbox"
      aria-label={name}
      aria-checked={isWorn}
      onPress={() => (isWorn ? unequipAccessory(store, id) : equipAccessory(store, id))}
      style={[styles.tile, isWorn && styles.wornTile]}
    >
      {preview}
      <View style={styles.status}>
        {isWorn && <Icon name="checkmark-circle" size={14} color="onPrimaryContainer" />}
        <AppText variant="small" color={isWorn ? 'onPrimaryContainer' : 'primary'}>
          {isWorn ? 'Wearing' : 'Put on'}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
    paddingVertical: 10,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  wornTile: {
    borderColor: colors.primaryContainerOutline,
    backgroundColor: colors.primaryContainer,
  },
  lockedTile: { backgroundColor: colors.background },
  lockedArt: { opacity: DISABLED_OPACITY },
  name: { flexGrow: 1 },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
