import { shallow } from 'zustand/vanilla/shallow';

import { DEFAULT_FOCUS_SETTINGS, type FocusSettings } from '@/logic/relax/focusSettings';
import { defineLocalValue } from '@/storage/localValues';
import type { RecordStore } from '@/storage/recordStore';

import type { FocusSession, FocusSessionState } from './focusSession';

export const focusSettingsValue = defineLocalValue('focusSettings', DEFAULT_FOCUS_SETTINGS);
export const isBreathingGuideEnabledValue = defineLocalValue('isBreathingGuideEnabled', false);

export function selectFocusSettings({
  sounds,
  timerMinutes,
  sceneId,
}: FocusSessionState): FocusSettings {
  return { sounds, timerMinutes, sceneId };
}

/** Stores each change to the settings of `session`. Returns the unsubscribe function. */
export function persistFocusSettings(session: FocusSession, store: RecordStore): () => void {
  return session.store.subscribe((state) => {
    const settings = selectFocusSettings(state);
    if (!shallow(settings, store.getLocalValue(focusSettingsValue))) {
      store.setLocalValue(focusSettingsValue, settings);
    }
  });
}
