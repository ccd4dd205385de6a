import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { createContext, use, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  KeyboardAvoidingView,
  View,
  type ScrollViewInstance,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook } from '@/theme/createStyleHook';
import { MAX_CONTENT_WIDTH, screenContentStyle, spacing } from '@/theme/tokens';

import { DoubleTapGuard } from './DoubleTapGuard';
import { FooterFade } from './FooterFade';
import { KeyboardAwareScrollView } from './KeyboardAwareScrollView';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ToastOutlet } from './ToastOutlet';
import { useIsCoveredByModal } from './useModalPresentation';

interface ScreenProps extends Partial<ScreenHeaderProps> {
  children: ReactNode;
  /** Fixed content below the title row, or instead of it when `title` is omitted. */
  header?: ReactNode;
  /** Fixed content above the keyboard and the bottom inset. */
  footer?: ReactNode;
  /** Drawn behind the whole screen, safe areas included. */
  background?: ReactNode;
  /** False gives an unpadded body that fills the screen, for a virtualised list. */
  scrollable?: boolean;
  scrollRef?: Ref<ScrollViewInstance | null>;
  contentStyle?: StyleProp<ViewStyle>;
}

/** True when a bar below the screen already pads for the bottom inset, as the tab bar does. */
export const BottomBarContext = createContext(false);

export function Screen({
  children,
  title,
  header,
  footer,
  background,
  scrollable = true,
  scrollRef,
  contentStyle,
  ...headerProps
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = use(BottomBarContext) || isAboveTabBar ? 0 : insets.bottom;
  // Android detaches the list rows that a keyboard clips, which closes a modal rendered by one.
  const isCoveredByModal = useIsCoveredByModal();

  return (
    // The keyboard covers the bottom inset, so the negative offset subtracts it from the padding.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={!isCoveredByModal}
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      {background}
      <View
        role="main"
        style={[styles.column, { paddingTop: insets.top, paddingBottom: bottomInset }]}
      >
        <View style={styles.header}>
          {title !== undefined && <ScreenHeader title={title} {...headerProps} />}
          {header}
        </View>
        <View style={styles.body}>
          {scrollable ? (
            <KeyboardAwareScrollView
              ref={scrollRef}
              tabIndex={0}
              contentContainerStyle={[screenContentStyle, contentStyle]}
            >
              {children}
            </KeyboardAwareScrollView>
          ) : (
            <View style={[styles.body, contentStyle]}>{children}</View>
          )}
          {footer && scrollable ? <FooterFade /> : null}
          <ToastOutlet />
        </View>
        {footer ? (
          <View style={styles.footer}>
            {footer}
            <DoubleTapGuard />
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  header: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  body: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
}));
