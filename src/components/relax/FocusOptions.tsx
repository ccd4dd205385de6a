import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { useFocusState } from '@/hooks/relax/useFocusSession';
import { spacing } from '@/theme/tokens';

import { SceneSheet } from './SceneSheet';
import { TimerSheet } from './TimerSheet';

export function FocusOptions(): ReactElement {
  const minutes = useFocusState((state) => state.timer?.durationMinutes ?? state.timerMinutes);
  const [visibleSheet, setVisibleSheet] = useState<'timer' | 'scene' | null>(null);
  const closeSheet = (): void => setVisibleSheet(null);

  return (
    <View style={styles.row}>
      <Chip
        icon="timer-outline"
        label={`${minutes} min`}
        aria-label={`Timer length, ${minutes} min`}
        onPress={() => setVisibleSheet('timer')}
      />
      <Chip icon="image-outline" label="Scene" onPress={() => setVisibleSheet('scene')} />
      <Chip
        icon="expand-outline"
        label="Focus"
        aria-label="Focus view"
        onPress={() => router.navigate('/relax/focus')}
      />
      <TimerSheet
        visible={visibleSheet === 'timer'}
        currentMinutes={minutes}
        onClose={closeSheet}
      />
      <SceneSheet visible={visibleSheet === 'scene'} onClose={closeSheet} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the three chips on one line at a window width of 320.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 6,
    marginHorizontal: -spacing.sm,
  },
});
