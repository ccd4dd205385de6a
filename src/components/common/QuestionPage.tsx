import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewInstance } from 'react-native';

import { useAndroidBack } from '@/hooks/common/useAndroidBack';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { MIN_TOUCH_TARGET, spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { DoubleTapGuard } from './DoubleTapGuard';
import { IconButton } from './IconButton';
import { ProgressDots } from './ProgressDots';
import { Screen } from './Screen';

interface QuestionPageProps {
  stepIndex: number;
  stepCount: number;
  title: string;
  description?: string;
  illustration?: ReactNode;
  children?: ReactNode;
  /** Handles the Back button and the Android back action. Without it there is no Back button. */
  onBack?: () => void;
  onNext: () => void;
  nextLabel?: string;
  nextDisabled?: boolean;
  nextLoading?: boolean;
  secondaryAction?: ButtonAction;
  headerAction?: ReactNode;
}

const MAX_LARGE_TITLE_LENGTH = 48;

export function QuestionPage({
  stepIndex,
  stepCount,
  title,
  description,
  illustration,
  children,
  onBack,
  onNext,
  nextLabel = 'Next',
  nextDisabled,
  nextLoading,
  secondaryAction,
  headerAction,
}: QuestionPageProps): ReactElement {
  const scrollRef = useRef<ScrollViewInstance>(null);
  useAndroidBack(onBack);
  useAnnouncement(title);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [stepIndex]);

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <View style={styles.header}>
          <View style={styles.headerSlot}>
            {onBack && <IconButton icon="chevron-back" label="Back" onPress={onBack} />}
          </View>
          <ProgressDots stepIndex={stepIndex} stepCount={stepCount} />
          <View style={styles.headerSlot}>{headerAction}</View>
        </View>
      }
      footer={
        <>
          <Button
            label={nextLabel}
            disabled={nextDisabled}
            loading={nextLoading}
            onPress={onNext}
          />
          {secondaryAction && <Button variant="text" {...secondaryAction} />}
          <DoubleTapGuard key={stepIndex} />
        </>
      }
    >
      {illustration ? <View style={styles.illustration}>{illustration}</View> : null}
      <View style={styles.question}>
        <AppText
          variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
          role="heading"
        >
          {title}
        </AppText>
        {description ? <AppText color="onSurfaceVariant">{description}</AppText> : null}
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  headerSlot: { minWidth: MIN_TOUCH_TARGET, minHeight: MIN_TOUCH_TARGET },
  illustration: { alignItems: 'center' },
  question: { gap: spacing.sm, paddingVertical: spacing.sm },
});
