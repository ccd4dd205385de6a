import type { ReactElement } from 'react';

import { MemberProvider } from '@/components/app/MemberProvider';
import { Screen } from '@/components/common/Screen';
import { ReadOnlySafetyChecklist } from '@/components/support/ReadOnlySafetyChecklist';
import { SafetyChecklist } from '@/components/support/SafetyChecklist';
import { SupportContent } from '@/components/support/SupportContent';

export function SupportPage(): ReactElement {
  return (
    <Screen title="Support">
      <SupportContent
        checklist={
          <MemberProvider fallback={<ReadOnlySafetyChecklist />}>
            <SafetyChecklist />
          </MemberProvider>
        }
      />
    </Screen>
  );
}
