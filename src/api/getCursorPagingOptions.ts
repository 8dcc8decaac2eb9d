type Cursor = string | null;

type CursorPagingOptions<Page> = {
  queryFn: (context: { pageParam: Cursor }) => Promise<Page>;
  initialPageParam: Cursor;
  getNextPageParam: (page: Page) => Cursor;
};

/** The options of an infinite query over a route with cursor pagination. */
export function getCursorPagingOptions<Page extends { nextCursor: Cursor }>(
  fetchPage: (cursor: Cursor) => Promise<{ data: Page }>,
): CursorPagingOptions<Page> {
  return {
    queryFn: async ({ pageParam }) => (await fetchPage(pageParam)).data,
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  };
}
