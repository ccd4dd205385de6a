import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { WelcomeIllustration } from '@/components/illustrations/WelcomeIllustration';
import { useIsShortLayout } from '@/hooks/common/useIsShortLayout';
import { spacing } from '@/theme/tokens';

export function WelcomeHeader(): ReactElement {
  const isShortLayout = useIsShortLayout();
  return (
    <View style={styles.header}>
      <View accessible role="heading" aria-label="Welcome to Sunpatch">
        <AppText variant="heading" align="center">
          Welcome to
        </AppText>
        <AppText variant="display" color="primary" align="center" maxFontSizeMultiplier={1.2}>
          sunpatch
        </AppText>
      </View>
      <WelcomeIllustration width={isShortLayout ? 180 : 320} />
      <AppText variant={isShortLayout ? 'heading' : 'title'} align="center">
        {'Make a little room,\nat '}
        <AppText variant={isShortLayout ? 'heading' : 'title'} color="primary">
          your own pace
        </AppText>
        .
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexGrow: 1, alignItems: 'center', justifyContent: 'space-evenly', gap: spacing.sm },
});
