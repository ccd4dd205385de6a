import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Notice } from '@/components/common/Notice';

const MIN_NOTICE_SEVERITY = 3;

export function SafetyNotice({ severity }: { severity: number | null }): ReactNode {
  if (severity !== null && severity < MIN_NOTICE_SEVERITY) return null;
  return (
    <Notice
      icon="heart"
      title="Some things need a second person"
      message="Leave tall or unsteady piles, mould, waste and anything sharp, and don’t climb. Help is there for those, and for worries about a person, a pet or keeping your home."
      action={{ label: 'Find support', onPress: () => router.navigate('/support') }}
    />
  );
}
