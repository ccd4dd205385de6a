import type { SpeechOptions } from '@/services/device/speech';
import { defineLocalValue } from '@/storage/localValues';
import type { RecordStore } from '@/storage/recordStore';

/** Not synced, because each device has its own voices. */
export const narrationSettingsValue = defineLocalValue<SpeechOptions>('narrationSettings', {
  voiceId: null,
  rate: 1,
});

export function updateNarrationSettings(store: RecordStore, changes: Partial<SpeechOptions>): void {
  const settings = store.getLocalValue(narrationSettingsValue);
  store.setLocalValue(narrationSettingsValue, { ...settings, ...changes });
}
