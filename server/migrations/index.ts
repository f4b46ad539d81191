import type { Knex } from 'knex';
import * as accounts from './001-accounts.js';
import * as buildings from './002-buildings.js';
import * as posts from './003-posts.js';
import * as chat from './004-chat.js';
import * as media from './005-media.js';
import * as moderation from './006-moderation.js';
import * as messageReplies from './007-message-replies.js';
import * as accountPurge from './008-account-purge.js';
import * as notifications from './009-notifications.js';
import * as buildingLife from './010-building-life.js';
import * as dataRights from './011-data-rights.js';

export interface NamedMigration extends Knex.Migration {
  name: string;
}

/** Listed explicitly so that the stored names are the same for the sources and the build. */
export const migrations: NamedMigration[] = [
  { name: '001-accounts', ...accounts },
  { name: '002-buildings', ...buildings },
  { name: '003-posts', ...posts },
  { name: '004-chat', ...chat },
  { name: '005-media', ...media },
  { name: '006-moderation', ...moderation },
  { name: '007-message-replies', ...messageReplies },
  { name: '008-account-purge', ...accountPurge },
  { name: '009-notifications', ...notifications },
  { name: '010-building-life', ...buildingLife },
  { name: '011-data-rights', ...dataRights },
];
