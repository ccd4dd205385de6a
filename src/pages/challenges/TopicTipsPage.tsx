import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { TopicTips } from '@/components/challenges/TopicTips';
import { Screen } from '@/components/common/Screen';
import { TOPICS } from '@/data/daily/topics';

export function TopicTipsPage(): ReactElement {
  const { topicId } = useLocalSearchParams<{ topicId: string }>();
  const topic = TOPICS.find(({ id }) => id === topicId);

  if (!topic) return <Redirect href="/challenges" />;
  return (
    <Screen title={topic.title}>
      <TopicTips topicId={topic.id} />
    </Screen>
  );
}
