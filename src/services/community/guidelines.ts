import type { RecordStore } from '@/storage/recordStore';

const GUIDELINES_ID = 'guidelines';

export function hasAcceptedGuidelines(store: RecordStore): boolean {
  return store.getRecord('guidelinesAcceptance', GUIDELINES_ID) !== undefined;
}

export function acceptGuidelines(store: RecordStore): void {
  const acceptedAt = new Date().toISOString();
  store.saveRecord('guidelinesAcceptance', { id: GUIDELINES_ID, acceptedAt });
}
