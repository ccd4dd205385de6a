import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { ValueBar } from './ValueBar';

interface QuestionAndAnswerProps {
  question: string;
  answer: string;
  /** Displayed as a bar instead of `answer`. */
  rating?: number | null;
}

export function QuestionAndAnswer({
  question,
  answer,
  rating = null,
}: QuestionAndAnswerProps): ReactElement {
  return (
    <View style={styles.container}>
      <AppText variant="captionStrong" color="primary">
        {question}
      </AppText>
      {rating === null ? (
        <AppText selectable>{answer}</AppText>
      ) : (
        <ValueBar value={rating} unit=" of 100" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.xs, paddingVertical: spacing.xs } });
