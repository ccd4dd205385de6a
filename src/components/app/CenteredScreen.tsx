import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Screen } from '@/components/common/Screen';

export function CenteredScreen({ children }: { children: ReactNode }): ReactElement {
  return <Screen contentStyle={styles.content}>{children}</Screen>;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});
