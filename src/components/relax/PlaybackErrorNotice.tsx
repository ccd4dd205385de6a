import type { ReactNode } from 'react';

import { Notice } from '@/components/common/Notice';
import { useFocusSession, useFocusState } from '@/hooks/relax/useFocusSession';

export function PlaybackErrorNotice(): ReactNode {
  const session = useFocusSession();
  const hasFailed = useFocusState((state) => state.playbackError !== null);
  if (!hasFailed) return null;
  return (
    <Notice
      tone="error"
      message="Your phone couldn’t play sound just now."
      action={{ label: 'Try again', onPress: session.startPlayback }}
    />
  );
}
