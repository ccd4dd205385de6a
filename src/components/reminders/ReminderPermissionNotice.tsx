import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_PADDING } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { useNotificationPermission } from '@/hooks/reminders/useNotificationPermission';
import { useServices } from '@/hooks/useServices';

/** Explains why the reminder cannot be delivered. Renders nothing once permission is granted. */
export function ReminderPermissionNotice(): ReactNode {
  const { notifier } = useServices();
  const { permission, requestPermission } = useNotificationPermission();

  if (permission === undefined || permission === 'granted') return null;
  const action =
    permission === 'blocked'
      ? { label: 'Open settings', onPress: () => void notifier.openSystemSettings() }
      : { label: 'Allow notifications', onPress: requestPermission };
  return (
    <View style={styles.container}>
      <Notice
        icon="notifications-off"
        title="Notifications are off"
        message="Your reminder can’t appear until this phone allows notifications from Sunpatch."
        action={action}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { padding: CARD_PADDING, paddingTop: 0 } });
