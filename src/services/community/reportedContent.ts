import { defineLocalValue } from '@/storage/localValues';
import type { RecordStore } from '@/storage/recordStore';

const MAX_REPORTED_ID_COUNT = 200;

/** Ids of the posts and replies that were reported from this device, oldest first. */
export const reportedIdsValue = defineLocalValue<readonly string[]>('reportedContentIds', []);

export function addReportedId(store: RecordStore, contentId: string): void {
  const reportedIds = [...store.getLocalValue(reportedIdsValue), contentId];
  store.setLocalValue(reportedIdsValue, reportedIds.slice(-MAX_REPORTED_ID_COUNT));
}
