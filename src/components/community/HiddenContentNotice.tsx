import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { QuotedText } from '@/components/common/QuotedText';
import { useCommunityMutation } from '@/hooks/community/useCommunityMutation';
import type { Schemas } from '@/logic/records';
import { dismissNotice } from '@/services/community/requests';
import { spacing } from '@/theme/tokens';

interface HiddenContentNoticeProps {
  notice: Schemas['HiddenContentNotice'];
}

export function HiddenContentNotice({ notice }: HiddenContentNoticeProps): ReactElement {
  const dismissalMutation = useCommunityMutation(dismissNotice);
  const isUnderReview = notice.contentState === 'under_review';

  return (
    <Card variant="accent">
      <AppText variant="bodyStrong" role="heading">
        {isUnderReview
          ? `Your ${notice.targetType} is waiting for a moderator`
          : `Your ${notice.targetType} has been hidden`}
      </AppText>
      <QuotedText text={notice.text} lineCount={2} />
      <AppText>
        {isUnderReview
          ? 'Others can’t see it for now. That doesn’t mean you did anything wrong.'
          : 'A moderator felt it didn’t fit our guidelines. You’re still welcome here.'}
      </AppText>
      <View style={styles.actions}>
        <Button
          variant="text"
          compact
          label="Find support"
          onPress={() => router.navigate('/support')}
        />
        <Button
          compact
          label="Got it"
          loading={dismissalMutation.isPending}
          onPress={() => dismissalMutation.mutate(notice.id)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
