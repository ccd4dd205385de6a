import { useState, type ReactElement } from 'react';

import { useHasDraft } from '@/hooks/useHasDraft';
import { useRecordStore } from '@/hooks/useRecords';
import { defineDraft, removeDraft } from '@/storage/drafts';

import { IconButton } from './IconButton';
import { navigateBack } from './navigateBack';
import { OptionSheet } from './OptionSheet';
import { useToast } from './ToastProvider';

/** Leaves a multi-step form. If the form has a draft, it first asks whether to keep it. */
export function LeaveDraftButton({ draftKey }: { draftKey: string }): ReactElement {
  const store = useRecordStore();
  const { showToast } = useToast();
  const hasDraft = useHasDraft(draftKey);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function discardAndLeave(): void {
    const draftValue = defineDraft(draftKey);
    const draft = store.getLocalValue(draftValue);
    removeDraft(store, draftKey);
    showToast('Cleared', { label: 'Undo', onPress: () => store.setLocalValue(draftValue, draft) });
    navigateBack();
  }

  return (
    <>
      <IconButton
        icon="close"
        label="Stop for now"
        onPress={hasDraft ? () => setIsSheetVisible(true) : navigateBack}
      />
      <OptionSheet
        title="Stop for now?"
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        options={[
          {
            label: 'Keep it for later',
            caption: 'You’ll come back to this same place.',
            icon: 'bookmark',
            pastel: 'mint',
            onPress: navigateBack,
          },
          {
            label: 'Clear it and leave',
            caption: 'Next time you’ll start afresh.',
            icon: 'trash',
            destructive: true,
            onPress: discardAndLeave,
          },
        ]}
      />
    </>
  );
}
