import { type ReactElement, useState } from 'react';

import { ChipGroup } from '@/components/common/ChipGroup';
import { EmptyState } from '@/components/common/EmptyState';
import { navigateBack } from '@/components/common/navigateBack';
import { Screen } from '@/components/common/Screen';
import { SuspensionNotice } from '@/components/community/SuspensionNotice';
import { ActionList } from '@/components/moderation/ActionList';
import { CaseList } from '@/components/moderation/CaseList';
import { useAccountStatus } from '@/hooks/useProfile';

const TITLE = 'Moderation queue';
const SECTIONS = [
  { value: 'cases', label: 'Waiting' },
  { value: 'actions', label: 'History' },
] as const;

export function ModerationPage(): ReactElement {
  const { isModerator, suspended } = useAccountStatus();
  const [section, setSection] = useState<'cases' | 'actions'>('cases');

  if (suspended) {
    return (
      <Screen title={TITLE}>
        <SuspensionNotice />
      </Screen>
    );
  }
  if (!isModerator) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          illustration="lock"
          title="This page is for moderators"
          message="If something in the community worries you, you can report it from its menu."
          action={{ label: 'Go back', onPress: navigateBack }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={TITLE}
      scrollable={false}
      header={
        <ChipGroup label="Section" options={SECTIONS} value={section} onChange={setSection} />
      }
    >
      {section === 'cases' ? <CaseList /> : <ActionList />}
    </Screen>
  );
}
