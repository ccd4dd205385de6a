import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/common/Touchable';
import { createStyleHook } from '@/theme/createStyleHook';
import { radii } from '@/theme/tokens';

import { MediaImage } from './MediaImage';
import { PhotoViewer } from './PhotoViewer';

/** Thumbnails, two to a row, that open the full-screen viewer. */
export function PhotoGrid({ mediaIds }: { mediaIds: readonly string[] }): ReactNode {
  const styles = useStyles();
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  if (mediaIds.length === 0) return null;

  const hasOddCount = mediaIds.length % 2 === 1;
  return (
    <>
      <View style={styles.grid}>
        {mediaIds.map((mediaId, index) => (
          <Touchable
            key={mediaId}
            aria-label={`Open photo ${index + 1} of ${mediaIds.length}`}
            onPress={() => setViewerIndex(index)}
            style={[styles.cell, hasOddCount && index === 0 && styles.fullWidthCell]}
          >
            <MediaImage mediaId={mediaId} variant="thumbnail" />
          </Touchable>
        ))}
      </View>
      <PhotoViewer
        photos={mediaIds}
        index={viewerIndex}
        onIndexChange={setViewerIndex}
        renderPhoto={(mediaId) => (
          <MediaImage mediaId={mediaId} contentFit="contain" label="Shared photo" />
        )}
      />
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: 3,
    borderRadius: radii.md,
    overflow: 'hidden',
  },
  cell: { width: '49.5%', aspectRatio: 1.15, backgroundColor: colors.surfaceVariant },
  fullWidthCell: { width: '100%', aspectRatio: 1.6 },
}));
