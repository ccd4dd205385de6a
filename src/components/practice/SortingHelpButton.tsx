import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { BottomSheet } from '@/components/common/BottomSheet';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { SORTING_QUESTIONS } from '@/data/practice';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';

/** Opens a sheet that cycles through `SORTING_QUESTIONS`. */
export function SortingHelpButton(): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  const [questionIndex, setQuestionIndex] = useState(0);
  const question = SORTING_QUESTIONS[questionIndex % SORTING_QUESTIONS.length];
  useAnnouncement(isVisible ? question : undefined);

  return (
    <>
      <Button
        label="I’m stuck"
        icon="bulb-outline"
        variant="outlined"
        onPress={() => setIsVisible(true)}
        style={styles.button}
      />
      <BottomSheet
        title="Try asking yourself"
        visible={isVisible}
        onClose={() => setIsVisible(false)}
        footer={
          <>
            <Button label="Back to sorting" onPress={() => setIsVisible(false)} />
            <Button
              label="Another question"
              variant="text"
              onPress={() => setQuestionIndex(questionIndex + 1)}
            />
          </>
        }
      >
        <Card variant="accent" style={styles.question}>
          <AppText variant="heading" align="center">
            {question}
          </AppText>
        </Card>
        <AppText color="onSurfaceVariant" align="center">
          Keeping it is a real decision, and “Not sure yet” is allowed too.
        </AppText>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
  question: { minHeight: 120, justifyContent: 'center' },
});
