import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import uniqBy from 'lodash/uniqBy';

export interface Identifiable {
  id: string;
}

interface LoadedItems<Item> {
  items: Item[];
  /** Includes the pages that are not loaded. */
  totalCount: number;
}

interface ItemPage<Item> extends LoadedItems<Item> {
  nextCursor: string | null;
}

export type PagedQuery<Item> = UseInfiniteQueryResult<LoadedItems<Item>>;

/** Loads a cursor-paged list, again each time that the screen gets the focus. */
export function usePagedQuery<Item extends Identifiable>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<ItemPage<Item>>,
): PagedQuery<Item> {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: joinPages<Item>,
    enabled: useIsFocused(),
  });
}

/** Removes an item from a cached list, so that the list is right before its refetch ends. */
export function removePagedItem(queryClient: QueryClient, queryKey: QueryKey, id: string): void {
  queryClient.setQueryData<InfiniteData<ItemPage<Identifiable>>>(queryKey, (data) => {
    if (!data || !joinPages(data).items.some((item) => item.id === id)) return data;
    const pages = data.pages.map((page) => ({
      ...page,
      items: page.items.filter((item) => item.id !== id),
      totalCount: page.totalCount - 1,
    }));
    return { ...data, pages };
  });
}

function joinPages<Item extends Identifiable>({
  pages,
}: InfiniteData<ItemPage<Item>>): LoadedItems<Item> {
  const items = pages.flatMap((page) => page.items);
  // An item whose sort key changes between two requests is on both pages.
  return { items: uniqBy(items, 'id'), totalCount: pages.at(-1)?.totalCount ?? 0 };
}
