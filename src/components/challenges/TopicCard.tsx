import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import type { Topic } from '@/data/daily/topics';
import { useReadTipCount } from '@/hooks/challenges/useReadTipCount';
import { listTopicTips } from '@/logic/challenges/tips';
import { spacing } from '@/theme/tokens';

import { TipProgress } from './TipProgress';

export function TopicCard({ topic }: { topic: Topic }): ReactElement {
  const tips = listTopicTips(topic.id);
  const readCount = useReadTipCount(tips);
  return (
    <Card
      aria-label={`${topic.title}, ${readCount} of ${tips.length} read`}
      onPress={() => router.navigate(`/challenges/tips/${topic.id}`)}
      style={styles.card}
    >
      <IconTile icon={topic.icon} pastel={topic.pastel} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{topic.title}</AppText>
        <TipProgress readCount={readCount} tipCount={tips.length} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
