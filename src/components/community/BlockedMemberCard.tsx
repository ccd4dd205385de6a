import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { RowText } from '@/components/common/RowText';
import { useToast } from '@/components/common/ToastProvider';
import { useCommunityMutation } from '@/hooks/community/useCommunityMutation';
import type { Schemas } from '@/logic/records';
import { unblockMember } from '@/services/community/requests';
import { spacing } from '@/theme/tokens';

import { MemberAvatar } from './MemberAvatar';

export function BlockedMemberCard({ block }: { block: Schemas['Block'] }): ReactElement {
  const { showToast } = useToast();
  const unblockMutation = useCommunityMutation(unblockMember, () =>
    showToast(`You’ve unblocked ${block.displayName}.`),
  );

  return (
    <Card style={styles.card}>
      <View style={styles.member}>
        <MemberAvatar pet={block.pet} />
        <RowText title={block.displayName} />
      </View>
      <Button
        variant="tonal"
        label="Unblock"
        aria-label={`Unblock ${block.displayName}`}
        loading={unblockMutation.isPending}
        onPress={() => unblockMutation.mutate(block.blockedId)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  member: {
    flexGrow: 1,
    flexBasis: 190,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
