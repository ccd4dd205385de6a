import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { useIsNarrowLayout } from '@/components/common/useIsNarrowLayout';
import { spacing } from '@/theme/tokens';

const TOOLS = [
  { title: 'Sorting practice', path: '/practice/sorting', icon: 'file-tray-full', pastel: 'peach' },
  { title: 'Pause before acquiring', path: '/practice/pause', icon: 'pause', pastel: 'lilac' },
] as const;

export function PracticeTools(): ReactElement {
  const isNarrow = useIsNarrowLayout();
  return (
    <View style={[styles.tools, !isNarrow && styles.row]}>
      {TOOLS.map(({ title, path, icon, pastel }) => (
        <Card
          key={path}
          aria-label={title}
          onPress={() => router.push(path)}
          style={[styles.tool, !isNarrow && styles.flexible]}
        >
          <IconTile icon={icon} pastel={pastel} />
          <AppText variant="label" style={styles.flexible}>
            {title}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { gap: spacing.md },
  row: { flexDirection: 'row' },
  tool: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingRight: spacing.xs,
  },
  flexible: { flex: 1 },
});
