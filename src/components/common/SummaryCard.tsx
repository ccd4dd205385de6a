import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  SpotIllustration,
  type SpotIllustrationName,
} from '@/components/illustrations/SpotIllustration';
import { useIsNarrowLayout } from '@/hooks/common/useIsNarrowLayout';
import { spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { Card } from './Card';

interface SummaryCardProps {
  title: string;
  message: string;
  illustration: SpotIllustrationName;
}

/** The pink card at the top of a screen. A narrow layout omits the illustration. */
export function SummaryCard({ title, message, illustration }: SummaryCardProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  return (
    <Card variant="accent" style={styles.card}>
      <View style={styles.text}>
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        <AppText color="onSurfaceVariant">{message}</AppText>
      </View>
      {!isNarrow && <SpotIllustration name={illustration} width={104} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, gap: spacing.xs },
});
