import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card, CARD_PADDING } from '@/components/common/Card';
import type { TopicId } from '@/data/daily/topics';
import type { Tip } from '@/data/tips/tips';
import { useReadTipCount } from '@/hooks/challenges/useReadTipCount';
import { useRecord, useRecordStore } from '@/hooks/useRecords';
import { useSheetState } from '@/hooks/useSheetState';
import { listTopicTips } from '@/logic/challenges/tips';

import { ContentRow } from './ContentRow';
import { ContentSheet } from './ContentSheet';
import { TopicScene } from './scenes/TopicScene';
import { TipProgress } from './TipProgress';

function TipRow({ tip, onPress }: { tip: Tip; onPress: () => void }): ReactElement {
  const isRead = useRecord('tipRead', tip.id) !== undefined;
  return (
    <ContentRow
      title={tip.title}
      caption={isRead ? 'Read' : 'New'}
      icon="bulb-outline"
      isCompleted={isRead}
      onPress={onPress}
    />
  );
}

export function TopicTips({ topicId }: { topicId: TopicId }): ReactElement {
  const store = useRecordStore();
  const tips = listTopicTips(topicId);
  const readCount = useReadTipCount(tips);
  const { target: selectedTip, isVisible, openSheet, closeSheet } = useSheetState<Tip>();
  const nextTip = selectedTip && tips[tips.indexOf(selectedTip) + 1];

  function openTip(tip: Tip): void {
    openSheet(tip);
    if (!store.getRecord('tipRead', tip.id)) {
      store.saveRecord('tipRead', { id: tip.id, readAt: new Date().toISOString() });
    }
  }

  return (
    <>
      <Card padded={false}>
        <TopicScene topicId={topicId} celebrationCount={readCount === tips.length ? 1 : 0} />
        <View style={styles.progress}>
          <TipProgress readCount={readCount} tipCount={tips.length} />
        </View>
      </Card>
      {tips.map((tip) => (
        <TipRow key={tip.id} tip={tip} onPress={() => openTip(tip)} />
      ))}
      {selectedTip && (
        <ContentSheet
          title={selectedTip.title}
          text={selectedTip.text}
          visible={isVisible}
          onClose={closeSheet}
          footer={
            nextTip ? (
              <Button label="Next tip" onPress={() => openTip(nextTip)} />
            ) : (
              <Button label="Done" onPress={closeSheet} />
            )
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ progress: { padding: CARD_PADDING } });
