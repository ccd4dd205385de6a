import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { Dialog } from '@/components/common/Dialog';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { useCurrentCelebration } from '@/hooks/rewards/useCurrentCelebration';
import { usePet } from '@/hooks/useProfile';
import { useRecordStore } from '@/hooks/useRecords';
import { getCelebrationText } from '@/logic/rewards/celebrations';
import { equipAccessory } from '@/services/rewards/accessories';
import { dismissCelebration } from '@/services/rewards/celebrations';

import { CelebrationArt } from './CelebrationArt';

/** Grants rewards and presents their celebrations in order. Mount it once per signed-in member. */
export function CelebrationHost(): ReactElement {
  const store = useRecordStore();
  const pet = usePet();
  const celebration = useCurrentCelebration();
  const text = celebration && getCelebrationText(celebration, pet);
  useAnnouncement(text?.title);

  function handleClose(): void {
    dismissCelebration(store);
  }

  return (
    <Dialog
      visible={celebration !== undefined}
      onClose={handleClose}
      title={text?.title ?? ''}
      message={text?.message}
      illustration={celebration && <CelebrationArt key={text?.title} celebration={celebration} />}
    >
      {celebration?.kind === 'accessory' ? (
        <>
          <Button
            label="Put it on"
            onPress={() => {
              equipAccessory(store, celebration.accessoryId);
              handleClose();
            }}
          />
          <Button label="Maybe later" variant="text" onPress={handleClose} />
        </>
      ) : (
        <Button label="Lovely" onPress={handleClose} />
      )}
    </Dialog>
  );
}
