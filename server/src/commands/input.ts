import { existsSync } from 'node:fs';
import path from 'node:path';
import { DEFAULT_DATA_DIRECTORY } from '../config.js';
import { getDatabasePath } from '../db/database.js';

/** Returns the only command-line argument, or throws an error that shows usage. */
export function requireArgument(usage: string): string {
  const [argument, ...extraArguments] = process.argv.slice(2);
  if (!argument || argument.startsWith('-') || extraArguments.length > 0) {
    throw new Error(`Usage: ${usage}`);
  }
  return argument;
}

/** Returns DATA_DIRECTORY, with the server's default, or throws if it holds no database. */
export function requireDataDirectory(): string {
  const dataDirectory = path.resolve(process.env.DATA_DIRECTORY || DEFAULT_DATA_DIRECTORY);
  if (!existsSync(getDatabasePath(dataDirectory))) {
    throw new Error(`DATA_DIRECTORY (${dataDirectory}) holds no readable database`);
  }
  return dataDirectory;
}
