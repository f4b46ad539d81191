import type { Knex } from 'knex';

export async function up(knex: Knex): Promise<void> {
  await knex.schema.createTable('posts', (table) => {
    table.increments('sequence');
    table.text('id').notNullable().unique();
    table.text('building_id').notNullable().references('buildings.id').onDelete('CASCADE');
    table.text('author_id').notNullable().references('users.id').index();
    table.text('text').notNullable();
    table.text('created_at').notNullable();
    table.text('edited_at');
    table.text('deleted_at');
    table.index(['building_id', 'sequence']);
  });
}

export async function down(knex: Knex): Promise<void> {
  await knex.schema.dropTable('posts');
}
