import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET, spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { navigateBack } from './navigateBack';

export interface ScreenHeaderProps {
  title: string;
  /** The header of a tab: a larger title and no back button. */
  largeTitle?: boolean;
  onBack?: () => void;
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  largeTitle = false,
  onBack = navigateBack,
  actions,
}: ScreenHeaderProps): ReactElement {
  return (
    <View style={[styles.header, largeTitle && styles.largeHeader]}>
      {!largeTitle && <IconButton icon="chevron-back" label="Back" onPress={onBack} />}
      <AppText
        variant={largeTitle ? 'title' : 'heading'}
        role={title ? 'heading' : undefined}
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
        style={largeTitle ? styles.largeTitle : styles.title}
      >
        {title}
      </AppText>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  largeHeader: { flexWrap: 'wrap', alignContent: 'center' },
  title: { flex: 1, marginLeft: spacing.xs },
  largeTitle: { flexGrow: 1 },
});
