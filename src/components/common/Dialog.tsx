import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { KeyboardAwareScrollView } from './KeyboardAwareScrollView';
import { ModalLayer } from './ModalLayer';

interface DialogProps {
  visible: boolean;
  onClose: () => void;
  title: string;
  message?: string;
  illustration?: ReactNode;
  /** Further content and the buttons, one of which must close the dialog. */
  children: ReactNode;
}

export function Dialog({
  visible,
  onClose,
  title,
  message,
  illustration,
  children,
}: DialogProps): ReactElement {
  return (
    <ModalLayer visible={visible} onClose={onClose} label={title} placement="center">
      <KeyboardAwareScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {illustration ? <View style={styles.illustration}>{illustration}</View> : null}
        <View style={styles.text}>
          <AppText variant="heading" role="heading" align="center">
            {title}
          </AppText>
          {message ? (
            <AppText color="onSurfaceVariant" align="center">
              {message}
            </AppText>
          ) : null}
        </View>
        {children}
      </KeyboardAwareScrollView>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: 20, paddingTop: spacing.xl },
  illustration: { alignItems: 'center' },
  text: { gap: spacing.sm, marginBottom: spacing.md },
});
