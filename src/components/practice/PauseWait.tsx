import { useMemo, useState, type ComponentProps, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { QuestionPage } from '@/components/common/QuestionPage';
import { MemberPet } from '@/components/pet/MemberPet';
import { useRecords } from '@/hooks/useRecords';
import { useRemainingSeconds } from '@/hooks/useRemainingSeconds';
import { formatCountdown } from '@/logic/countdown';
import { listOwnPauseQuestions, PAUSE_WAIT_MS } from '@/logic/practice/pause';
import { createStyleHook } from '@/theme/createStyleHook';
import { radii } from '@/theme/tokens';

const CIRCLE_SIZE = 200;

export function PauseWait(
  stepProps: Omit<ComponentProps<typeof QuestionPage>, 'title'>,
): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const entries = useRecords('journalEntry');
  const ownQuestions = useMemo(() => listOwnPauseQuestions(entries), [entries]);
  const [endsAtMs] = useState(() => Date.now() + PAUSE_WAIT_MS);
  const remainingSeconds = useRemainingSeconds(endsAtMs);
  const isWaiting = remainingSeconds > 0;

  return (
    <QuestionPage
      {...stepProps}
      title={isWaiting ? 'Give it a minute' : 'That’s a whole minute'}
      description={
        isWaiting
          ? 'Put it down if you can, and take a few slow breaths.'
          : 'Carry on whenever you’re ready.'
      }
      nextLabel={isWaiting ? 'I’m ready now' : 'Next'}
    >
      <View style={styles.breathingGuide}>
        <Animated.View style={[styles.circle, !isMotionReduced && animations.breathing]} />
        <MemberPet size={116} resting />
      </View>
      {isWaiting && (
        <AppText variant="title" role="timer" align="center" style={styles.countdown}>
          {formatCountdown(remainingSeconds)}
        </AppText>
      )}
      {ownQuestions.length > 0 && (
        <Card>
          <AppText variant="captionStrong" color="primary">
            Your own questions
          </AppText>
          {ownQuestions.map((question, index) => (
            <AppText key={index}>{question}</AppText>
          ))}
        </Card>
      )}
    </QuestionPage>
  );
}

const animations = css.create({
  breathing: {
    animationName: { from: { transform: [{ scale: 0.72 }] }, to: { transform: [{ scale: 1 }] } },
    animationDuration: 5000,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
    animationTimingFunction: 'ease-in-out',
  },
});

const useStyles = createStyleHook(({ colors }) => ({
  breathingGuide: { height: CIRCLE_SIZE, alignItems: 'center', justifyContent: 'center' },
  circle: {
    position: 'absolute',
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.rewardContainer,
  },
  countdown: { fontVariant: ['tabular-nums'] },
}));
