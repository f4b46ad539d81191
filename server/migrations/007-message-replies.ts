import type { Knex } from 'knex';

// Raw ALTER TABLE, because Knex would rebuild the table and so delete its cascading children.
export async function up(knex: Knex): Promise<void> {
  await knex.raw('ALTER TABLE messages ADD COLUMN reply_to_message_id text');
}

export async function down(knex: Knex): Promise<void> {
  await knex.raw('ALTER TABLE messages DROP COLUMN reply_to_message_id');
}
