import type { Knex } from 'knex';

export async function up(knex: Knex): Promise<void> {
  await knex.schema.createTable('blocks', (table) => {
    table.text('blocker_id').notNullable().references('users.id');
    table.text('blocked_id').notNullable().references('users.id').index();
    table.text('created_at').notNullable();
    table.primary(['blocker_id', 'blocked_id']);
  });

  await knex.schema.createTable('reports', (table) => {
    table.text('id').primary().notNullable();
    table.text('building_id').notNullable().references('buildings.id').onDelete('CASCADE').index();
    table.text('reporter_id').notNullable().references('users.id').index();
    table.text('reported_user_id').notNullable().references('users.id').index();
    table.text('target_type').notNullable();
    table.text('target_id').notNullable();
    table.text('reason').notNullable();
    table.text('snapshot_text');
    table.text('created_at').notNullable();
    table.text('resolved_at');
  });
}

export async function down(knex: Knex): Promise<void> {
  await knex.schema.dropTable('reports');
  await knex.schema.dropTable('blocks');
}
