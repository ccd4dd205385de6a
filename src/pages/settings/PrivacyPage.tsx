import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { Screen } from '@/components/common/Screen';
import { PRIVACY_SECTIONS } from '@/data/privacy';
import { spacing } from '@/theme/tokens';

export function PrivacyPage(): ReactElement {
  return (
    <Screen title="Who can see what">
      {PRIVACY_SECTIONS.map(({ title, icon, pastel, paragraphs }) => (
        <Card key={title}>
          <View style={styles.header}>
            <IconTile icon={icon} pastel={pastel} size={40} />
            <AppText variant="heading" role="heading" style={styles.title}>
              {title}
            </AppText>
          </View>
          {paragraphs.map((paragraph) => (
            <AppText key={paragraph}>{paragraph}</AppText>
          ))}
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
