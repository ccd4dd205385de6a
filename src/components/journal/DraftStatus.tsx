import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { Icon } from '@/components/common/Icon';
import { useHasDraft } from '@/hooks/useHasDraft';
import { MIN_TOUCH_TARGET, spacing } from '@/theme/tokens';

interface DraftStatusProps {
  draftKey: string;
  onDiscard: () => void;
}

export function DraftStatus({ draftKey, onDiscard }: DraftStatusProps): ReactElement {
  const hasDraft = useHasDraft(draftKey);
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDiscard(): void {
    setIsConfirming(false);
    onDiscard();
  }

  return (
    <View style={styles.row}>
      <Icon name={hasDraft ? 'bookmark' : 'lock-closed'} size={16} color="onSurfaceVariant" />
      <AppText variant="caption" color="onSurfaceVariant" style={styles.status}>
        {hasDraft ? 'Draft kept until you save' : 'Other members never see your journal'}
      </AppText>
      {hasDraft && (
        <Button label="Clear draft" variant="text" compact onPress={() => setIsConfirming(true)} />
      )}
      <ConfirmDialog
        visible={isConfirming}
        title="Clear this draft?"
        message="Anything you haven’t saved will be removed."
        confirmLabel="Clear it"
        cancelLabel="Keep writing"
        destructive
        onConfirm={confirmDiscard}
        onCancel={() => setIsConfirming(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  status: { flex: 1 },
});
