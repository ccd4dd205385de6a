import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { Touchable } from '@/components/common/Touchable';
import { createStyleHook } from '@/theme/createStyleHook';
import { radii, spacing } from '@/theme/tokens';

interface CameraControlsProps {
  isShutterDisabled: boolean;
  isTorchOn: boolean;
  onPickPhoto: () => void;
  onTakePhoto: () => void;
  onToggleTorch: () => void;
}

export function CameraControls({
  isShutterDisabled,
  isTorchOn,
  onPickPhoto,
  onTakePhoto,
  onToggleTorch,
}: CameraControlsProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Touchable aria-label="Choose from gallery" onPress={onPickPhoto} style={styles.sideButton}>
        <IconTile icon="images" />
        <AppText variant="captionStrong">Gallery</AppText>
      </Touchable>
      <Touchable
        aria-label="Take photo"
        disabled={isShutterDisabled}
        onPress={onTakePhoto}
        style={styles.shutter}
      >
        <View style={styles.shutterCenter}>
          <Icon name="camera" size={28} color="onPrimary" />
        </View>
      </Touchable>
      <Touchable
        role="switch"
        aria-label="Torch"
        aria-checked={isTorchOn}
        onPress={onToggleTorch}
        style={styles.sideButton}
      >
        <IconTile icon="flashlight" pastel={isTorchOn ? 'butter' : undefined} />
        <AppText variant="captionStrong">Torch</AppText>
      </Touchable>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  sideButton: { flex: 1, alignItems: 'center', gap: spacing.xs },
  shutter: {
    width: 80,
    height: 80,
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.primary,
  },
  shutterCenter: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
