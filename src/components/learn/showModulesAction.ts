import { router } from 'expo-router';

import type { ButtonAction } from '@/components/common/Button';

export const SHOW_MODULES_ACTION: ButtonAction = {
  label: 'See my modules',
  onPress: () => router.dismissTo('/learn'),
};
