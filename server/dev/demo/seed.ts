import { existsSync } from 'node:fs';
import { cp, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import type { Logger } from 'pino';
import type { Config } from '../../src/config.js';
import { getDatabasePath } from '../../src/db/database.js';
import { createSeedContext } from './context.js';
import { seedAvatars } from './seed-avatars.js';
import { seedBuilding } from './seed-building.js';
import { seedChats } from './seed-chats.js';
import { seedInfo } from './seed-info.js';
import { seedPosts } from './seed-posts.js';

async function seedDemoData(config: Config, logger: Logger): Promise<void> {
  const context = await createSeedContext(config, logger);
  try {
    const getResident = await seedBuilding(context);
    await seedAvatars(context, getResident);
    await seedPosts(context, getResident);
    await seedInfo(context, getResident);
    await seedChats(context, getResident);
  } finally {
    await context.tasks.waitUntilIdle();
    await context.db.close();
  }
}

/**
 * Seeds config.dataDirectory unless it holds a database. The seed runs in a staging directory and
 * its database file is moved last, so an interrupted seed restarts from the beginning.
 */
export async function seedDemoDataOnce(config: Config, logger: Logger): Promise<void> {
  const databasePath = getDatabasePath(config.dataDirectory);
  if (existsSync(databasePath)) return;

  const stagingDirectory = path.join(config.dataDirectory, 'seed-staging');
  const stagedDatabasePath = getDatabasePath(stagingDirectory);
  await rm(stagingDirectory, { recursive: true, force: true });
  await seedDemoData({ ...config, dataDirectory: stagingDirectory }, logger);

  await cp(stagingDirectory, config.dataDirectory, {
    recursive: true,
    filter: (sourcePath) => sourcePath !== stagedDatabasePath,
  });
  await rename(stagedDatabasePath, databasePath);
  await rm(stagingDirectory, { recursive: true });
}
