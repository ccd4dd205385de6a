import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { withTiming, type SharedValue } from 'react-native-reanimated';

import { createStyleHook } from '@/theme/createStyleHook';
import { MIN_TOUCH_TARGET, radii, spacing } from '@/theme/tokens';

interface SheetHandleProps {
  dragOffset: SharedValue<number>;
  onClose: () => void;
}

const CLOSE_DISTANCE = 96;
const CLOSE_VELOCITY = 900;
const HEADER_BUTTON_EXTENT = spacing.lg + MIN_TOUCH_TARGET;

/** The area over the title of a sheet that drags it down to close. */
export function SheetHandle({ dragOffset, onClose }: SheetHandleProps): ReactElement {
  const styles = useStyles();
  const panGesture = usePanGesture({
    disableReanimated: true,
    onUpdate: ({ translationY }) => dragOffset.set(Math.max(0, translationY)),
    onDeactivate: ({ translationY, velocityY }) => {
      // onClose may keep the sheet open, so the offset always returns to 0.
      dragOffset.set(withTiming(0));
      if (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY) onClose();
    },
  });

  return (
    <GestureDetector gesture={panGesture}>
      <View collapsable={false} style={styles.dragArea}>
        <View style={styles.handle} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  dragArea: {
    position: 'absolute',
    top: 0,
    right: HEADER_BUTTON_EXTENT,
    left: HEADER_BUTTON_EXTENT,
    height: HEADER_BUTTON_EXTENT,
    alignItems: 'center',
    paddingTop: spacing.sm,
  },
  handle: { width: 36, height: 4, borderRadius: radii.pill, backgroundColor: colors.outlineStrong },
}));
