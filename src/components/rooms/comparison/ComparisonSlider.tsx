import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { createAdjustableProps } from '@/components/common/adjustableProps';
import { Icon } from '@/components/common/Icon';
import { Pill } from '@/components/common/Pill';
import { RoomPhotoImage } from '@/components/rooms/RoomPhotoImage';
import { usePhotoLabels } from '@/hooks/rooms/usePhotoLabels';
import { clampValue } from '@/logic/numbers';
import type { PhotoComparison } from '@/logic/rooms/photos';
import { createStyleHook } from '@/theme/createStyleHook';
import { radii, spacing } from '@/theme/tokens';

const ACCESSIBILITY_STEP_PERCENT = 25;
const INITIAL_PERCENT = 50;
const MAX_ASPECT_RATIO = 1.8;
const HANDLE_SIZE = 44;

interface ComparisonSliderProps {
  comparison: PhotoComparison;
  /** Limits the height for portrait photos, which are then cropped. */
  minAspectRatio: number;
}

export function ComparisonSlider({
  comparison: { before, after },
  minAspectRatio,
}: ComparisonSliderProps): ReactElement {
  const styles = useStyles();
  const { formatPhotoTitle } = usePhotoLabels();
  const [width, setWidth] = useState(0);
  // Gestures run on the UI thread and do not update this value, which only screen readers use.
  const [announcedPercent, setAnnouncedPercent] = useState(INITIAL_PERCENT);
  const position = useSharedValue(INITIAL_PERCENT / 100);

  function handlePointer({ x }: { x: number }): void {
    'worklet';
    position.set(clampValue(x / width, 0, 1));
  }

  function moveHandle(direction: number): void {
    const percent = clampValue(announcedPercent + direction * ACCESSIBILITY_STEP_PERCENT, 0, 100);
    setAnnouncedPercent(percent);
    position.set(withTiming(percent / 100));
  }

  const panGesture = usePanGesture({
    activeOffsetX: [-6, 6],
    failOffsetY: [-12, 12],
    onUpdate: handlePointer,
  });
  const tapGesture = useTapGesture({ maxDistance: 8, onActivate: handlePointer });
  const gesture = useCompetingGestures(panGesture, tapGesture);
  const clipStyle = useAnimatedStyle(() => ({ width: position.get() * width }));
  const dividerStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: position.get() * width }],
  }));
  const aspectRatio = clampValue(after.width / after.height, minAspectRatio, MAX_ASPECT_RATIO);

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...createAdjustableProps({
          label: 'How much of the before photo shows',
          percent: announcedPercent,
          onAdjust: moveHandle,
        })}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={[styles.frame, { aspectRatio }]}
      >
        <View style={styles.layers}>
          <RoomPhotoImage photo={after} />
          <Animated.View style={[styles.clip, clipStyle]}>
            <View style={{ flex: 1, width }}>
              <RoomPhotoImage photo={before} />
            </View>
          </Animated.View>
          <Animated.View style={[styles.divider, dividerStyle]}>
            <View style={styles.dividerLine} />
            <View style={styles.handle}>
              <Icon name="swap-horizontal" color="onPastel" />
            </View>
          </Animated.View>
          <View style={styles.labels}>
            <Pill tone="overlay" label={formatPhotoTitle(before, 'before')} style={styles.label} />
            <Pill tone="overlay" label={formatPhotoTitle(after)} style={styles.label} />
          </View>
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  frame: { borderRadius: radii.card, overflow: 'hidden', backgroundColor: colors.surfaceVariant },
  layers: { flex: 1, pointerEvents: 'none' },
  clip: { position: 'absolute', top: 0, bottom: 0, left: 0, overflow: 'hidden' },
  divider: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -HANDLE_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dividerLine: { position: 'absolute', top: 0, bottom: 0, width: 3, backgroundColor: colors.thumb },
  handle: {
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.thumb,
    boxShadow: `0 1px 6px ${colors.shadow}`,
  },
  labels: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: spacing.sm,
  },
  label: { flexShrink: 1 },
}));
