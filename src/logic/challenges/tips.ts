import type { TopicId } from '@/data/daily/topics';
import { TIPS, type Tip } from '@/data/tips/tips';

export function listTopicTips(topicId: TopicId): Tip[] {
  return TIPS.filter((tip) => tip.topicId === topicId);
}
