import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { ButtonAction } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';

export const SUPPORT_ACTION: ButtonAction = {
  label: 'Open Support',
  onPress: () => router.navigate('/support'),
};

export function SupportNotice({ message }: { message: string }): ReactElement {
  return <Notice icon="help-buoy" message={message} action={SUPPORT_ACTION} />;
}
