/** Infinite query options for the API's lists, which are paged by cursor. */
export const CURSOR_PAGING = {
  getNextPageParam: <Page extends { nextCursor: null | string }>(page: Page): Page['nextCursor'] =>
    page.nextCursor,
  initialPageParam: null as null | string,
};

export function listPageItems<Item>(data: undefined | { pages: { items: Item[] }[] }): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}
