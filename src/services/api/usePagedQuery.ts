import {
  type InfiniteData,
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

interface Page<Item> {
  items: Item[];
  nextCursor?: string;
}

/** Its `data` is the items of all loaded pages. */
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

interface Options<Item> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>;
  enabled?: boolean;
  /** Shows the items of the previous queryKey while a new one loads. */
  retainsPreviousItems?: boolean;
}

function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

export function usePagedQuery<Item>({
  queryKey,
  fetchPage,
  enabled,
  retainsPreviousItems,
}: Options<Item>): PagedQuery<Item> {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    select: flattenPages<Item>,
    placeholderData: retainsPreviousItems ? keepPreviousData : undefined,
    enabled,
  });
}
