import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { MoodPicker } from '@/components/common/MoodPicker';
import { Notice } from '@/components/common/Notice';
import type { EntryValues } from '@/logic/journal/entryForm';

/** It must be inside a FormProvider of EntryValues. */
export function MoodField(): ReactElement {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController<EntryValues, 'mood'>({ name: 'mood' });
  return (
    <>
      <MoodPicker value={value} onChange={onChange} />
      {error?.message ? <Notice tone="error" message={error.message} /> : null}
    </>
  );
}
