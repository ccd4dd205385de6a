import { defineLocalValue, type LocalValue } from './localValues';
import type { RecordStore } from './recordStore';

const DRAFT_KEY_PREFIX = 'draft:';

export function defineDraft<Draft>(draftKey: string): LocalValue<Draft | undefined> {
  return defineLocalValue<Draft | undefined>(DRAFT_KEY_PREFIX + draftKey, undefined);
}

export function getDraft<Draft>(store: RecordStore, draftKey: string): Draft | undefined {
  return store.getLocalValue(defineDraft<Draft>(draftKey));
}

export function hasDraft(store: RecordStore, draftKey: string): boolean {
  return getDraft(store, draftKey) !== undefined;
}

export function removeDraft(store: RecordStore, draftKey: string): void {
  store.removeLocalValue(defineDraft(draftKey));
}

/** Stores `draft`, or removes the stored draft if `draft` equals `initialValue`. */
export function saveDraft<Draft>(
  store: RecordStore,
  draftKey: string,
  draft: Draft,
  initialValue: Draft,
): void {
  if (JSON.stringify(draft) === JSON.stringify(initialValue)) removeDraft(store, draftKey);
  else store.setLocalValue(defineDraft<Draft>(draftKey), draft);
}

/** Returns the `draftKey` of every draft. */
export function listDraftKeys(store: RecordStore): string[] {
  return Object.keys(store.state.getState().localValues)
    .filter((key) => key.startsWith(DRAFT_KEY_PREFIX))
    .map((key) => key.slice(DRAFT_KEY_PREFIX.length));
}
