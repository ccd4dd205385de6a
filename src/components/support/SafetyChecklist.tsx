import type { ReactElement } from 'react';

import { ProgressBar } from '@/components/common/ProgressBar';
import { SectionHeader } from '@/components/common/SectionHeader';
import { TaskCard } from '@/components/common/TaskCard';
import { SAFETY_CHECKLIST } from '@/data/support/safetyChecklist';
import { useRecords, useRecordStore } from '@/hooks/useRecords';

export function SafetyChecklist(): ReactElement {
  const store = useRecordStore();
  const checkedIds = new Set(useRecords('safetyCheck').map(({ id }) => id));
  const checkedCount = SAFETY_CHECKLIST.filter(({ id }) => checkedIds.has(id)).length;

  function toggleItem(id: string, isChecked: boolean): void {
    if (isChecked) {
      store.saveRecord('safetyCheck', { id, checkedAt: new Date().toISOString() });
    } else {
      store.deleteRecord('safetyCheck', id);
    }
  }

  return (
    <>
      <SectionHeader
        title="Home safety checklist"
        caption={`${checkedCount} of ${SAFETY_CHECKLIST.length} in place. Take them one at a time.`}
      />
      <ProgressBar label="Home safety" progress={checkedCount / SAFETY_CHECKLIST.length} />
      {SAFETY_CHECKLIST.map(({ id, text }) => (
        <TaskCard
          key={id}
          title={text}
          checked={checkedIds.has(id)}
          onToggle={(isChecked) => toggleItem(id, isChecked)}
        />
      ))}
    </>
  );
}
