import type { InfiniteData } from '@tanstack/react-query';
import type { PostPage } from './schema';

export type Cursor = string | undefined;
export type Page<Item> = Omit<PostPage, 'items'> & { items: Item[] };
export type Pages<Item> = InfiniteData<Page<Item>>;

/** The useInfiniteQuery options that all paged lists share. */
export const pagingOptions = {
  initialPageParam: undefined as Cursor,
  getNextPageParam: <Item>(page: Page<Item>) => page.nextCursor,
};

export async function fetchAllPages<Item>(
  fetchPage: (cursor: Cursor) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: Cursor;
  do {
    const page = await fetchPage(cursor);
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}

export function flattenPages<Item>(data: Pages<Item>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

export function mapPages<Item>(
  data: Pages<Item>,
  mapItems: (items: Item[], pageIndex: number) => Item[],
): Pages<Item> {
  return {
    ...data,
    pages: data.pages.map((page, index) => ({ ...page, items: mapItems(page.items, index) })),
  };
}

/** Adds newItem at the start of the first page, unless a page already holds its id. */
export function prependItem<Item extends { id: string }>(
  data: Pages<Item>,
  newItem: Item,
): Pages<Item> {
  if (flattenPages(data).some((item) => item.id === newItem.id)) return data;
  return mapPages(data, (items, pageIndex) => (pageIndex === 0 ? [newItem, ...items] : items));
}

export function updateItem<Item extends { id: string }>(
  items: Item[],
  id: string,
  update: (item: Item) => Item,
): Item[] {
  return items.map((item) => (item.id === id ? update(item) : item));
}

export function keepFirstPage<Item>(data: Pages<Item>): Pages<Item> {
  return { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
}

export function removeItem<Item extends { id: string }>(
  data: Pages<Item>,
  id: string,
): Pages<Item> {
  return mapPages(data, (items) => items.filter((item) => item.id !== id));
}
