import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, CARD_PADDING } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Pill } from '@/components/common/Pill';
import { Touchable } from '@/components/common/Touchable';
import { usePhotoLabels } from '@/hooks/rooms/usePhotoLabels';
import { usePlanProgress } from '@/hooks/rooms/useRoomQueries';
import { useSheetState } from '@/hooks/useSheetState';
import { isRated, type RoomPhoto } from '@/logic/rooms/photos';
import { listRemainingPhotoSteps } from '@/logic/rooms/plans';
import { createStyleHook } from '@/theme/createStyleHook';
import { radii, spacing } from '@/theme/tokens';

import { AnalysisStatus } from './AnalysisStatus';
import { PhotoFrame } from './PhotoFrame';
import { SeveritySheet } from './SeveritySheet';
import { SeveritySummary } from './SeveritySummary';

interface PhotoCardProps {
  photo: RoomPhoto;
  /** The accessible name of the photo's button. */
  pressLabel: string;
  onPress: () => void;
}

/** A photo above its severity, or above the state of its analysis. */
export function PhotoCard({ photo, pressLabel, onPress }: PhotoCardProps): ReactElement {
  const styles = useStyles();
  const { formatPhotoDate, formatPhotoTitle } = usePhotoLabels();
  const severitySheet = useSheetState<void>();
  const remainingSteps = listRemainingPhotoSteps(photo, usePlanProgress(photo.roomId));
  const hasStartStep = remainingSteps.some((step) => step.area !== null);

  return (
    <Card padded={false}>
      <View>
        <PhotoFrame photo={photo} startRegion={hasStartStep ? photo.startRegion : null} />
        <Pill
          tone="overlay"
          label={photo.kind === 'progress' ? formatPhotoDate(photo) : formatPhotoTitle(photo)}
          style={styles.photoLabel}
        />
        <Touchable
          aria-label={pressLabel}
          onPress={onPress}
          style={[StyleSheet.absoluteFill, styles.photoButton]}
        >
          <View style={styles.expandIcon}>
            <Icon name="expand" size={16} color="onPhotoOverlay" />
          </View>
        </Touchable>
      </View>
      <View style={styles.details}>
        {isRated(photo) ? (
          <SeveritySummary photo={photo} onAdjust={severitySheet.openSheet} />
        ) : (
          <AnalysisStatus photo={photo} onRate={severitySheet.openSheet} />
        )}
      </View>
      <SeveritySheet
        key={severitySheet.openCount}
        visible={severitySheet.isVisible}
        photo={photo}
        onClose={severitySheet.closeSheet}
      />
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  photoLabel: { position: 'absolute', top: spacing.sm, left: spacing.sm },
  photoButton: { alignItems: 'flex-end', padding: spacing.sm },
  expandIcon: { padding: 6, borderRadius: radii.sm, backgroundColor: colors.photoOverlay },
  details: { gap: spacing.sm, padding: CARD_PADDING },
}));
