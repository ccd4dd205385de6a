import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { FlatList, RefreshControl, StyleSheet } from 'react-native';

import { useIsOnline } from '@/hooks/useIsOnline';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import { getErrorMessage } from '@/services/api/errors';
import { useTheme } from '@/theme/ThemeProvider';
import { screenContentStyle, spacing } from '@/theme/tokens';

import { Notice } from './Notice';
import { QueryErrorState } from './QueryErrorState';
import { Skeleton } from './Skeleton';

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  /** Defaults to every loaded item. */
  items?: Item[];
  getKey: (item: Item) => string | number;
  renderItem: (item: Item) => ReactElement;
  header?: ReactNode;
  emptyState: ReactElement;
  loadingLabel: string;
  /** Uses a smaller error state, for a list below a large header. */
  compact?: boolean;
  /** Called after a pull to refresh has refetched `query`. */
  onRefreshed?: () => void;
  ref?: Ref<FlatList<Item>>;
}

/** A virtualised list with endless scroll, pull to refresh, and loading, error and offline states. */
export function PagedList<Item>({
  query,
  items = query.data,
  getKey,
  renderItem,
  header,
  emptyState,
  loadingLabel,
  compact,
  onRefreshed,
  ref,
}: PagedListProps<Item>): ReactElement {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
    onRefreshed?.();
  }

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  function renderRetryNotice(onRetry: () => void): ReactElement {
    const action = { label: 'Try again', onPress: onRetry };
    return <Notice tone="error" message={getErrorMessage(query.error)} action={action} />;
  }

  function renderStaleNotice(): ReactElement | null {
    if (!query.data) return null;
    if (!isOnline) {
      return <Notice tone="offline" message="You’re offline. This is what we last loaded." />;
    }
    return query.isRefetchError ? renderRetryNotice(() => void refreshList()) : null;
  }

  function renderEmptyList(): ReactElement {
    if (query.data) return emptyState;
    if (query.isError) return <QueryErrorState query={query} compact={compact} />;
    return <Skeleton label={loadingLabel} lineCount={3} />;
  }

  function renderFooter(): ReactElement | null {
    if (query.isFetchingNextPage) return <Skeleton label="Loading more" cardCount={1} />;
    return query.isFetchNextPageError ? renderRetryNotice(loadNextPage) : null;
  }

  const staleNotice = renderStaleNotice();
  return (
    <FlatList
      ref={ref}
      data={items}
      keyExtractor={(item) => String(getKey(item))}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={
        staleNotice || header ? (
          <>
            {staleNotice}
            {header}
          </>
        ) : undefined
      }
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={renderEmptyList()}
      ListFooterComponent={renderFooter() ?? undefined}
      // After a failure only the retry button loads the page, or the request would repeat endlessly.
      onEndReached={query.isFetchNextPageError ? undefined : loadNextPage}
      onEndReachedThreshold={1.5}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={() => void refreshList()}
          tintColor={colors.primary}
          colors={[colors.primary]}
          progressBackgroundColor={colors.surface}
        />
      }
      initialNumToRender={6}
      windowSize={9}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={screenContentStyle}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md } });
