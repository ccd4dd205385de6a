import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { formatCount } from '@/logic/formatting';
import type { Progress } from '@/logic/progress';
import { spacing } from '@/theme/tokens';

import { Counter } from './Counter';
import { HomeMenu } from './HomeMenu';

export function HomeHeader({ progress }: { progress: Progress }): ReactElement {
  const streakText = formatCount(progress.currentStreak, 'day');
  const xpText = formatCount(progress.totalXp, 'XP', 'XP');
  return (
    <View style={styles.header}>
      <View style={styles.counters}>
        <Counter
          icon="flame"
          iconColor="streakIcon"
          text={streakText}
          label={`Streak: ${streakText}`}
          onPress={() => router.navigate('/progress')}
        />
        <Counter
          icon="sunny"
          iconColor="xpIcon"
          text={xpText}
          label={`Total: ${xpText}`}
          onPress={() => router.navigate('/rewards')}
        />
      </View>
      <IconButton
        icon="help-buoy-outline"
        label="Support"
        onPress={() => router.navigate('/support')}
      />
      <HomeMenu />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  counters: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
