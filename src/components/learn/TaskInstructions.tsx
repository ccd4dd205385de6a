import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Pill } from '@/components/common/Pill';
import { NarrationButton } from '@/components/narration/NarrationButton';
import { SupportNotice } from '@/components/support/SupportNotice';
import type { PracticeTask } from '@/data/modules';
import { spacing } from '@/theme/tokens';

export function TaskInstructions({ task }: { task: PracticeTask }): ReactElement {
  const { instructions, isUnordered, safetyNote = '' } = task;
  return (
    <>
      {safetyNote ? <SupportNotice message={safetyNote} /> : null}
      <Card style={styles.card}>
        {instructions.map((instruction, index) => (
          <View key={instruction} style={styles.row}>
            {isUnordered ? (
              <Icon name="arrow-forward-circle" size={26} color="primary" />
            ) : (
              <Pill label={String(index + 1)} tone="primary" />
            )}
            <AppText style={styles.instruction}>{instruction}</AppText>
          </View>
        ))}
      </Card>
      <NarrationButton text={[safetyNote, ...instructions].join(' ')} variant="outlined" />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  instruction: { flex: 1, marginTop: 2 },
});
