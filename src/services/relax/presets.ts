import type { FocusSettings } from '@/logic/relax/focusSettings';
import { createId } from '@/services/ids';
import type { RecordStore } from '@/storage/recordStore';

export function addFocusPreset(store: RecordStore, name: string, settings: FocusSettings): void {
  store.saveRecord('focusPreset', {
    ...settings,
    id: createId(),
    name,
    createdAt: new Date().toISOString(),
  });
}
