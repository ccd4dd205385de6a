import { type ReactElement, useState } from 'react';

import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { Pill } from '@/components/common/Pill';
import { SectionHeader } from '@/components/common/SectionHeader';
import { useRecordStore } from '@/hooks/useRecords';
import type { RoomPhoto } from '@/logic/rooms/photos';
import {
  describeStep,
  describeSteps,
  hasRemainingSteps,
  type PlanProgress,
} from '@/logic/rooms/plans';
import { adoptSuggestedSteps } from '@/services/rooms/plans';

interface SuggestedStepsProps {
  photo: RoomPhoto;
  progress: PlanProgress | undefined;
}

/** Lists the suggested steps of `photo`, and asks before they replace an unfinished plan. */
export function SuggestedSteps({ photo, progress }: SuggestedStepsProps): ReactElement {
  const store = useRecordStore();
  const [isConfirming, setIsConfirming] = useState(false);

  function adoptSteps(): void {
    setIsConfirming(false);
    adoptSuggestedSteps(store, photo);
  }

  return (
    <>
      <SectionHeader
        title="A fresh plan, if you’d like one"
        caption={describeSteps(photo.suggestedSteps)}
      />
      <ListGroup>
        {photo.suggestedSteps.map((step) => (
          <ListRow
            key={step.order}
            leading={<Pill tone="primary" label={String(step.order)} />}
            title={step.text}
            caption={describeStep(step)}
          />
        ))}
      </ListGroup>
      {hasRemainingSteps(progress) && (
        <>
          <Button label="Use this plan" variant="secondary" onPress={() => setIsConfirming(true)} />
          <Button
            variant="text"
            label="Keep my current plan"
            onPress={() => store.updateRecord('roomPhoto', photo.id, { suggestedSteps: [] })}
          />
        </>
      )}
      <ConfirmDialog
        visible={isConfirming}
        title="Replace your current plan?"
        message="A room has one plan at a time. You keep the XP for every step you’ve done."
        confirmLabel="Replace plan"
        onConfirm={adoptSteps}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
