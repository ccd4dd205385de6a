import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Mask, Rect } from 'react-native-svg';

import { Pill } from '@/components/common/Pill';
import { convertRegionToPixels, type Region, type Size } from '@/logic/photos/geometry';
import { useTheme } from '@/theme/ThemeProvider';
import { radii } from '@/theme/tokens';

const LABEL_ALIGNMENTS = ['flex-start', 'center', 'flex-end'] as const;
const OUTLINE_INSET = 7;
const SCRIM_OPACITY = 0.25;

interface StartMarkerProps {
  region: Region;
  /** The displayed size of the photo. */
  size: Size;
}

/** Outlines `region` and dims the rest of the photo. */
export function StartMarker({ region, size }: StartMarkerProps): ReactElement {
  const { colors } = useTheme();
  const maskId = useId();
  const { x, y, width, height } = convertRegionToPixels(region, size);
  const outline = {
    x: x + OUTLINE_INSET,
    y: y + OUTLINE_INSET,
    width: Math.max(0, width - 2 * OUTLINE_INSET),
    height: Math.max(0, height - 2 * OUTLINE_INSET),
    rx: radii.md,
  };
  // The label can be wider than the region, so it grows away from the nearer edge of the photo.
  const labelLayout = {
    bottom: size.height - y,
    paddingHorizontal: Math.min(x, size.width - x - width) / 2 + OUTLINE_INSET,
    alignItems:
      LABEL_ALIGNMENTS[Math.floor((region.x + region.width / 2) * LABEL_ALIGNMENTS.length)],
  };

  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg aria-hidden {...size}>
        <Mask id={maskId}>
          <Rect {...size} fill="white" />
          <Rect {...outline} fill="black" />
        </Mask>
        <Rect {...size} fill={colors.scrim} opacity={SCRIM_OPACITY} mask={`url(#${maskId})`} />
        <Rect {...outline} fill="none" stroke={colors.scrim} strokeWidth={8} />
        <Rect {...outline} fill="none" stroke={colors.reward} strokeWidth={4} />
      </Svg>
      <View style={[styles.label, labelLayout]}>
        <Pill tone="overlay" label="Start here" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ label: { position: 'absolute', left: 0, right: 0 } });
