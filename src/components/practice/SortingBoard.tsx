import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Screen } from '@/components/common/Screen';
import { ScreenWakeLock } from '@/components/common/ScreenWakeLock';
import { MemberPet } from '@/components/pet/MemberPet';
import { SORTING_CHOICE_LABELS, type SortingChoice } from '@/data/practice';
import { useAndroidBack } from '@/hooks/common/useAndroidBack';
import { useServices } from '@/hooks/useServices';
import { formatCount } from '@/logic/formatting';
import { countChoices, type SortingDraft } from '@/logic/practice/sorting';
import { spacing } from '@/theme/tokens';

import { ChoiceButton } from './ChoiceButton';
import { SortingHelpButton } from './SortingHelpButton';
import { SortingTimer } from './SortingTimer';

const MIN_FULL_LAYOUT_HEIGHT = 720;

const CHOICE_ROWS: SortingChoice[][] = [
  ['keep', 'giveAway'],
  ['recycle', 'discard'],
  ['undecided'],
];

interface SortingBoardProps {
  draft: SortingDraft;
  headerAction: ReactNode;
  onChoose: (choice: SortingChoice) => void;
  onUndo: () => void;
  onBack: () => void;
  onFinish: () => void;
}

/** The controls are at the bottom of the screen, within reach of one thumb. */
export function SortingBoard({
  draft,
  headerAction,
  onChoose,
  onUndo,
  onBack,
  onFinish,
}: SortingBoardProps): ReactElement {
  const { haptics } = useServices();
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_FULL_LAYOUT_HEIGHT;
  const counts = countChoices(draft.decisions);
  const lastDecision = draft.decisions.at(-1);
  useAndroidBack(onBack);

  function selectChoice(choice: SortingChoice): void {
    haptics.playTap();
    onChoose(choice);
  }

  return (
    <Screen
      title="Sorting practice"
      onBack={onBack}
      actions={headerAction}
      contentStyle={styles.content}
      footer={<Button label="Finish" onPress={onFinish} />}
    >
      <Card style={styles.status}>
        <View style={styles.total}>
          {!isCompact && <MemberPet size={96} />}
          <AppText variant={isCompact ? 'heading' : 'title'} align="center">
            {lastDecision
              ? `${formatCount(draft.decisions.length, 'thing')} so far`
              : 'Pick up one thing'}
          </AppText>
          <AppText variant="caption" color="onSurfaceVariant" align="center">
            {lastDecision
              ? `Last one: ${SORTING_CHOICE_LABELS[lastDecision.choice]}`
              : 'Then tap what you decide.'}
          </AppText>
        </View>
        {draft.timerMinutes > 0 && (
          <SortingTimer startedAtMs={draft.startedAtMs} timerMinutes={draft.timerMinutes} />
        )}
      </Card>
      {CHOICE_ROWS.map((choices) => (
        <View key={choices.join()} style={[styles.row, choices.length > 1 && styles.tallRow]}>
          {choices.map((choice) => (
            <ChoiceButton
              key={choice}
              choice={choice}
              count={counts[`${choice}Count`]}
              onPress={() => selectChoice(choice)}
            />
          ))}
        </View>
      ))}
      <View style={styles.row}>
        <Button
          label="Undo"
          icon="arrow-undo-outline"
          variant="outlined"
          disabled={!lastDecision}
          onPress={onUndo}
          style={styles.undo}
        />
        <SortingHelpButton />
      </View>
      <ScreenWakeLock />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingBottom: 0 },
  status: { flexGrow: 1, justifyContent: 'center' },
  total: { alignItems: 'center' },
  row: { flexDirection: 'row', gap: spacing.sm },
  tallRow: { flexGrow: 1 },
  undo: { flex: 1 },
});
