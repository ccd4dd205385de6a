import {
  useInfiniteQuery,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import {
  flattenPages,
  getNextCursor,
  type Cursor,
  type Page,
  type PagedData,
} from '@/services/api/pagination';

import { useApi } from './useMember';

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  path: string;
  params?: object;
  /** Shown until the first response, and kept if the request fails. */
  initialItems?: Item[];
  /** Must be a stable reference. */
  selectItems?: (data: PagedData<Item>) => Item[];
}

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

/** Queries a cursor-paginated list. Its `data` holds the items of every loaded page. */
export function usePagedQuery<Item>({
  queryKey,
  path,
  params,
  initialItems,
  selectItems = flattenPages,
}: PagedQueryOptions<Item>): PagedQuery<Item> {
  const api = useApi();
  return useInfiniteQuery<Page<Item>, Error, Item[], QueryKey, Cursor>({
    queryKey,
    queryFn: async ({ pageParam: cursor }) =>
      (await api.get<Page<Item>>(path, { params: { ...params, cursor } })).data,
    initialPageParam: null,
    getNextPageParam: getNextCursor,
    initialData: initialItems?.length
      ? { pages: [{ results: initialItems, next: null }], pageParams: [null] }
      : undefined,
    initialDataUpdatedAt: 0,
    select: selectItems,
  });
}
