import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { KeyboardAwareScrollView } from './KeyboardAwareScrollView';
import { ModalLayer } from './ModalLayer';

interface BottomSheetProps {
  visible: boolean;
  onClose: () => void;
  title: string;
  children: ReactNode;
  footer?: ReactNode;
  /** False leaves scrolling to a virtualised list in `children`. */
  scrollable?: boolean;
}

export function BottomSheet({
  visible,
  onClose,
  title,
  children,
  footer,
  scrollable = true,
}: BottomSheetProps): ReactElement {
  return (
    <ModalLayer visible={visible} onClose={onClose} label={title} placement="bottom">
      <View style={styles.header}>
        <AppText
          variant="heading"
          role="heading"
          numberOfLines={3}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </AppText>
        <IconButton icon="close" label="Close" onPress={onClose} />
      </View>
      {scrollable ? (
        <KeyboardAwareScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.content, styles.listContainer]}>{children}</View>
      )}
      {footer ? <View style={styles.content}>{footer}</View> : null}
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1, minWidth: 0 },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  listContainer: { flexShrink: 1 },
});
