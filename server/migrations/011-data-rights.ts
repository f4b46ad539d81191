import type { Knex } from 'knex';

export async function up(knex: Knex): Promise<void> {
  await knex.raw("ALTER TABLE users ADD COLUMN language text NOT NULL DEFAULT 'en'");

  await knex.schema.createTable('deletion_links', (table) => {
    table.text('token_hash').primary().notNullable();
    table.text('user_id').notNullable().references('users.id').index();
    table.text('created_at').notNullable();
  });
}

export async function down(knex: Knex): Promise<void> {
  await knex.schema.dropTable('deletion_links');
  await knex.raw('ALTER TABLE users DROP COLUMN language');
}
