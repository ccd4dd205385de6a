import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { spacing } from '@/theme/tokens';

const TOOLS = [
  {
    title: 'Sorting',
    caption: 'practice',
    path: '/practice/sorting',
    icon: 'file-tray-full',
    pastel: 'peach',
  },
  {
    title: 'Pause',
    caption: 'before acquiring',
    path: '/practice/pause',
    icon: 'pause',
    pastel: 'lilac',
  },
] as const;

export function PracticeTools(): ReactElement {
  return (
    <View style={styles.tools}>
      {TOOLS.map(({ title, caption, path, icon, pastel }) => (
        <Card
          key={path}
          aria-label={`${title} ${caption}`}
          onPress={() => router.push(path)}
          style={styles.tool}
        >
          <IconTile icon={icon} pastel={pastel} size={40} />
          <View>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="caption" color="onSurfaceVariant">
              {caption}
            </AppText>
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tool: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', padding: spacing.md },
});
