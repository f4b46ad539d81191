import type { Page } from '../../src/pagination.js';
import type { TestUser } from './factories.js';

/** Follows nextCursor to the end of a list, and returns field of each item, grouped by page. */
export async function fetchAllPages(user: TestUser, path: string, field: string) {
  const pages: unknown[][] = [];
  let cursor: string | undefined;
  do {
    const response = await user.api.get(path).query({ cursor }).expect(200);
    const page: Page<Record<string, unknown>> = response.body;
    pages.push(page.items.map((item) => item[field]));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return pages;
}
