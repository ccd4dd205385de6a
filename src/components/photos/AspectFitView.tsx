import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { fitSize, type Size } from '@/logic/photos/geometry';

interface AspectFitViewProps {
  /** Only its aspect ratio is used. */
  contentSize: Size;
  children: (size: Size) => ReactNode;
}

/** Takes the remaining space and centres the largest box with the aspect ratio of `contentSize`. */
export function AspectFitView({ contentSize, children }: AspectFitViewProps): ReactElement {
  const [bounds, setBounds] = useState<Size>({ width: 0, height: 0 });
  const size = fitSize(contentSize, bounds);
  return (
    <View style={styles.container} onLayout={(event) => setBounds(event.nativeEvent.layout)}>
      <View style={[styles.content, size]}>{children(size)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  content: { position: 'absolute' },
});
