import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/theme/colors';

import { AppText } from './AppText';

interface RowTextProps {
  title: string;
  caption?: string;
  titleColor?: ColorName;
}

/** A title and caption that fill the remaining width of a row. */
export function RowText({ title, caption, titleColor }: RowTextProps): ReactElement {
  return (
    <View style={styles.text}>
      <AppText variant="bodyStrong" color={titleColor}>
        {title}
      </AppText>
      {caption ? (
        <AppText variant="caption" color="onSurfaceVariant">
          {caption}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
