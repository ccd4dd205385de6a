import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { FocusSessionContext } from '@/hooks/relax/useFocusSession';
import { useRecordStore } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import { subscribeToNarration } from '@/services/narration/narrator';
import { createFocusSession } from '@/services/relax/focusSession';
import { focusSettingsValue, persistFocusSettings } from '@/services/relax/storedSettings';
import { persistTimerState, readTimerState } from '@/services/relax/storedTimer';

/** Provides the signed-in member's FocusSession. Unmounting it, as sign-out does, stops playback. */
export function RelaxProvider({ children }: { children: ReactNode }): ReactElement {
  const { audio } = useServices();
  const store = useRecordStore();
  const [session] = useState(() =>
    createFocusSession(audio, {
      ...store.getLocalValue(focusSettingsValue),
      ...readTimerState(store),
    }),
  );

  useEffect(() => persistFocusSettings(session, store), [session, store]);
  useEffect(() => persistTimerState(session, store), [session, store]);
  useEffect(() => subscribeToNarration(session.setIsNarrating), [session]);
  useEffect(() => () => session.stopPlayback(), [session]);

  return <FocusSessionContext value={session}>{children}</FocusSessionContext>;
}
