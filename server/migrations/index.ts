import type { Knex } from 'knex';
import * as accounts from './001-accounts.js';
import * as buildings from './002-buildings.js';
import * as posts from './003-posts.js';
import * as chat from './004-chat.js';

export interface NamedMigration extends Knex.Migration {
  name: string;
}

/** Listed explicitly so that the stored names are the same for the sources and the build. */
export const migrations: NamedMigration[] = [
  { name: '001-accounts', ...accounts },
  { name: '002-buildings', ...buildings },
  { name: '003-posts', ...posts },
  { name: '004-chat', ...chat },
];
