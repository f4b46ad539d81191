import type { Knex } from 'knex';

export async function up(knex: Knex): Promise<void> {
  await knex.schema.createTable('buildings', (table) => {
    table.text('id').primary().notNullable();
    table.text('name').notNullable();
    table.text('address_line').notNullable();
    table.text('invite_code').unique();
    table.text('created_by').notNullable().references('users.id');
    table.text('created_at').notNullable();
    table.text('archived_at');
  });

  await knex.schema.createTable('memberships', (table) => {
    table.text('id').primary().notNullable();
    table.text('building_id').notNullable().references('buildings.id').onDelete('CASCADE');
    table.text('user_id').notNullable().references('users.id');
    table.text('apartment_label').notNullable();
    table.text('search_name').notNullable();
    table.text('search_apartment').notNullable();
    table.enum('role', ['resident', 'admin']).notNullable();
    table.enum('status', ['pending', 'approved', 'rejected', 'removed', 'left']).notNullable();
    table.text('requested_at').notNullable();
    table.text('decided_at');
    table.text('decided_by').references('users.id');
    table.integer('is_latest').notNullable().defaultTo(1);
    table.index(['user_id', 'status', 'building_id']);
    table.index(['building_id', 'status', 'search_name', 'user_id', 'search_apartment']);
    table.unique(['user_id'], {
      indexName: 'memberships_one_open_per_user',
      predicate: knex.whereRaw("status IN ('pending', 'approved')"),
    });
  });
}

export async function down(knex: Knex): Promise<void> {
  await knex.schema.dropTable('memberships');
  await knex.schema.dropTable('buildings');
}
