import { sendSMSAsync } from 'expo-sms';

import type { TextMessages } from '@/services/device/textMessages';

/** Uses the native composer, because an `sms:` URL has no portable syntax for a message body. */
export function createExpoTextMessages(): TextMessages {
  return {
    async composeMessage(phoneNumber, body) {
      await sendSMSAsync(phoneNumber, body);
    },
  };
}
