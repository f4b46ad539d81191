import { toCamelCaseKeys } from 'es-toolkit';
import { setImmediate } from 'node:timers/promises';
import type { Context } from '../../context.js';
import { readPhotoFile } from '../media/files.js';
import { createMessageDataset, DATASETS, type Dataset } from './datasets.js';
import type { ZipEntry } from './write-zip.js';

/** Holds no transaction and no open file between two entries, so a reader can stop at any time. */
export async function* readExportEntries(
  context: Context,
  userId: string,
): AsyncGenerator<ZipEntry> {
  const createJsonEntry = (name: string, dataset: Dataset): ZipEntry => ({
    path: `${name}.json`,
    content: serializeRows(readRows(context, userId, dataset)),
    shouldCompress: true,
  });

  for (const [name, dataset] of Object.entries(DATASETS)) yield createJsonEntry(name, dataset);
  for await (const { id } of readRows(context, userId, DATASETS.conversations)) {
    yield createJsonEntry(`messages/${id}`, createMessageDataset(id));
  }
  for await (const { path } of readRows(context, userId, DATASETS.photos)) {
    const content = await readPhotoFile(context.config.dataDirectory, path, 'full');
    if (content) yield { path: `photos/${path}`, content, shouldCompress: false };
  }
}

async function* readRows<Row>(
  { db }: Context,
  userId: string,
  dataset: Dataset<Row>,
): AsyncGenerator<Row> {
  let cursor: string | undefined;
  do {
    const batch = await db.runAsSystem((system) => dataset(system, userId, cursor));
    yield* batch.items;
    cursor = batch.nextCursor ?? undefined;
    // The SQLite driver is synchronous, so awaiting a query does not yield to the event loop.
    await setImmediate();
  } while (cursor);
}

/** Yields a JSON array with one row per line. */
async function* serializeRows(rows: AsyncIterable<object>): AsyncGenerator<string> {
  let separator = '';
  yield '[';
  for await (const row of rows) {
    yield `${separator}\n  ${JSON.stringify(toCamelCaseKeys(row))}`;
    separator = ',';
  }
  yield '\n]\n';
}
