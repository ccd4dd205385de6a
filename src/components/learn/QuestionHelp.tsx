import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { BottomSheet } from '@/components/common/BottomSheet';
import { Button } from '@/components/common/Button';
import { QuestionAndAnswer } from '@/components/common/QuestionAndAnswer';
import { NarrationButton } from '@/components/narration/NarrationButton';
import type { Question } from '@/data/modules';
import { spacing } from '@/theme/tokens';

interface QuestionHelpProps {
  narrationText: string;
  exampleAuthor: string;
  /** The questions whose example answers the sheet shows. */
  questions: Question[];
}

/** The narration and worked example buttons, for one question or for a whole exercise. */
export function QuestionHelp({
  narrationText,
  exampleAuthor,
  questions,
}: QuestionHelpProps): ReactElement {
  const [isExampleVisible, setIsExampleVisible] = useState(false);
  return (
    <View style={styles.buttons}>
      <NarrationButton text={narrationText} variant="outlined" />
      <Button
        label="See an example"
        icon="bulb-outline"
        variant="outlined"
        compact
        onPress={() => setIsExampleVisible(true)}
      />
      <BottomSheet
        title={`What ${exampleAuthor} wrote`}
        visible={isExampleVisible}
        onClose={() => setIsExampleVisible(false)}
      >
        {questions.map(({ answerKey, question, example }) => (
          <QuestionAndAnswer key={answerKey} question={question} answer={example} />
        ))}
        <AppText variant="caption" color="onSurfaceVariant">
          {`We made ${exampleAuthor} up to show one way of answering. Yours can be quite different.`}
        </AppText>
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
