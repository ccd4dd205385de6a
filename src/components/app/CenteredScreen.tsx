import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Screen } from '@/components/common/Screen';

interface CenteredScreenProps {
  children: ReactNode;
  footer?: ReactNode;
}

export function CenteredScreen(props: CenteredScreenProps): ReactElement {
  return <Screen {...props} contentStyle={styles.content} />;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});
