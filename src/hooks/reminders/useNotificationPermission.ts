import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useToast } from '@/components/common/ToastProvider';
import { useLocalValue } from '@/hooks/useLocalValue';
import { useRecordStore } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import type { NotificationPermission } from '@/services/device/notifier';
import { defineLocalValue } from '@/storage/localValues';

const QUERY_KEY = ['notificationPermission'];

const wasRequestedValue = defineLocalValue('wasNotificationPermissionRequested', false);

interface NotificationPermissionState {
  /** Undefined until the device has answered. */
  permission: NotificationPermission | undefined;
  /** Whether this member has been shown the system prompt on this device. */
  wasRequested: boolean;
  requestPermission: () => void;
}

/** The permission is read again on return to the app, so it follows the system settings. */
export function useNotificationPermission(): NotificationPermissionState {
  const { notifier } = useServices();
  const { showToast } = useToast();
  const store = useRecordStore();
  const queryClient = useQueryClient();
  const wasRequested = useLocalValue(wasRequestedValue);

  const { data: permission, isError } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => notifier.getPermission(),
    gcTime: 0,
  });
  const { mutate: requestPermission } = useMutation({
    mutationFn: () => notifier.requestPermission(),
    onMutate: () => store.setLocalValue(wasRequestedValue, true),
    onSuccess: (result) => queryClient.setQueryData(QUERY_KEY, result),
    onError: () => showToast('We couldn’t turn on notifications. Please try again in Settings.'),
  });

  // After a failed read, `requestable` makes Settings show that the reminder is not active.
  return { permission: isError ? 'requestable' : permission, wasRequested, requestPermission };
}
