import { useState, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';

import { createStyleHook } from '@/theme/createStyleHook';
import { MIN_TOUCH_TARGET, radii } from '@/theme/tokens';

interface SliderTrackProps extends ViewProps {
  /** The thumb position, from 0 to 1. */
  fraction: number;
  /** Draws no fill and a grey thumb. */
  isUnset: boolean;
  /** Receives the pointer position, which is outside 0 to 1 beyond either end of the track. */
  onSeek: (fraction: number) => void;
}

const THUMB_SIZE = 26;

export function SliderTrack({
  fraction,
  isUnset,
  onSeek,
  ...viewProps
}: SliderTrackProps): ReactElement {
  const styles = useStyles();
  const [width, setWidth] = useState(0);

  function handlePointer({ x }: { x: number }): void {
    onSeek((x - THUMB_SIZE / 2) / (width - THUMB_SIZE));
  }

  // The offsets leave vertical drags to the enclosing scroll view.
  const panGesture = usePanGesture({
    disableReanimated: true,
    activeOffsetX: [-4, 4],
    failOffsetY: [-12, 12],
    onUpdate: handlePointer,
  });
  const tapGesture = useTapGesture({
    disableReanimated: true,
    maxDistance: 8,
    onActivate: handlePointer,
  });
  const gesture = useCompetingGestures(panGesture, tapGesture);

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...viewProps}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={styles.target}
      >
        <View style={styles.track}>
          <View style={[!isUnset && styles.fill, { width: `${fraction * 100}%` }]} />
          <View style={[styles.thumb, isUnset && styles.unsetThumb]} />
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyleHook(({ colors, isDark }) => ({
  target: {
    flex: 1,
    height: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: THUMB_SIZE / 2,
  },
  track: {
    height: 9,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: radii.pill,
    borderWidth: isDark ? 0 : 3,
    borderColor: colors.primary,
    backgroundColor: colors.thumb,
    boxShadow: `0 1px 4px ${colors.shadow}`,
  },
  unsetThumb: { borderWidth: 3, borderColor: colors.outlineStrong },
}));
