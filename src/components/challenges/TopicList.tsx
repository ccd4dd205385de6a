import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { SummaryCard } from '@/components/common/SummaryCard';
import { TOPICS } from '@/data/daily/topics';
import { TIPS } from '@/data/tips/tips';
import { useReadTipCount } from '@/hooks/challenges/useReadTipCount';
import { screenContentStyle } from '@/theme/tokens';

import { TopicCard } from './TopicCard';

export function TopicList(): ReactElement {
  const readCount = useReadTipCount(TIPS);
  return (
    <ScrollView contentContainerStyle={screenContentStyle}>
      <SummaryCard
        illustration="tips"
        title={
          readCount === 0 ? `${TIPS.length} short tips` : `${readCount} of ${TIPS.length} tips read`
        }
        message="Take what helps and leave the rest."
      />
      {TOPICS.map((topic) => (
        <TopicCard key={topic.id} topic={topic} />
      ))}
    </ScrollView>
  );
}
