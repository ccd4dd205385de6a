import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { PetScene } from '@/components/pet/PetScene';
import { ACCESSORIES } from '@/data/accessories';
import { useHasLargeText } from '@/hooks/common/useHasLargeText';
import { usePet } from '@/hooks/useProfile';
import { useProgress } from '@/hooks/useProgress';
import { spacing } from '@/theme/tokens';

import { AccessoryTile } from './AccessoryTile';

export function Wardrobe(): ReactElement {
  const pet = usePet();
  const { totalXp } = useProgress();
  const hasLargeText = useHasLargeText();
  return (
    <>
      <PetScene pet={pet} totalXp={totalXp} />
      <View style={styles.grid}>
        {ACCESSORIES.map((accessory) => (
          <View key={accessory.id} style={[styles.cell, hasLargeText && styles.wideCell]}>
            <AccessoryTile accessory={accessory} />
          </View>
        ))}
      </View>
      <AppText variant="caption" color="onSurfaceVariant" align="center">
        One of these unlocks every five levels, and it’s yours to keep.
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.3%', padding: spacing.xs },
  wideCell: { width: '50%' },
});
