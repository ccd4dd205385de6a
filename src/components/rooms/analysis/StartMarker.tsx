import type { ReactElement } from 'react';
import { type DimensionValue, View } from 'react-native';

import { Pill } from '@/components/common/Pill';
import type { Region } from '@/logic/photos/geometry';
import { createStyleHook } from '@/theme/createStyleHook';
import { radii, spacing } from '@/theme/tokens';

const LABEL_ALIGNMENTS = ['flex-start', 'center', 'flex-end'] as const;

function formatPercent(fraction: number): DimensionValue {
  return `${fraction * 100}%`;
}

/** Outlines `region`. Its parent must have the aspect ratio of the photo. */
export function StartMarker({ region }: { region: Region }): ReactElement {
  const styles = useStyles();
  const centreX = region.x + region.width / 2;
  return (
    <View
      style={[
        styles.marker,
        {
          left: formatPercent(region.x),
          top: formatPercent(region.y),
          width: formatPercent(region.width),
          height: formatPercent(region.height),
          alignItems: LABEL_ALIGNMENTS[Math.floor(centreX * LABEL_ALIGNMENTS.length)],
        },
      ]}
    >
      <View style={styles.outline} />
      <Pill tone="overlay" label="Start here" style={styles.label} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  marker: { position: 'absolute' },
  outline: {
    flex: 1,
    alignSelf: 'stretch',
    margin: 6,
    borderRadius: radii.md,
    borderWidth: 3,
    borderColor: colors.reward,
    boxShadow: `0 0 0 2px ${colors.scrim}`,
  },
  label: { position: 'absolute', bottom: '100%', marginHorizontal: spacing.xs },
}));
