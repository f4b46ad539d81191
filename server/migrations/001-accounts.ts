import type { Knex } from 'knex';

export async function up(knex: Knex): Promise<void> {
  await knex.schema.createTable('users', (table) => {
    table.text('id').primary().notNullable();
    table.text('email').unique();
    table.text('display_name');
    table.text('apartment_label');
    table.text('bio');
    table.text('avatar_path');
    table.integer('show_email').notNullable().defaultTo(0);
    table.text('created_at').notNullable();
    table.text('deletion_requested_at');
  });

  await knex.schema.createTable('sign_in_links', (table) => {
    table.text('token_hash').primary().notNullable();
    table.text('email').notNullable().index();
    table.text('code_hash').notNullable();
    table.text('created_at').notNullable();
    table.text('consumed_at');
  });

  await knex.schema.createTable('sign_in_failures', (table) => {
    table.text('email').notNullable().index();
    table.text('created_at').notNullable();
  });

  await knex.schema.createTable('sessions', (table) => {
    table.text('id').primary().notNullable();
    table.text('user_id').notNullable().references('users.id').index();
    table.text('token_hash').notNullable().unique();
    table.text('created_at').notNullable();
    table.text('last_used_at').notNullable();
  });
}

export async function down(knex: Knex): Promise<void> {
  for (const table of ['sessions', 'sign_in_failures', 'sign_in_links', 'users']) {
    await knex.schema.dropTable(table);
  }
}
