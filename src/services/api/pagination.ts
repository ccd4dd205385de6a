import type { InfiniteData } from '@tanstack/react-query';

import type { Schemas } from '@/logic/records';

export interface Page<Item> extends Omit<Schemas['PostPage'], 'results'> {
  results: Item[];
}
export type Cursor = string | null;
export type PagedData<Item> = InfiniteData<Page<Item>, Cursor>;

/** Only the cursor of `next` is used, so the token is never sent to a host named by a response. */
export function getNextCursor(page: Page<unknown>): Cursor {
  return page.next ? new URL(page.next).searchParams.get('cursor') : null;
}

export function flattenPages<Item>(data: PagedData<Item> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.results) ?? [];
}

export function mapPages<Item>(
  data: PagedData<Item>,
  mapResults: (results: Item[], pageIndex: number) => Item[],
): PagedData<Item> {
  const pages = data.pages.map((page, pageIndex) => ({
    ...page,
    results: mapResults(page.results, pageIndex),
  }));
  return { ...data, pages };
}

/** Replaces the item with the id of `item`, or adds `item` to the first page. */
export function upsertItem<Item extends { id: string }>(
  data: PagedData<Item>,
  item: Item,
): PagedData<Item> {
  if (flattenPages(data).some(({ id }) => id === item.id)) {
    return mapPages(data, (results) =>
      results.map((existingItem) => (existingItem.id === item.id ? item : existingItem)),
    );
  }
  return mapPages(data, (results, pageIndex) => (pageIndex === 0 ? [item, ...results] : results));
}

/** An item that `upsertItem` added can arrive again in a later page. */
export function removeDuplicateItems<Item extends { id: string }>(items: Item[]): Item[] {
  return [...new Map(items.map((item) => [item.id, item])).values()];
}
