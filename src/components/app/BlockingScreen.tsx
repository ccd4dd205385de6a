import { useState, type ReactElement, type ReactNode } from 'react';
import { BackHandler } from 'react-native';

import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { SupportContent } from '@/components/support/SupportContent';
import { useAndroidBack } from '@/hooks/common/useAndroidBack';

import { CenteredScreen } from './CenteredScreen';

/** A screen that replaces the whole app. It shows Support itself, as no route is reachable. */
export function BlockingScreen({ children }: { children: ReactNode }): ReactElement {
  const [isSupportOpen, setIsSupportOpen] = useState(false);
  const closeSupport = (): void => setIsSupportOpen(false);
  useAndroidBack(isSupportOpen ? closeSupport : BackHandler.exitApp);

  if (isSupportOpen) {
    return (
      <Screen title="Support" onBack={closeSupport}>
        <SupportContent />
      </Screen>
    );
  }
  const supportButton = (
    <Button variant="text" label="Need support right now?" onPress={() => setIsSupportOpen(true)} />
  );
  return <CenteredScreen footer={supportButton}>{children}</CenteredScreen>;
}
