import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Chevron } from '@/components/common/Chevron';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { SeverityPill } from '@/components/rooms/SeverityPill';
import { useRecords } from '@/hooks/useRecords';
import {
  describeRoomSeverityChanges,
  listRoomSeverityChanges,
  type RoomSeverityChange,
} from '@/logic/insights/roomSeverities';
import { getRoomPath } from '@/logic/rooms/paths';
import { formatSeverity } from '@/logic/rooms/severity';
import { createStyleHook } from '@/theme/createStyleHook';
import { radii, spacing } from '@/theme/tokens';

import { InsightCard } from './InsightCard';

const HEADER = { title: 'Your rooms', icon: 'bed', pastel: 'mint' } as const;

function RoomRow({ change }: { change: RoomSeverityChange }): ReactElement {
  const styles = useStyles();
  const { room, firstSeverity, latestSeverity } = change;
  const hasChanged = firstSeverity !== latestSeverity;
  const severities = hasChanged ? [firstSeverity, latestSeverity] : [latestSeverity];

  return (
    <Touchable
      aria-label={[room.name, ...severities.map(formatSeverity)].join(', ')}
      accessibilityHint={hasChanged ? 'First rating, then latest rating' : 'Latest rating'}
      onPress={() => router.navigate(getRoomPath(room.id))}
      style={styles.row}
    >
      <View style={styles.content}>
        <AppText variant="bodyStrong">{room.name}</AppText>
        <View style={styles.severities}>
          {hasChanged && (
            <>
              <SeverityPill severity={firstSeverity} />
              <Icon name="arrow-forward" size={18} color="onSurfaceVariant" />
            </>
          )}
          <SeverityPill severity={latestSeverity} />
        </View>
      </View>
      <Chevron />
    </Touchable>
  );
}

export function RoomSeverityCard(): ReactElement {
  const changes = listRoomSeverityChanges(useRecords('room'), useRecords('roomPhoto'));

  if (changes.length === 0) {
    return (
      <InsightCard
        {...HEADER}
        summary="Once a room has a rated photo, you can follow it here."
        action={{ label: 'Go to Rooms', onPress: () => router.dismissTo('/rooms') }}
      />
    );
  }
  return (
    <InsightCard {...HEADER} summary={describeRoomSeverityChanges(changes)}>
      {changes.map((change) => (
        <RoomRow key={change.room.id} change={change} />
      ))}
    </InsightCard>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.background,
  },
  content: { flex: 1, gap: 6 },
  severities: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
}));
