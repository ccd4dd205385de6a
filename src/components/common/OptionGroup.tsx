import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { spacing } from '@/theme/tokens';

interface OptionGroupProps {
  /** The accessible name of the group. */
  label: string;
  gap?: keyof typeof spacing;
  children: ReactNode;
}

/** A radio group of OptionCards. */
export function OptionGroup({ label, gap = 'sm', children }: OptionGroupProps): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={{ gap: spacing[gap] }}>
      {children}
    </View>
  );
}
