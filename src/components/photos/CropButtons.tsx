import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { IconButton } from '@/components/common/IconButton';
import { moveRegion, resizeRegion } from '@/logic/photos/crop';
import type { Region } from '@/logic/photos/geometry';
import { spacing } from '@/theme/tokens';

const CROP_STEP = 0.1;

const MOVE_BUTTONS = [
  { icon: 'arrow-back', label: 'Move frame left', deltaX: -1, deltaY: 0 },
  { icon: 'arrow-up', label: 'Move frame up', deltaX: 0, deltaY: -1 },
  { icon: 'arrow-down', label: 'Move frame down', deltaX: 0, deltaY: 1 },
  { icon: 'arrow-forward', label: 'Move frame right', deltaX: 1, deltaY: 0 },
] as const;

/** The button alternative to the gestures of CropOverlay. */
export function CropButtons({ region }: { region: SharedValue<Region> }): ReactElement {
  return (
    <View style={styles.row}>
      <IconButton
        icon="contract"
        label="Smaller frame"
        variant="tonal"
        onPress={() => region.set(resizeRegion(region.get(), -CROP_STEP))}
      />
      {MOVE_BUTTONS.map(({ deltaX, deltaY, ...buttonProps }) => (
        <IconButton
          key={buttonProps.label}
          {...buttonProps}
          onPress={() =>
            region.set(moveRegion(region.get(), (deltaX * CROP_STEP) / 2, (deltaY * CROP_STEP) / 2))
          }
        />
      ))}
      <IconButton
        icon="expand"
        label="Larger frame"
        variant="tonal"
        onPress={() => region.set(resizeRegion(region.get(), CROP_STEP))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Six buttons need part of the screen margins on a 320-point phone.
  row: { flexDirection: 'row', justifyContent: 'space-evenly', marginHorizontal: -spacing.md },
});
