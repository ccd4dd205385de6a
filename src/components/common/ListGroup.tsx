import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '@/theme/createStyleHook';
import { spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { Card } from './Card';

interface ListGroupProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

export function ListGroup({ title, footnote, children }: ListGroupProps): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {title ? (
        <AppText variant="label" color="onSurfaceVariant" role="heading" style={styles.title}>
          {title}
        </AppText>
      ) : null}
      <Card padded={false}>
        {rows.map((row, rowIndex) => (
          <View key={row.key} style={styles.row}>
            {rowIndex > 0 && <View style={styles.divider} />}
            {row}
          </View>
        ))}
      </Card>
      {footnote ? (
        <AppText variant="caption" color="onSurfaceVariant" style={styles.footnote}>
          {footnote}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  group: { gap: spacing.sm },
  title: { marginTop: spacing.sm, marginHorizontal: spacing.xs },
  footnote: { marginHorizontal: spacing.xs },
  // A row that renders nothing has zero height, which clips its divider.
  row: { overflow: 'hidden' },
  divider: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    height: 1,
    backgroundColor: colors.outline,
  },
}));
