import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { useToday } from '@/hooks/useToday';
import { formatDayLabel, type LocalDate } from '@/logic/dates';
import { screenContentStyle, spacing } from '@/theme/tokens';

import { AppText } from './AppText';

interface DatedListProps<Item> {
  /** Ordered by `entryDate`. */
  items: Item[];
  renderItem: (item: Item) => ReactElement;
  emptyState: ReactElement;
  header?: ReactElement;
}

/**
 * A virtualised list with a heading above the first item of each date. SectionList would iterate
 * over every date for each row that it renders.
 */
export function DatedList<Item extends { id: string; entryDate: LocalDate }>({
  items,
  renderItem,
  emptyState,
  header,
}: DatedListProps<Item>): ReactElement {
  const today = useToday();
  return (
    <FlatList
      data={items}
      renderItem={({ item, index }) => (
        <>
          {item.entryDate !== items[index - 1]?.entryDate && (
            <AppText variant="label" color="onSurfaceVariant" role="heading" style={styles.date}>
              {formatDayLabel(item.entryDate, today)}
            </AppText>
          )}
          {renderItem(item)}
        </>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      initialNumToRender={8}
      windowSize={7}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={screenContentStyle}
    />
  );
}

const styles = StyleSheet.create({
  date: { marginHorizontal: spacing.xs, marginTop: spacing.xs, marginBottom: spacing.sm },
});
