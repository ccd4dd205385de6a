import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { WelcomeIllustration } from '@/components/illustrations/WelcomeIllustration';
import { spacing } from '@/theme/tokens';

const SHORT_WINDOW_HEIGHT = 740;

export function WelcomeHeader(): ReactElement {
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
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
      <WelcomeIllustration width={isShortWindow ? 180 : 320} />
      <AppText variant={isShortWindow ? 'heading' : 'title'} align="center">
        {'Make a little room,\nat '}
        <AppText variant={isShortWindow ? 'heading' : 'title'} color="primary">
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
