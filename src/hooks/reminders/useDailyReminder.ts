import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useToast } from '@/components/common/ToastProvider';
import { useProfile } from '@/hooks/useProfile';
import { useServices } from '@/hooks/useServices';

import { useNotificationPermission } from './useNotificationPermission';

/** Keeps the device's reminder equal to the profile's `reminderTime`. Mount it once. */
export function useDailyReminder(): void {
  const { notifier } = useServices();
  const { showToast } = useToast();
  const { reminderTime } = useProfile();
  const { permission, wasRequested, requestPermission } = useNotificationPermission();

  const { mutate: updateSchedule } = useMutation({
    mutationFn: (time: string | null) =>
      time === null ? notifier.cancel() : notifier.scheduleDaily(time),
    // Mutations that share a scope run in order, so the latest time is applied last.
    scope: { id: 'dailyReminder' },
    onError: () =>
      showToast('We couldn’t update your reminder. We’ll try again when Sunpatch next starts.'),
  });

  const scheduledTime = permission === 'granted' ? reminderTime : null;
  const isPermissionKnown = permission !== undefined;
  useEffect(() => {
    if (isPermissionKnown) updateSchedule(scheduledTime);
  }, [isPermissionKnown, scheduledTime, updateSchedule]);

  const shouldRequest = reminderTime !== null && permission === 'requestable' && !wasRequested;
  useEffect(() => {
    if (shouldRequest) requestPermission();
  }, [shouldRequest, requestPermission]);
}
