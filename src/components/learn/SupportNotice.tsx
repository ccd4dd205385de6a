import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Notice } from '@/components/common/Notice';

export function SupportNotice({ message }: { message: string }): ReactElement {
  return (
    <Notice
      icon="help-buoy"
      message={message}
      action={{ label: 'Open Support', onPress: () => router.push('/support') }}
    />
  );
}
