import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button, type ButtonAction } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import type { IconName } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import type { PastelName } from '@/theme/colors';
import { spacing } from '@/theme/tokens';

interface InsightCardProps {
  title: string;
  icon: IconName;
  pastel: PastelName;
  /** The chart. */
  children?: ReactNode;
  /** The text alternative of the chart, or the empty state if there is no data. */
  summary?: string;
  action?: ButtonAction;
}

export function InsightCard({
  title,
  icon,
  pastel,
  children,
  summary,
  action,
}: InsightCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile icon={icon} pastel={pastel} size={38} />
        <AppText variant="button" role="heading" style={styles.title}>
          {title}
        </AppText>
      </View>
      {children}
      {summary !== undefined && (
        <AppText variant="caption" color="onSurfaceVariant">
          {summary}
        </AppText>
      )}
      {action && <Button variant="tonal" {...action} style={styles.action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  action: { alignSelf: 'flex-start' },
});
