import { z } from 'zod';
import type { Query } from './db/transaction.js';
import { createFieldError } from './validation.js';

export const pageQuerySchema = z.object({ cursor: z.string().max(2000).optional() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item>(itemSchema: z.ZodType<Item>, id: string) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() }).meta({ id });
}

interface PageOptions<Row> {
  /** The sort columns; together they must be unique. */
  keyColumns: (keyof Row & string)[];
  direction: 'asc' | 'desc';
  pageSize: number;
  cursor: string | undefined;
}

const keySchema = z.array(z.union([z.string(), z.number()]));

function decodeCursor(cursor: string, columnCount: number) {
  try {
    const key = keySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
    return key.length === columnCount ? key : undefined;
  } catch {
    return undefined;
  }
}

/** Sorts query and returns the rows after cursor, by keyset. */
export async function fetchPage<Row extends object>(
  query: Query<Row>,
  { keyColumns, direction, pageSize, cursor }: PageOptions<Row>,
): Promise<Page<Row>> {
  if (cursor) {
    const key = decodeCursor(cursor, keyColumns.length);
    if (!key) throw createFieldError('cursor', 'is not a nextCursor of this list');
    const columns = keyColumns.map(() => '??').join();
    const values = key.map(() => '?').join();
    const operator = direction === 'asc' ? '>' : '<';
    query.whereRaw(`(${columns}) ${operator} (${values})`, [...keyColumns, ...key]);
  }
  query.orderBy(keyColumns.map((column) => ({ column, order: direction }))).limit(pageSize + 1);

  const rows = (await query) as Row[];
  const items = rows.slice(0, pageSize);
  const lastItem = items.at(-1);
  if (!lastItem || rows.length <= pageSize) return { items, nextCursor: null };
  const lastKey = keyColumns.map((column) => lastItem[column]);
  return { items, nextCursor: Buffer.from(JSON.stringify(lastKey)).toString('base64url') };
}
