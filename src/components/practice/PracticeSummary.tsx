import { router } from 'expo-router';
import { useEffect, type ReactElement, type ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { navigateBack } from '@/components/common/navigateBack';
import { Screen } from '@/components/common/Screen';
import { CompletionHeader } from '@/components/pet/CompletionHeader';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { useServices } from '@/hooks/useServices';

interface PracticeSummaryProps {
  title: string;
  message: string;
  children: ReactNode;
}

export function PracticeSummary({ title, message, children }: PracticeSummaryProps): ReactElement {
  const { haptics } = useServices();
  useAnnouncement(title);
  useEffect(() => {
    haptics.playSuccess();
  }, [haptics]);

  return (
    <Screen
      footer={
        <>
          <Button label="Done" onPress={navigateBack} />
          <Button
            label="See my past practice"
            variant="text"
            onPress={() => router.replace('/practice/history')}
          />
        </>
      }
    >
      <CompletionHeader title={title} message={message} />
      {children}
    </Screen>
  );
}
