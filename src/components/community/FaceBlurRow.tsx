import type { ReactElement } from 'react';

import { SwitchRow } from '@/components/common/SwitchRow';
import { usePreferences } from '@/hooks/useProfile';
import { useRecordStore } from '@/hooks/useRecords';
import { updatePreferences } from '@/services/profile';

export function FaceBlurRow(): ReactElement {
  const store = useRecordStore();
  const preferences = usePreferences();
  return (
    <SwitchRow
      title="Blur faces"
      caption="In photos you share with the community"
      icon="happy"
      pastel="peach"
      value={preferences.blurFaces}
      onValueChange={(blurFaces) => updatePreferences(store, { blurFaces })}
    />
  );
}
