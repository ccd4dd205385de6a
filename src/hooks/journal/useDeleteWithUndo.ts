import { useToast } from '@/components/common/ToastProvider';
import { useRecordStore } from '@/hooks/useRecords';
import type { RecordOf, RecordType } from '@/logic/records';

/** Returns a function that deletes a record and shows `toastMessage` with an Undo action. */
export function useDeleteWithUndo<Type extends RecordType>(
  type: Type,
  toastMessage: string,
): (record: RecordOf<Type>) => void {
  const store = useRecordStore();
  const { showToast } = useToast();
  return (record) => {
    store.deleteRecord(type, record.id);
    showToast(toastMessage, { label: 'Undo', onPress: () => store.saveRecord(type, record) });
  };
}
