import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { RowText } from '@/components/common/RowText';
import { ValueBar } from '@/components/common/ValueBar';
import { formatUnlockRule, type ModuleProgress } from '@/logic/learn/moduleProgress';
import { spacing } from '@/theme/tokens';

import { MODULE_APPEARANCES } from './moduleAppearance';

export function ModuleCard({ progress }: { progress: ModuleProgress }): ReactElement {
  const { cbtModule, status, completionPercent } = progress;
  const isLocked = status === 'locked';
  const lockCaption = formatUnlockRule(cbtModule);
  const statusLabel = isLocked ? `${lockCaption}, locked` : `${completionPercent}% complete`;
  return (
    <Card
      aria-label={`${cbtModule.title}, ${statusLabel}`}
      onPress={() => router.navigate(`/learn/modules/${cbtModule.id}`)}
      style={styles.card}
    >
      {isLocked ? (
        <>
          <IconTile icon="lock-closed" />
          <RowText title={cbtModule.title} caption={lockCaption} />
        </>
      ) : (
        <>
          <IconTile {...MODULE_APPEARANCES[cbtModule.id]} />
          <View style={styles.details}>
            <AppText variant="bodyStrong">{cbtModule.title}</AppText>
            <ValueBar value={completionPercent} unit="%" />
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  details: { flex: 1 },
});
