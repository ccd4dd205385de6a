import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Icon } from '@/components/common/Icon';
import { Screen } from '@/components/common/Screen';
import { RoomCard } from '@/components/rooms/RoomCard';
import { RoomNameSheet } from '@/components/rooms/RoomNameSheet';
import { useRecords, useRecordStore } from '@/hooks/useRecords';
import { useSheetState } from '@/hooks/useSheetState';
import { sortBy } from '@/logic/collections';
import { getRoomPath } from '@/logic/rooms/paths';
import { addRoom } from '@/services/rooms/rooms';
import { screenContentStyle } from '@/theme/tokens';

export function RoomsPage(): ReactElement {
  const store = useRecordStore();
  const rooms = sortBy(useRecords('room'), (room) => room.createdAt);
  const nameSheet = useSheetState<void>();
  const addAction = { label: 'Add room', icon: 'add', onPress: nameSheet.openSheet } as const;

  return (
    <Screen
      title="Rooms"
      largeTitle
      scrollable={false}
      actions={rooms.length > 0 && <Button variant="tonal" {...addAction} />}
    >
      <FlatList
        data={rooms}
        renderItem={({ item }) => <RoomCard room={item} />}
        contentContainerStyle={screenContentStyle}
        ListEmptyComponent={
          <EmptyState
            illustration="rooms"
            title="Start with one room"
            message="Take a photo and get a gentle plan in small steps. One corner is plenty."
            action={addAction}
          />
        }
        ListFooterComponent={
          <View style={styles.footnote}>
            <Icon name="lock-closed" size={14} color="onSurfaceVariant" />
            <AppText variant="caption" color="onSurfaceVariant" style={styles.footnoteText}>
              Your rooms and photos are private to you
            </AppText>
          </View>
        }
      />
      <RoomNameSheet
        key={nameSheet.openCount}
        visible={nameSheet.isVisible}
        onSave={(name) => router.navigate(getRoomPath(addRoom(store, name).id))}
        onClose={nameSheet.closeSheet}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  footnote: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  footnoteText: { flexShrink: 1 },
});
