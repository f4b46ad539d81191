import { Readable, type Writable } from 'node:stream';
import { finished, pipeline } from 'node:stream/promises';
import { ZipFile } from 'yazl';
import { hasErrorCode } from '../../error-code.js';

export interface ZipEntry {
  path: string;
  content: Buffer | AsyncIterable<string>;
  shouldCompress: boolean;
}

/** Reads entries only as fast as destination accepts bytes, and stops if destination closes. */
export async function writeZip(
  entries: AsyncIterable<ZipEntry>,
  destination: Writable,
): Promise<void> {
  const zipFile = new ZipFile();
  const abortController = new AbortController();
  const { signal } = abortController;
  try {
    await Promise.all([
      addEntries(zipFile, entries, signal),
      pipeline(zipFile.outputStream, destination, { signal }),
    ]);
  } catch (error) {
    abortController.abort();
    if (!hasErrorCode(error, /^ERR_STREAM_PREMATURE_CLOSE$/)) throw error;
  }
}

async function addEntries(
  zipFile: ZipFile,
  entries: AsyncIterable<ZipEntry>,
  signal: AbortSignal,
): Promise<void> {
  for await (const { path, content, shouldCompress } of entries) {
    const source = Readable.from(content, { objectMode: false, signal });
    zipFile.addReadStream(source, path, { compress: shouldCompress });
    await finished(source);
  }
  zipFile.end();
}
