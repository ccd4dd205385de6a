import { useToast } from '@/components/common/ToastProvider';
import type { RecordType } from '@/logic/records';
import type { RecordInput } from '@/storage/recordStore';

import { useRecordStore } from './useRecords';

type UndoableDelete = <Type extends RecordType>(
  type: Type,
  record: RecordInput<Type>,
  toastMessage: string,
) => void;

/** Returns a function that deletes a record and shows a toast whose Undo restores it. */
export function useUndoableDelete(): UndoableDelete {
  const store = useRecordStore();
  const { showToast } = useToast();
  return (type, record, toastMessage) => {
    store.deleteRecord(type, record.id);
    showToast(toastMessage, { label: 'Undo', onPress: () => store.saveRecord(type, record) });
  };
}
