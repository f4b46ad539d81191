import type { Knex } from 'knex';

export async function up(knex: Knex): Promise<void> {
  await knex.schema.createTable('push_tokens', (table) => {
    table.text('token').primary().notNullable();
    table.text('user_id').notNullable().references('users.id');
    table.text('session_id').notNullable().unique().references('sessions.id').onDelete('CASCADE');
    table.text('platform').notNullable();
    table.text('updated_at').notNullable();
  });

  await knex.schema.createTable('notification_prefs', (table) => {
    table.text('user_id').primary().notNullable().references('users.id');
    for (const toggle of ['messages', 'posts', 'mail'])
      table.integer(toggle).notNullable().defaultTo(1);
  });

  await knex.schema.createTable('unread_reminders', (table) => {
    table.text('user_id').primary().notNullable().references('users.id');
    table.text('created_at').notNullable();
    table.text('sent_at').index();
  });
}

export async function down(knex: Knex): Promise<void> {
  for (const table of ['unread_reminders', 'notification_prefs', 'push_tokens']) {
    await knex.schema.dropTable(table);
  }
}
