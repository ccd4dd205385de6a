import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import type { ListRowContent } from '@/components/common/ListRow';
import { RowText } from '@/components/common/RowText';
import { spacing } from '@/theme/tokens';

type ContactCardProps = Required<ListRowContent> & { children?: ReactNode };

export function ContactCard({
  title,
  caption,
  icon,
  pastel,
  children,
}: ContactCardProps): ReactElement {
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
