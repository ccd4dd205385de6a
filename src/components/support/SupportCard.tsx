import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import type { IconName } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import type { ListRowContent } from '@/components/common/ListRow';
import { RowText } from '@/components/common/RowText';
import { spacing } from '@/theme/tokens';

interface SupportCardProps extends ListRowContent {
  icon: IconName;
  children?: ReactNode;
}

export function SupportCard({
  title,
  caption,
  icon,
  pastel,
  children,
}: SupportCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile icon={icon} pastel={pastel} />
        <RowText title={title} caption={caption} />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
