import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Notice } from '@/components/common/Notice';

export function SuspensionNotice(): ReactElement {
  return (
    <Notice
      icon="pause-circle"
      title="Sharing is paused for your account"
      message="You can still read along and use the rest of Sunpatch."
      action={{ label: 'Find support', onPress: () => router.navigate('/support') }}
    />
  );
}
