import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { Pill } from '@/components/common/Pill';
import { formatXpReward } from '@/logic/xp';

export function CompletionPill(): ReactElement {
  return (
    <Animated.View entering={ZoomIn} style={styles.container}>
      <Pill icon="checkmark-circle" label={`Done · ${formatXpReward('challenge')}`} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({ container: { alignItems: 'flex-start' } });
