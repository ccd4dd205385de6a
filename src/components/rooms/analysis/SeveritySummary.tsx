import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { useTimeline } from '@/hooks/rooms/useRoomQueries';
import { getPhotoSummary, type RatedPhoto } from '@/logic/rooms/photos';
import { getSeverityWord, MAX_SEVERITY, SEVERITY_LEVELS } from '@/logic/rooms/severity';
import { getSeverityColor } from '@/theme/colors';
import { createStyleHook } from '@/theme/createStyleHook';
import { radii, spacing } from '@/theme/tokens';

const SOURCE_CAPTIONS = {
  analyser: 'An estimate. You know the room best.',
  member: 'Your own rating.',
};

interface SeveritySummaryProps {
  photo: RatedPhoto;
  onAdjust: () => void;
}

export function SeveritySummary({ photo, onAdjust }: SeveritySummaryProps): ReactElement {
  const styles = useStyles();
  const title = `${photo.severity} of ${MAX_SEVERITY} · ${getSeverityWord(photo.severity)}`;
  const summary = getPhotoSummary(useTimeline(photo.roomId), photo);
  const filledStyle = { backgroundColor: getSeverityColor(photo.severity) };
  // An upload whose response was lost leaves mediaId null, but has an analysisAttemptId.
  const isNeverSent = photo.mediaId === null && photo.analysisAttemptId === null;
  useAnnouncement(useIsFocused() ? title : undefined);

  return (
    <>
      <View style={styles.titleRow}>
        <AppText variant="heading" role="heading" style={styles.title}>
          {title}
        </AppText>
        <Button variant="text" compact label="Adjust" onPress={onAdjust} />
      </View>
      <View style={styles.scale}>
        {SEVERITY_LEVELS.map(({ severity }) => (
          <View
            key={severity}
            style={[styles.segment, severity <= photo.severity && filledStyle]}
          />
        ))}
      </View>
      {summary !== null && <AppText>{summary}</AppText>}
      <AppText variant="caption" color="onSurfaceVariant">
        {SOURCE_CAPTIONS[photo.severitySource ?? 'member']}
        {isNeverSent && ' The photo was not sent to Sunpatch.'}
      </AppText>
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: -spacing.sm,
  },
  title: { flex: 1 },
  scale: { flexDirection: 'row', gap: 6 },
  segment: {
    flex: 1,
    height: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceVariant,
  },
}));
