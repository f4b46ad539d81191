import type { Knex } from 'knex';

export async function up(knex: Knex): Promise<void> {
  await knex.schema.createTable('conversations', (table) => {
    table.text('id').primary().notNullable();
    table.text('building_id').notNullable().references('buildings.id').onDelete('CASCADE');
    table.text('member_a').notNullable().references('users.id');
    table.text('member_b').notNullable().references('users.id');
    table.integer('last_sequence').notNullable().defaultTo(0);
    table.text('last_message_at');
    table.unique(['building_id', 'member_a', 'member_b']);
    table.index(['member_b', 'building_id']);
    table.check('member_a < member_b');
  });

  await knex.schema.createTable('messages', (table) => {
    table.text('id').primary().notNullable();
    table.text('conversation_id').notNullable().references('conversations.id').onDelete('CASCADE');
    table.integer('sequence').notNullable();
    table.text('sender_id').notNullable().references('users.id');
    table.text('text');
    table.text('created_at').notNullable();
    table.text('deleted_at');
    table.unique(['conversation_id', 'sequence']);
  });

  await knex.raw(`
    CREATE TRIGGER messages_update_conversation AFTER INSERT ON messages BEGIN
      UPDATE conversations SET last_sequence = NEW.sequence, last_message_at = NEW.created_at
      WHERE id = NEW.conversation_id;
    END`);

  await knex.schema.createTable('read_marks', (table) => {
    table.text('conversation_id').notNullable().references('conversations.id').onDelete('CASCADE');
    table.text('user_id').notNullable().references('users.id');
    table.integer('sequence').notNullable();
    table.text('last_read_at').notNullable();
    table.primary(['conversation_id', 'user_id']);
  });
}

export async function down(knex: Knex): Promise<void> {
  for (const table of ['read_marks', 'messages', 'conversations']) {
    await knex.schema.dropTable(table);
  }
}
