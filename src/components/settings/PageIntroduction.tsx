import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';

/** An illustrated heading. The wrapper stops EmptyState from filling the screen. */
export function PageIntroduction(props: ComponentProps<typeof EmptyState>): ReactElement {
  return (
    <View>
      <EmptyState {...props} />
    </View>
  );
}
