import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { AspectFitView } from '@/components/photos/AspectFitView';
import { MediaImage } from '@/components/photos/MediaImage';
import { createCoverRegion } from '@/logic/community/covers';
import type { PhotoUpload } from '@/logic/community/draft';
import type { Region } from '@/logic/photos/geometry';
import { createStyleHook } from '@/theme/createStyleHook';
import { radii } from '@/theme/tokens';

interface CoverCanvasProps {
  upload: PhotoUpload;
  regions: readonly Region[];
  /** The side of a new cover, as a fraction of the photo's short edge. */
  coverScale: number;
  onAddRegion: (region: Region) => void;
}

/** Fits the photo into the available space, and adds a cover wherever it is tapped. */
export function CoverCanvas({
  upload,
  regions,
  coverScale,
  onAddRegion,
}: CoverCanvasProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.canvas}>
      <AspectFitView contentSize={upload}>
        {(size) => (
          <View
            style={[styles.photo, size]}
            onStartShouldSetResponder={() => true}
            onResponderRelease={({ nativeEvent: { locationX: x, locationY: y } }) =>
              onAddRegion(createCoverRegion({ x, y }, size, coverScale))
            }
          >
            {/* A touch location is relative to the touched view, so no child may receive touches. */}
            <View style={[StyleSheet.absoluteFill, styles.content]}>
              <MediaImage mediaId={upload.mediaId} label="Your photo as others will see it" />
              {regions.map(({ x, y, width, height }, index) => (
                <View
                  key={index}
                  style={[
                    styles.cover,
                    {
                      left: x * size.width,
                      top: y * size.height,
                      width: width * size.width,
                      height: height * size.height,
                    },
                  ]}
                >
                  <Icon name="eye-off" size={16} color="onPrimaryContainer" />
                </View>
              ))}
            </View>
          </View>
        )}
      </AspectFitView>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  canvas: { flex: 1, minHeight: 216 },
  photo: {
    borderRadius: radii.md,
    overflow: 'hidden',
    backgroundColor: colors.surfaceVariant,
  },
  content: { pointerEvents: 'none' },
  cover: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 4,
    borderWidth: 2,
    borderColor: colors.onPrimaryContainer,
    backgroundColor: colors.primaryContainer,
  },
}));
