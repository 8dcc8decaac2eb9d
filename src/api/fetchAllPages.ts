const MAX_PAGE_SIZE = 100;

type Page<Item> = { items: Item[]; nextCursor: string | null };
type PageQuery = { cursor: string | null; limit: number };

/** Fetches a whole list. For lists that grow with one user's activity, not with a community's. */
export async function fetchAllPages<Item>(
  fetchPage: (query: PageQuery) => Promise<{ data: Page<Item> }>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | null = null;
  do {
    const { data: page } = await fetchPage({ cursor, limit: MAX_PAGE_SIZE });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}
